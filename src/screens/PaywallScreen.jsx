import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  showToast,
  Text,
} from '@/src/components/kit';
import { nodeActionLooks } from '@/src/components/nodes/nodeActionLooks';
import ProHero from '@/src/components/pro/ProHero';
import PurchaseControls from '@/src/components/pro/PurchaseControls';
import { useProStanding } from '@/src/hooks/pro/useProStanding';

/** With the `returnWithPro` param it closes by itself once Pro is active: see useProGate. */
export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const standing = useProStanding();
  const leave = () => navigation.goBack();
  const done = standing === 'active' && route.params?.returnWithPro;

  useEffect(() => {
    if (!done) return;
    showToast(t('pro.nowActive'), 'good');
    navigation.goBack();
  }, [done, navigation, t]);

  return (
    <Screen title={t('pro.title')} onBack={leave}>
      <ScrollBody narrow>
        <ProHero />
        <RowGroup>
          {Object.entries(nodeActionLooks).map(([action, looks]) => (
            <Row
              key={action}
              title={t(`nodeActions.${action}.label`)}
              subtitle={t(`pro.benefits.${action}`)}
              lines={0}
              {...looks}
            />
          ))}
        </RowGroup>
        <Card>
          <PurchaseControls standing={standing}>
            {standing === 'active' && <Button label={t('pro.continue')} onPress={leave} />}
          </PurchaseControls>
          {standing === 'free' && (
            <Text variant="detail" tone="muted" centered>
              {t('pro.terms')}
            </Text>
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
