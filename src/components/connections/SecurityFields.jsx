import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, RowGroup, Section, SwitchRow, Text } from '@/src/components/kit';
import { pinOf, wasTrustedByPhone } from '@/src/domain/connectionForm';
import Fingerprint from './Fingerprint';

export default function SecurityFields({ form: { values, change } }) {
  const { t } = useTranslation();
  const pin = pinOf(values);
  return (
    <Section title={t('connections.sections.security')}>
      <RowGroup>
        <SwitchRow
          label={t('connections.fields.https')}
          value={values.https}
          onChange={(https) => change({ https })}
        />
        {values.https && (
          <SwitchRow
            label={t('connections.fields.acceptSelfSigned')}
            subtitle={t('connections.hints.acceptSelfSigned')}
            value={values.acceptSelfSigned}
            onChange={(acceptSelfSigned) => change({ acceptSelfSigned })}
          />
        )}
      </RowGroup>
      {!values.https && (
        <Notice
          tone="warning"
          title={t('connections.http.title')}
          message={t('connections.http.message')}
        />
      )}
      {(pin || wasTrustedByPhone(values)) && (
        <Card>
          {pin ? (
            <Fingerprint label={t('connections.certificate.pinned')} value={pin} bytesPerLine={8} />
          ) : (
            <Text variant="detail" tone="muted" centered>
              {t('connections.certificate.trustedByPhone')}
            </Text>
          )}
          <Button
            label={t('connections.certificate.forget')}
            variant="plain"
            onPress={() => change({ certFingerprint: null, trustedByPhone: false })}
          />
        </Card>
      )}
    </Section>
  );
}
