import { t } from '@/src/strings';

/** "Reboot was sent", or after an `error` that rules it out, "Reboot failed". */
export const describeOutcome = (action, error) =>
  t(error && error.kind !== 'unconfirmed' ? 'nodeActions.failed' : 'nodeActions.sent', {
    action: t(`nodeActions.${action}.label`),
  });
