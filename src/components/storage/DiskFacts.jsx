import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useTranslation } from 'react-i18next';
import { copyText, RowGroup, ValueRow } from '@/src/components/kit';
import { formatDecimalBytes, joinFacts, NO_VALUE } from '@/src/domain/format';
import { diskTypeName } from './diskWords';

export default function DiskFacts({ disk: { model, serial, size, type, usedFor } }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ValueRow label={t('storage.smart.model')} value={model ?? NO_VALUE} />
      <ValueRow
        label={t('storage.smart.serial')}
        value={serial ?? NO_VALUE}
        {...(serial && { mono: true, icon: Copy01Icon, onPress: () => copyText(serial) })}
      />
      <ValueRow
        label={t('storage.smart.size')}
        value={joinFacts(formatDecimalBytes(size), diskTypeName(type))}
      />
      {usedFor && <ValueRow label={t('storage.smart.usedFor')} value={usedFor} />}
    </RowGroup>
  );
}
