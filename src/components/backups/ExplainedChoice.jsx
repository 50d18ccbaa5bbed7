import { useTranslation } from 'react-i18next';
import { Card, Section, Segments, Text } from '@/src/components/kit';

/** One of the `values` of a setting, with what it means. `context` picks among the explanations. */
export default function ExplainedChoice({ setting, values, value, context, note, onChange }) {
  const { t } = useTranslation();
  const title = t(`backups.${setting}.title`);
  return (
    <Section title={title}>
      <Card>
        {values.length > 0 && (
          <Segments
            label={title}
            options={values.map((each) => ({
              value: each,
              label: t(`backups.${setting}.${each}.label`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
        <Text variant="detail" tone="muted">
          {t(`backups.${setting}.${value ?? 'fixed'}.meaning`, { context })}
        </Text>
        {note ? (
          <Text variant="detail" tone="muted">
            {note}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
