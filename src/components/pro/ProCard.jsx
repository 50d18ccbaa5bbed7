import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '@/src/components/kit';
import { useProStanding } from '@/src/hooks/pro/useProStanding';
import { size } from '@/src/theme';
import PurchaseControls from './PurchaseControls';

const tones = { active: 'good', pending: 'accent', lapsed: 'warning' };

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
        subtitle={
          <>
            <Text variant="detailStrong" tone={tones[standing]}>
              {t(`pro.standings.${standing}`)}
            </Text>{' '}
            · {t(standing === 'active' ? 'pro.unlocked' : 'pro.locked')}
          </>
        }
        lines={0}
        style={styles.heading}
        onPress={() => navigation.navigate('Paywall')}
      />
      <PurchaseControls brief standing={standing} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: size.target, paddingVertical: 0 } });
