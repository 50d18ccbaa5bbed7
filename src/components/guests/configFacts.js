import { formatBytes, joinFacts } from '@/src/domain/format';
import { t, wordFor } from '@/src/strings';

const words = (name, facts) => t(`guests.config.${name}`, facts);

const yesOrNo = (flag) => flag !== null && words(flag ? 'yes' : 'no');

/** A guest's settings as `[label, value]` pairs, without those that are not set. */
export const configFacts = (config, tags) =>
  [
    [words('system'), wordFor('guests.systems', config.system)],
    [words('cores'), String(config.cores ?? words('unlimited'))],
    [words('memory'), config.memory && formatBytes(config.memory)],
    ...config.disks.map(({ slot, size, source, mountPoint }) => [
      words(slot === 'rootfs' ? 'rootDisk' : 'disk', { slot: mountPoint ?? slot }),
      joinFacts(size && formatBytes(size), source),
    ]),
    ...config.networks.flatMap(({ slot, bridge, vlan, address, mac }) => [
      [words('network', { slot }), joinFacts(bridge, vlan && words('vlan', { vlan }), address)],
      [words('mac', { slot }), mac],
    ]),
    ...config.passthrough.map(({ slot, device }) => [words('device', { slot }), device]),
    [words('startsAtBoot'), yesOrNo(config.startsAtBoot)],
    [words('agent'), yesOrNo(config.agent)],
    [words('unprivileged'), yesOrNo(config.unprivileged)],
    [words('tags'), tags.join(', ')],
  ].filter(([, value]) => value);
