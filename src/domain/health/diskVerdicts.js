/**
 * A node's disks as they are remembered. Each `listed` disk keeps its earlier verdict unless it
 * brings a new one, as `concerns` and `readAt`. A verdict follows the serial, since device names move.
 */
export function withEarlierVerdicts(listed, earlier = []) {
  return listed.map(({ devpath, serial, type, hasSmart, ...reading }) => {
    const alike = earlier.filter((disk) => disk.serial === serial);
    const before =
      alike.find((disk) => disk.devpath === devpath) ??
      (serial && alike.length === 1 ? alike[0] : {});
    const { concerns = [], readAt = null } = reading.readAt ? reading : before;
    return { devpath, serial, type, hasSmart, concerns, readAt };
  });
}

/** Reading any other kind of disk may spin it up. */
export const isSolidState = ({ type }) => type === 'ssd' || type === 'nvme';
