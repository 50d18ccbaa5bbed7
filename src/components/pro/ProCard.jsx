import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Pill, Row } from '@/src/components/kit';
import { useProStanding } from '@/src/hooks/useProStanding';
import { size } from '@/src/theme';
import PurchaseControls from './PurchaseControls';

const tones = { free: 'muted', unavailable: 'muted', active: 'good', lapsed: 'warning' };

export default function ProCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useProStanding();
  return (
    <Card>
      <Row
        icon={CrownIcon}
        tone="warning"
        title={t('pro.title')}
        subtitle={t(standing === 'active' ? 'pro.unlocked' : 'pro.unlocks')}
        trailing={<Pill label={t(`pro.standings.${standing}`)} tone={tones[standing]} />}
        lines={0}
        style={styles.heading}
        onPress={() => navigation.navigate('Paywall')}
      />
      <PurchaseControls brief standing={standing} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: size.target, paddingVertical: 0 } });
