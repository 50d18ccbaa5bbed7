import { useTranslation } from 'react-i18next';
import { GUESTS_AT_ONCE } from '@/src/actions/guests/runGuestBatch';
import { ConfirmSheet, Notice, Skeleton } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import { managedByHa } from '@/src/domain/guestPower';
import { useSelectionPlan } from '@/src/hooks/guests/useSelectionPlan';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { actionLooks } from './guestLooks';
import PowerPlan from './PowerPlan';

/** `request` is what useSelectionPlan takes. */
export default function BatchConfirmation({ request, onRun, ...sheet }) {
  const { t } = useTranslation();
  const reachable = !useActionBlock();
  const query = useSelectionPlan(request);
  const { action } = request;
  const { touched = [] } = query.data ?? {};
  const count = touched.length || request.guests.length;
  const words = (part) => t(`guests.batch.${action}.${part}`, { count });
  const effect = [
    words('effect'),
    count > GUESTS_AT_ONCE && t('guests.batch.pace', { count: GUESTS_AT_ONCE }),
  ];
  const typesUnderHa = new Set(touched.filter(managedByHa).map(({ type }) => type));

  return (
    <ConfirmSheet
      {...sheet}
      {...actionLooks[action]}
      title={words('question')}
      message={
        query.data &&
        (touched.length > 0 ? effect.filter(Boolean).join(' ') : t('guests.batch.nothing'))
      }
      confirmLabel={t(`guests.actions.${action}.label`)}
      confirmDisabled={!reachable || touched.length === 0}
      onConfirm={() => onRun(action, touched)}
    >
      {query.data ? (
        <PowerPlan plan={query.data} title={words('touched')} tone={actionLooks[action].tone} />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton rows={2} />} />
      )}
      {action === 'shutdown' &&
        [...typesUnderHa].map((context) => (
          <Notice key={context} tone="warning" message={t('guests.haShutdown', { context })} />
        ))}
    </ConfirmSheet>
  );
}
