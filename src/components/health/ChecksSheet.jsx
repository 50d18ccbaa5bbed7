import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Divider, Row, Sheet, Text } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';

const capitalised = (words) => words[0].toUpperCase() + words.slice(1);

function CheckRow({ result: { name, state, problems, readAt }, listedAt }) {
  const { t } = useTranslation();
  const isClean = state === 'checked' && problems.length === 0;
  return (
    <Row
      title={capitalised(t(`health.checks.${name}.name`))}
      subtitle={t(`health.checks.${name}.about`, { context: state })}
      lines={0}
      figures={
        <>
          <Text variant="detailStrong" tone={isClean ? 'good' : 'muted'}>
            {problems.length > 0
              ? t('health.states.found', { count: problems.length })
              : t(`health.states.${state}`, { context: name })}
          </Text>
          {state === 'checked' && (
            <Text variant="detail" tone="muted">
              {formatAge(readAt ?? listedAt)}
            </Text>
          )}
        </>
      }
    />
  );
}

/** Every check, with its outcome and the age of the oldest reply that it used. */
export default function ChecksSheet({ report: { results, facts }, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('health.checksTitle')} {...sheet}>
      <View>
        {results.map((result, index) => (
          <Fragment key={result.name}>
            {index > 0 && <Divider />}
            <CheckRow result={result} listedAt={facts.listedAt} />
          </Fragment>
        ))}
      </View>
      <Button variant="secondary" label={t('common.close')} onPress={sheet.onClose} />
    </Sheet>
  );
}
