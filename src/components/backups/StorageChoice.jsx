import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import { MenuSheet, Row, useSheet } from '@/src/components/kit';
import { freeSpace } from '@/src/domain/backupPlan';
import { formatBytes, formatPercent, joinFacts } from '@/src/domain/format';
import { fractionOf, NEARLY_FULL } from '@/src/domain/usage';
import { t } from '@/src/strings';

const fullness = ({ used, size }) => fractionOf(used, size);
const toneOf = (storage) => (fullness(storage) > NEARLY_FULL ? 'danger' : undefined);

function describe(storage) {
  if (!storage.active) return t('backups.form.inactive');
  const free = freeSpace(storage);
  return joinFacts(
    storage.type === 'pbs' && t('backups.form.backupServer'),
    free !== null && t('backups.form.free', { free: formatBytes(free) }),
    toneOf(storage) && t('backups.form.full', { percent: formatPercent(fullness(storage)) }),
  );
}

export default function StorageChoice({ storages, chosen, onChoose }) {
  const menu = useSheet();
  const title = t('backups.file.storage');
  return (
    <>
      <Row
        icon={HardDriveIcon}
        tone={chosen.active ? toneOf(chosen) : 'danger'}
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
          tone: toneOf(storage),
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
