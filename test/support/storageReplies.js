const GiB = 1024 ** 3;

const member = { state: 'ONLINE', read: 0, write: 0, cksum: 0, msg: '' };

/** One worn disk under LVM and a ZFS pool, on the stand-in's node. */
export const storageReplies = {
  'GET /nodes/pve1/storage': [
    {
      storage: 'local',
      type: 'dir',
      content: 'iso,backup',
      active: 1,
      total: 40 * GiB,
      used: 39 * GiB,
    },
  ],
  'GET /nodes/pve1/disks/list': [
    {
      devpath: '/dev/sda',
      model: 'Fast_SSD',
      serial: 'S1',
      size: 5e11,
      type: 'ssd',
      used: 'ZFS',
      osdid: -1,
    },
  ],
  'GET /nodes/pve1/disks/smart': {
    health: 'PASSED',
    attributes: [
      {
        id: '194',
        name: 'Temperature_Celsius',
        value: 67,
        worst: 50,
        threshold: 0,
        fail: '-',
        raw: '33',
      },
      {
        id: '231',
        name: 'SSD_Life_Left',
        value: 15,
        worst: 15,
        threshold: 10,
        fail: '-',
        raw: '85',
      },
    ],
  },
  'GET /nodes/pve1/disks/lvm': { children: [{ name: 'pve', size: 100 * GiB, free: GiB }] },
  'GET /nodes/pve1/disks/lvmthin': [
    { lv: 'data', vg: 'pve', lv_size: 50 * GiB, used: GiB, metadata_size: 100, metadata_used: 95 },
  ],
  'GET /nodes/pve1/disks/zfs': [
    { name: 'tank', health: 'ONLINE', size: 8 * GiB, alloc: GiB, frag: 3 },
  ],
  'GET /nodes/pve1/disks/zfs/tank': {
    state: 'ONLINE',
    errors: 'No known data errors',
    scan: 'scrub in progress since Sun Jan  3 00:24:01 2027 0B repaired, 40.12% done, 00:05:00 to go',
    children: [{ ...member, name: 'tank', children: [{ ...member, name: '/dev/sda3', cksum: 2 }] }],
  },
};
