import { useTranslation } from 'react-i18next';
import { Card, RowGroup, Section, Text, ValueRow } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { configFacts } from './configFacts';

export default function GuestConfig({ query, tags }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('guests.config.title')}>
        <QueryView query={query} needs="VM.Audit">
          {(config) => (
            <RowGroup>
              {configFacts(config, tags).map(([label, value], index) => (
                <ValueRow key={index} label={label} value={value} />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      {query.data?.notes && (
        <Section title={t('guests.config.notes')}>
          <Card>
            <Text selectable>{query.data.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
