import { useTranslation } from 'react-i18next';
import { Card, Section, Segments, Text } from '@/src/components/kit';
import { usesToken } from '@/src/domain/connection';
import FormField from './FormField';
import RealmField from './RealmField';
import TokenFields from './TokenFields';

export default function LoginFields({ form }) {
  const { t } = useTranslation();
  return (
    <Section title={t('connections.sections.login')}>
      <Segments
        label={t('connections.fields.authMethod')}
        options={['password', 'token'].map((value) => ({
          value,
          label: t(`connections.methods.${value}`),
        }))}
        value={form.values.authMethod}
        onChange={(authMethod) => form.change({ authMethod })}
      />
      {usesToken(form.values) ? (
        <TokenFields form={form} />
      ) : (
        <Card>
          {form.saved && usesToken(form.saved) && (
            <Text variant="detail" tone="warning">
              {t('connections.hints.secretDropped')}
            </Text>
          )}
          <FormField form={form} name="username" hint={t('connections.hints.username')} />
          <RealmField form={form} />
        </Card>
      )}
    </Section>
  );
}
