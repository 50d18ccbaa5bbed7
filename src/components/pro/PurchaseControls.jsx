import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askStore, recheckPro } from '@/src/actions/pro/purchases';
import { Button, ButtonRow, Notice, Text } from '@/src/components/kit';
import { selectStanding, usePro } from '@/src/stores/pro';

const tones = {
  purchased: 'good',
  restored: 'good',
  active: 'good',
  pending: 'accent',
  noAnswer: 'warning',
  cancelled: 'accent',
  nothingToRestore: 'warning',
  lapsed: 'warning',
  buyFailed: 'danger',
  restoreFailed: 'danger',
  unavailable: 'muted',
};

/**
 * The price, Buy and Restore, and their result. A child is one more button.
 * `brief` shows no notice for an active status.
 */
export default function PurchaseControls({ standing, brief = false, children }) {
  const { t } = useTranslation();
  const { price, storeCall } = usePro();
  const [outcome, setOutcome] = useState(null);
  const forSale = ['free', 'pending', 'unavailable'].includes(standing);
  const priceMissing = standing === 'free' && !price;

  useEffect(() => {
    if (priceMissing) recheckPro();
  }, [priceMissing]);

  // An outcome stops being true when the status changes.
  const fresh = outcome?.standing === standing && outcome.name;
  const notice = fresh || (brief && standing === 'active' ? null : standing);
  const showOutcome = (name) => setOutcome({ name, standing: selectStanding(usePro.getState()) });
  const buttonFor = (name) => ({
    label: t(`pro.${name}`),
    busy: storeCall === name,
    disabled: Boolean(storeCall) || standing === 'unavailable',
    onPress() {
      setOutcome(null);
      askStore(name, showOutcome).then(showOutcome);
    },
  });

  return (
    <>
      {standing === 'free' && (
        <Text variant={price ? 'heading' : 'detail'} tone={price ? 'text' : 'muted'} centered>
          {price || t('pro.priceAtStore')}
        </Text>
      )}
      {tones[notice] && (
        <Notice
          tone={tones[notice]}
          title={t(`pro.notices.${notice}.title`)}
          message={t(`pro.notices.${notice}.message`)}
        />
      )}
      <ButtonRow>
        {children}
        {forSale && <Button {...buttonFor('buy')} />}
        <Button variant="secondary" {...buttonFor('restore')} />
      </ButtonRow>
    </>
  );
}
