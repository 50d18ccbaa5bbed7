import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import { useTranslation } from 'react-i18next';
import { EmptyState, RowGroup, Section } from '@/src/components/kit';
import { entryConcern } from '@/src/domain/diskHealth';
import SmartRow from './SmartRow';

export default function SmartEntries({ devpath, smart }) {
  const { t } = useTranslation();
  const { attributes, lines, verdict } = smart;
  const entries = [...attributes, ...lines];

  if (entries.length === 0) {
    return (
      <EmptyState
        icon={HardDriveIcon}
        tone="muted"
        title={t('storage.smart.empty.title')}
        message={t(`storage.smart.empty.${verdict === 'disabled' ? 'disabled' : 'message'}`, {
          devpath,
        })}
      />
    );
  }
  return (
    <Section title={t(attributes.length > 0 ? 'storage.smart.attributes' : 'storage.smart.report')}>
      <RowGroup>
        {entries.map((entry, index) => (
          <SmartRow key={index} entry={entry} tone={entryConcern(entry, smart)?.tone} />
        ))}
      </RowGroup>
    </Section>
  );
}
