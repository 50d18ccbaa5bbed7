import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/kit';
import FormField from './FormField';

export default function ServerFields({ form }) {
  const { t } = useTranslation();
  return (
    <Section title={t('connections.sections.server')}>
      <Card>
        <FormField form={form} name="name" autoCapitalize="sentences" />
        <FormField form={form} name="host" inputMode="url" hint={t('connections.hints.host')} />
        <FormField form={form} name="port" inputMode="numeric" />
        <FormField
          form={form}
          name="pathPrefix"
          inputMode="url"
          hint={t('connections.hints.pathPrefix')}
        />
      </Card>
    </Section>
  );
}
