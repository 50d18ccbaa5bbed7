import { useTranslation } from 'react-i18next';
import { restoreAddresses } from '@/src/actions/failover/addresses';
import { Button, Notice, reportSave, RowGroup, Section } from '@/src/components/kit';
import { addressOf, shortAddress } from '@/src/domain/address';
import { fallbackAddresses } from '@/src/domain/fallbackAddresses';
import { useAddresses } from '@/src/stores/addresses';
import AddressForm from './AddressForm';
import AddressRow from './AddressRow';

export default function AddressList({ connection }) {
  const { t } = useTranslation();
  const { id, https } = connection;
  const known = useAddresses(useAddresses.select(id));
  const own = addressOf(connection);
  const others = fallbackAddresses(connection, known);
  const hasFingerprints = known.nodes.some(({ fingerprint }) => fingerprint);
  const whyNone = (!https && 'http') || (hasFingerprints ? 'unlisted' : 'unlearnt');
  const rowOf = (address) => (
    <AddressRow
      key={shortAddress(address)}
      connectionId={id}
      address={address}
      nodes={known.nodes}
    />
  );

  return (
    <>
      <Section title={t('failover.addresses.own')}>
        <RowGroup>{rowOf(own)}</RowGroup>
      </Section>
      <Section title={t('failover.addresses.others')}>
        {others.length > 0 ? (
          <>
            <RowGroup>{others.map(rowOf)}</RowGroup>
            <Notice tone="muted" message={t('failover.addresses.about')} />
          </>
        ) : (
          <Notice
            tone="muted"
            title={t('failover.addresses.none.title')}
            message={t(`failover.addresses.none.${whyNone}`)}
          />
        )}
        {known.removed.length > 0 && (
          <Button
            label={t('failover.addresses.restore')}
            variant="secondary"
            onPress={() => reportSave(restoreAddresses(id))}
          />
        )}
      </Section>
      {hasFingerprints && (
        <Section title={t('failover.addresses.add.title')}>
          <AddressForm connectionId={id} taken={[own, ...others]} />
        </Section>
      )}
    </>
  );
}
