const DOUBLE_TAP_MS = 300;
const SAME_PLACE = 16;

let last = {};

/**
 * Whether a press is the second half of a double tap, on a control that took the first one's place.
 * Between screens the transition absorbs it, and Back must work twice in quick succession.
 */
export function isStrayTap(
  { screen, control },
  { timeStamp, nativeEvent: { pageX, pageY } = {} } = {},
) {
  const stray =
    screen === last.screen &&
    control !== last.control &&
    timeStamp - last.timeStamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_PLACE;
  // A press by a keyboard or a screen reader has no position.
  last = pageX ? { screen, control, timeStamp, pageX, pageY } : {};
  return stray;
}
