import Database01Icon from '@hugeicons/core-free-icons/Database01Icon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import Layers01Icon from '@hugeicons/core-free-icons/Layers01Icon';
import { freeSpace, holdsBackups } from '@/src/domain/backups';
import { formatBytes, formatBytesOf, formatPercent, joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';
import { describeDiskConcern } from './diskWords';
import { describePoolConcern } from './poolWords';

/** For each kind of storage problem: its Row's props, and the `screen` and `params` of a tap. */
export const troubleRows = {
  disk: ({ tone, subject: { devpath, concerns } }) => ({
    icon: HardDriveIcon,
    title: t(`storage.problems.disk.${tone}`, { name: devpath }),
    subtitle: concerns.map(describeDiskConcern).join('\n'),
    screen: 'Disk',
    params: { devpath },
  }),
  pool: ({ tone, subject: { name, concerns } }) => ({
    icon: Database01Icon,
    title: t(`storage.problems.pool.${tone}`, { name }),
    subtitle: concerns.map(describePoolConcern).join('\n'),
    screen: 'Pool',
    params: { name },
  }),
  lostStorage: ({ subject: { name } }) => ({
    icon: Folder01Icon,
    title: t('cluster.attention.storageDown', { name }),
    subtitle: t('storage.problems.lostStorage'),
  }),
  fullStorage({ fraction, subject }) {
    const { name, used, size, content = [] } = subject;
    const figures = joinFacts(
      formatBytesOf(used, size),
      t('cluster.attention.left', { size: formatBytes(freeSpace(subject)) }),
    );
    return {
      icon: Folder01Icon,
      title: t('cluster.attention.storageFull', { name, percent: formatPercent(fraction) }),
      ...(holdsBackups({ content })
        ? { subtitle: figures, screen: 'NodeBackups', params: { storage: name } }
        : { subtitle: `${figures}\n${t('storage.problems.fullStorageDetail')}` }),
    };
  },
  fullMetadata: ({ fraction, subject: { name } }) => ({
    icon: Layers01Icon,
    title: t('storage.problems.fullMetadata', { name, percent: formatPercent(fraction) }),
    subtitle: t('storage.problems.fullMetadataDetail'),
  }),
};
