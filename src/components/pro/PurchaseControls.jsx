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
  cancelled: 'accent',
  nothingToRestore: 'warning',
  lapsed: 'warning',
  buyFailed: 'danger',
  restoreFailed: 'danger',
  unavailable: 'muted',
};

/**
 * The price, Buy and Restore, and what came of them. A child is one more button.
 * `brief` leaves an active status unsaid.
 */
export default function PurchaseControls({ standing, brief = false, children }) {
  const { t } = useTranslation();
  const { price, storeCall } = usePro();
  const [outcome, setOutcome] = useState(null);
  const forSale = standing === 'free' || standing === 'unavailable';
  const priceMissing = standing === 'free' && !price;

  useEffect(() => {
    if (priceMissing) recheckPro();
  }, [priceMissing]);

  // An outcome such as "pending" stops being true when the standing moves on by itself.
  const fresh = outcome?.standing === standing && outcome.name;
  const notice = fresh || (brief && standing === 'active' ? null : standing);
  const buttonFor = (name) => ({
    label: t(`pro.${name}`),
    busy: storeCall === name,
    disabled: Boolean(storeCall) || standing === 'unavailable',
    async onPress() {
      setOutcome(null);
      setOutcome({ name: await askStore(name), standing: selectStanding(usePro.getState()) });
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
