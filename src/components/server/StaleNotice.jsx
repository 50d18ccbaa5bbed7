import { Button, Notice } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';
import { useEntryNodeOutage } from '@/src/hooks/nodes/useNodeOutage';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useNow } from '@/src/hooks/server/useNow';
import { isSilence } from '@/src/proxmox/errors';
import { t } from '@/src/strings';
import { describeError } from './describeError';

function describeLoss(error, outage) {
  if (outage && isSilence(error)) {
    const facts = { name: outage.node, context: outage.action };
    return {
      title: t('nodeActions.outage.link.title', facts),
      message: t('nodeActions.outage.link.message', facts),
    };
  }
  return describeError(error);
}

/** Stands above data that could not be refreshed, and gives its age. */
export default function StaleNotice({ query }) {
  const age = formatAge(query.dataUpdatedAt, useNow());
  const { title, message } = describeLoss(query.error, useEntryNodeOutage());
  const actionsOff = useActionBlock() === 'unreachable' && t('failover.actionsOff');
  const effects = [t('common.stale', { age }), actionsOff].filter(Boolean).join(' ');
  return (
    <Notice tone="warning" title={title} message={`${message}\n${effects}`}>
      <Button
        label={t('common.retry')}
        variant="secondary"
        busy={query.isFetching}
        disabled={query.isPaused}
        onPress={() => query.refetch()}
      />
    </Notice>
  );
}
