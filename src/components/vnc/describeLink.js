import { shellStatus, shellTone } from '@/src/components/console/shellLooks';
import { t } from '@/src/strings';

export const describeLink = (status) =>
  status === 'reconnecting'
    ? { label: t('console.reconnecting.status'), tone: 'warning' }
    : { label: shellStatus({ status }), tone: shellTone({ status }) };
