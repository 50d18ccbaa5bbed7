import { noise } from '../noise.mjs';
import { DAY, hex8, HOUR, nowSeconds } from '../units.mjs';

const TB = 1_000_204_886_016;

// `report` is the form of a disk's S.M.A.R.T. data. Proxmox cannot tell a SAS disk's type.
const NVME = { model: 'Samsung SSD 980', type: 'nvme', report: 'nvme', size: TB, used: 'LVM' };
const SSD = { model: 'CT2000MX500SSD1', type: 'ssd', report: 'ata', size: 2 * TB, used: 'ext4' };
const HDD = { model: 'WDC_WD80EFZZ', type: 'hdd', report: 'ata', size: 8 * TB, used: 'ZFS' };
const SAS = { model: 'ST4000NM0023', type: 'unknown', report: 'sas', size: 4 * TB, used: 'xfs' };
const USB = { model: 'Elements_25A3', type: 'usb', size: 4 * TB };

const DISKS = {
  atlas: {
    nvme0n1: { ...NVME, tempC: 41, hours: 14_210, wear: 6 },
    sda: { ...HDD, tempC: 36, hours: 19_870 },
    sdb: { ...HDD, tempC: 37, hours: 19_868 },
    sdc: { ...SSD, tempC: 33, hours: 9120, wear: 12 },
  },
  borealis: {
    nvme0n1: { ...NVME, tempC: 48, hours: 26_400, wear: 19 },
    sda: { ...HDD, tempC: 39, hours: 38_150 },
    sdb: { ...HDD, tempC: 44, hours: 38_149, reallocated: 152, pending: 8 },
    sdc: { ...SSD, tempC: 38, hours: 31_700, wear: 87 },
  },
  cygnus: {
    nvme0n1: { ...NVME, tempC: 39, hours: 5230, wear: 2 },
    sda: { ...SAS, tempC: 34, hours: 51_902 },
    sdb: { ...SSD, model: 'INTEL_SSDSA2CW160G3', size: 0.16 * TB, hours: 60_311, wear: 9 },
    sdc: USB,
  },
};

const RACK_DISKS = { nvme0n1: { ...NVME, tempC: 40, hours: 8000, wear: 4 } };

const SCANS = {
  atlas: () => ({ kind: 'scrub', at: nowSeconds() - 9 * DAY - 5 * HOUR }),
  borealis: () => ({
    kind: 'scrub',
    at: nowSeconds() - 2 * HOUR,
    lasts: 5 * HOUR,
    repaired: '1.38M',
  }),
};

function makeHardware({ name, seed }) {
  const disks = Object.entries(DISKS[name] ?? RACK_DISKS).map(([device, disk], index) => ({
    ...disk,
    devpath: `/dev/${device}`,
    wwn: `0x5000c500${hex8(Math.floor(noise(seed, index) * 2 ** 32)).toLowerCase()}`,
    serial: `${disk.model[0]}K${hex8(Math.floor(noise(seed, index) * 2 ** 32))}`,
  }));
  const devices = disks
    .filter(({ used }) => used === 'ZFS')
    .map(({ model, serial, pending }) => ({
      name: `/dev/disk/by-id/ata-${model}_${serial}-part1`,
      state: 'ONLINE',
      cksum: pending ? 14 : 0,
    }));
  return {
    disks,
    metadataShare: 0.04,
    pools: SCANS[name] && [{ name: 'tank', devices, scan: SCANS[name]() }],
  };
}

/** A node's `{ disks, metadataShare, pools }`, which tests may change. No `pools` means no ZFS tools. */
export const hardwareOf = (world, node) =>
  (world.node(node).hardware ??= makeHardware(world.node(node)));
