import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import { removeAddress } from '@/src/actions/failover/addresses';
import { IconButton, reportSave, Row } from '@/src/components/kit';
import { shortAddress } from '@/src/domain/address';
import { sameAddress } from '@/src/domain/fallbackAddresses';
import { joinFacts } from '@/src/domain/format';
import { useAddressCheck } from '@/src/hooks/failover/useAddressCheck';
import { useFallbacks } from '@/src/stores/fallbacks';
import { useSessions } from '@/src/stores/sessions';

const TONES = {
  checking: 'muted',
  offline: 'muted',
  answers: 'good',
  silent: 'warning',
  certificate: 'danger',
};

export default function AddressRow({ connectionId, address, nodes }) {
  const { t } = useTranslation();
  const { node, finding } = useAddressCheck(connectionId, address, nodes);
  const own = useSessions(({ sessions }) => sessions[connectionId]?.address);
  const inUse = useFallbacks((all) => all[connectionId]) ?? own;
  return (
    <Row
      icon={ServerStack01Icon}
      tone={TONES[finding]}
      lines={3}
      title={shortAddress(address)}
      subtitle={joinFacts(
        node ?? (address.added && t('failover.addresses.added')),
        t(`failover.addresses.checks.${finding}`),
        inUse && sameAddress(address, inUse) && t('failover.addresses.inUse'),
      )}
      trailing={
        address.isFallback && (
          <IconButton
            icon={Delete02Icon}
            tone="muted"
            label={t('failover.addresses.remove', { address: shortAddress(address) })}
            onPress={() => reportSave(removeAddress(connectionId, address))}
          />
        )
      }
    />
  );
}
