import { useTranslation } from 'react-i18next';
import { formatAge, joinFacts } from '@/src/domain/format';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useNow } from '@/src/hooks/server/useNow';
import { useFallbacks } from '@/src/stores/fallbacks';

/**
 * Words for a Text: the data's age and, away from the usual address, the node that it came through.
 * A component, so that its ticking redraws nothing else.
 */
export default function UpdatedAge({ at }) {
  const { t } = useTranslation();
  const connectionId = useConnectionId();
  const node = useFallbacks((all) => all[connectionId]?.node);
  const age = formatAge(at, useNow());
  return node ? joinFacts(t('failover.through', { node }), age) : t('common.updated', { age });
}
