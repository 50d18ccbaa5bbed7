import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';
import { useNow } from '@/src/hooks/server/useNow';
import { forgetOutage } from '@/src/stores/nodeOutages';
import { nodeActionLooks } from './nodeActionLooks';

function stageOf({ phase, answered }) {
  if (phase === 'leaving') return answered ? 'leaving' : 'unanswered';
  if (phase === 'silent') return answered ? 'down' : 'unansweredSilent';
  return phase;
}

/** What is known of a node that was told to reboot or shut down. */
export default function OutageNotice({ outage }) {
  const { t } = useTranslation();
  const { node, action, sentAt } = outage;
  const stage = stageOf(outage);
  const facts = { name: node, context: action, age: formatAge(sentAt, useNow()) };
  return (
    <Notice
      tone={stage === 'leaving' ? 'accent' : 'warning'}
      icon={stage === 'down' ? nodeActionLooks[action].icon : undefined}
      busy={stage === 'leaving'}
      title={t(`nodeActions.outage.${stage}.title`, facts)}
      message={t(`nodeActions.outage.${stage}.message`, facts)}
    >
      {(stage === 'unanswered' || stage === 'overdue') && (
        <Button
          label={t('common.dismiss')}
          variant="secondary"
          onPress={() => forgetOutage(outage)}
        />
      )}
    </Notice>
  );
}
