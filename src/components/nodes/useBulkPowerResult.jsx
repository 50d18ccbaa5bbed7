import { useTranslation } from 'react-i18next';
import { guestLabel } from '@/src/components/guests/guestWords';
import { Row, Text } from '@/src/components/kit';
import { outcomeLooks } from '@/src/components/tasks/outcomeLooks';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { useBulkPowerCheck } from '@/src/hooks/nodes/useBulkPowerCheck';

/** For a Start all or Stop all sent from here: the `outcome` to show in place of OK, and `details`. */
export function useBulkPowerResult(task) {
  const { t } = useTranslation();
  const openGuest = useOpenGuest();
  const check = useBulkPowerCheck(task);
  if (!check || task.outcome === 'running') return {};

  const { action, total, unchanged } = check;
  const words = (name, count) => t(`nodeActions.${action}.${name}`, { count });
  const inPlaceOfOk = (looks, label) => (task.outcome === 'failed' ? null : { ...looks, label });
  if (!unchanged) return { outcome: inPlaceOfOk(outcomeLooks.running, t('nodeActions.checking')) };
  if (unchanged.length === 0) return { details: <Text>{words('changed', total)}</Text> };
  return {
    outcome: inPlaceOfOk(outcomeLooks.failed, words('unchanged', unchanged.length)),
    details: unchanged.map(({ vmid, name, reason }) => (
      <Row
        key={vmid}
        lines={3}
        title={name ?? guestLabel({ type: 'unknown', vmid })}
        subtitle={reason ?? (name ? words('noReason') : t('guests.statuses.gone'))}
        onPress={() => openGuest(vmid)}
      />
    )),
  };
}
