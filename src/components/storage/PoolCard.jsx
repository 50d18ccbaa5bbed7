import Database01Icon from '@hugeicons/core-free-icons/Database01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Pill, Text, Touchable } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { stateTone } from '@/src/domain/poolHealth';
import PoolUsage from './PoolUsage';
import { describeLayout, describePoolConcern, scanInBrief } from './poolWords';
import SplitLine from './SplitLine';
import StackedRow from './StackedRow';

export default function PoolCard({ node, pool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, health, status, concerns, error } = pool;
  const tone = concerns[0]?.tone ?? stateTone(health);
  const cause = concerns.find(({ kind }) => kind !== 'state');
  const facts = status && joinFacts(describeLayout(status), scanInBrief(status.scan));

  return (
    <Touchable onPress={() => navigation.navigate('Pool', { node, name })}>
      <Card>
        <StackedRow accessible={false} icon={Database01Icon} tone={tone} style={styles.head}>
          <SplitLine variant="label" text={name}>
            {health && <Pill label={health} tone={tone} />}
          </SplitLine>
          <Text variant="detail" tone="muted">
            {error ? t('storage.zfs.unread') : (facts ?? t('storage.disks.reading'))}
          </Text>
          {cause && (
            <Text variant="detailStrong" tone={cause.tone}>
              {describePoolConcern(cause)}
            </Text>
          )}
        </StackedRow>
        <PoolUsage pool={pool} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ head: { paddingVertical: 0 } });
