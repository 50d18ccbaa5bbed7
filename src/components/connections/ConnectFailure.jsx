import SecurityWarningIcon from '@hugeicons/core-free-icons/SecurityWarningIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, Text } from '@/src/components/kit';
import { space } from '@/src/theme';
import { describeFailure } from './describeFailure';
import Fingerprint from './Fingerprint';

/** Why Test or signing in failed. Children are its buttons. */
export default function ConnectFailure({ error, connection, children }) {
  const { t } = useTranslation();
  const words = describeFailure(error, connection);

  if (error.kind !== 'certificateChanged') {
    return (
      <Notice tone={error.signInCause === 'expired' ? 'warning' : 'danger'} {...words}>
        {children}
      </Notice>
    );
  }
  const pinned = Boolean(connection.certFingerprint);
  return (
    <Notice tone="danger" icon={SecurityWarningIcon} {...words}>
      <View style={styles.pair}>
        {pinned && (
          <Fingerprint
            label={t('connections.certificate.old')}
            value={connection.certFingerprint}
            bytesPerLine={4}
            style={styles.half}
          />
        )}
        <Fingerprint
          label={t('connections.certificate.new')}
          value={error.fingerprint}
          bytesPerLine={pinned ? 4 : 8}
          tone="danger"
          style={styles.half}
        />
      </View>
      <Text variant="detail">
        {t(
          pinned
            ? 'connections.certificate.changedAdvice'
            : 'connections.certificate.noLongerTrustedAdvice',
        )}
      </Text>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
