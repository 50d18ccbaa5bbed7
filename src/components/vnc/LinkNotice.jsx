import { useTranslation } from 'react-i18next';
import ConsoleNotice from '@/src/components/console/ConsoleNotice';
import { shellAdvice } from '@/src/components/console/shellAdvice';
import { useOnline } from '@/src/hooks/server/useOnline';

/** Why a VNC console is not connected, in the terminal's words wherever they fit. */
export default function LinkNotice({ target, status, error, onReconnect }) {
  const { t } = useTranslation();
  const online = useOnline();
  const offline = !online && Boolean(target.vmid);

  if (offline || status === 'reconnecting') {
    return (
      <ConsoleNotice
        tone="warning"
        busy={!offline}
        title={t(offline ? 'common.offline.banner' : 'console.reconnecting.title')}
        message={t(offline ? 'console.offline' : 'console.reconnecting.message')}
      />
    );
  }

  const advice = shellAdvice({ target, status, error, ending: 'closed' }, { online });
  if (!advice) return null;
  const label = t(status === 'failed' ? 'common.retry' : 'shells.reconnect');
  return (
    <ConsoleNotice
      tone={advice.tone}
      title={advice.title}
      message={advice.message}
      busy={advice.busy}
      // A stalled shell may still be at work, and a new link would end it.
      actions={status === 'stalled' ? [] : [{ label, onPress: onReconnect }]}
    />
  );
}
