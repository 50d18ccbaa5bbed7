import { Platform } from 'react-native';
import { describeError } from '@/src/components/server/describeError';
import { usesToken } from '@/src/domain/connection';
import { causeBeforeSession } from '@/src/proxmox/probe';
import { t } from '@/src/strings';

function causeOf(error, connection) {
  const cause = causeBeforeSession(error);
  if (cause) return cause;
  if (error.kind === 'unauthorized' && usesToken(connection)) return 'token';
  if (error.kind === 'redirected') return connection.https ? 'gateway' : 'wantsHttps';
  if (error.kind === 'certificateChanged' && !connection.certFingerprint) return 'noLongerTrusted';
  if (error.kind === 'certificateUntrusted')
    return connection.acceptSelfSigned ? 'notAccepted' : 'selfSignedOff';
  return undefined;
}

/** Why Test or signing in failed, as a `title` and a `message`. */
export function describeFailure(error, connection) {
  const cause = causeOf(error, connection);
  if (cause) {
    return {
      title: t(`signIn.failures.${cause}.title`),
      message: t(`signIn.failures.${cause}.message`),
    };
  }
  const { title, message } = describeError(error);
  if (!['unreachable', 'timeout'].includes(error.kind)) return { title, message };

  const { lastSeenAt, port, pathPrefix } = connection;
  const advice = [
    error.kind === 'unreachable' && !lastSeenAt ? t('signIn.checkAddress') : message,
    // A pasted "https://host" sets this port.
    !lastSeenAt && Number(port) === 443 && !pathPrefix && t('signIn.usualPort'),
    Platform.OS === 'ios' && t('signIn.localNetwork'),
  ];
  return { title, message: advice.filter(Boolean).join(' ') };
}
