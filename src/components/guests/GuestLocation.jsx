import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, copyText, RowGroup, ValueRow } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { useGuestAddresses } from '@/src/hooks/guests/useGuestAddresses';
import { isFromNode } from '@/src/proxmox/errors';

// A Docker or Kubernetes host has dozens.
const SHOWN_AT_FIRST = 3;

function whyNoAddress({ data, error }, t) {
  if (error?.missing) return t('guests.location.needs', error.missing);
  if (isFromNode(error))
    return t(/agent/.test(error.detail) ? 'guests.location.noAgent' : 'guests.location.unknown');
  return data?.length === 0 && t('guests.location.none');
}

/** Where to find a guest: its node and its IP addresses. A VM tells them only through its `agent`. */
export default function GuestLocation({ guest, agent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const { node, type, status } = guest;
  const canAsk = status === 'running' && (type === 'lxc' || agent === true);
  const query = useGuestAddresses(guest, canAsk);
  const absence = canAsk && whyNoAddress(query, t);
  const addresses = (canAsk && !absence && query.data) || [];
  const shown = expanded ? addresses : addresses.slice(0, SHOWN_AT_FIRST);

  return (
    <RowGroup>
      <ValueRow
        label={t('guests.location.node')}
        value={node}
        icon={ArrowRight01Icon}
        onPress={() => navigation.navigate('Node', { node, screen: 'NodeSummary' })}
      />
      {shown.map(({ device, address }, index) => (
        <ValueRow
          key={index}
          mono
          label={joinFacts(t('guests.location.ip'), device)}
          value={address}
          icon={Copy01Icon}
          onPress={() => copyText(address)}
        />
      ))}
      {shown.length < addresses.length && (
        <Button
          label={t('nodeActions.more', { count: addresses.length - shown.length })}
          variant="plain"
          onPress={() => setExpanded(true)}
        />
      )}
      {absence && <ValueRow label={t('guests.location.ip')} value={absence} tone="muted" />}
    </RowGroup>
  );
}
