import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import { MenuSheet, Row, useSheet } from '@/src/components/kit';
import { freeSpace } from '@/src/domain/backups';
import { formatBytes, joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';

function describe(storage) {
  if (!storage.active) return t('backups.form.inactive');
  const free = freeSpace(storage);
  return joinFacts(
    storage.type === 'pbs' && t('backups.form.backupServer'),
    free !== null && t('backups.form.free', { free: formatBytes(free) }),
  );
}

export default function StorageChoice({ storages, chosen, onChoose }) {
  const menu = useSheet();
  const title = t('backups.file.storage');
  return (
    <>
      <Row
        icon={HardDriveIcon}
        title={chosen.name}
        subtitle={describe(chosen)}
        aria-label={[title, chosen.name, describe(chosen)].join(', ')}
        onPress={() => menu.show()}
      />
      <MenuSheet
        {...menu.props}
        title={title}
        items={storages.map((storage) => ({
          icon: HardDriveIcon,
          label: storage.name,
          subtitle: describe(storage),
          chosen: storage === chosen,
          disabled: !storage.active,
          onPress: () => onChoose(storage.name),
        }))}
      />
    </>
  );
}
