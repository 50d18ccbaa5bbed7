import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Gauges, Icon, Text, Touchable } from '@/src/components/kit';
import NodeRow from '@/src/components/nodes/NodeRow';
import { clusterTotals } from '@/src/domain/clusterTotals';
import { NO_VALUE } from '@/src/domain/format';
import { configuredStorages } from '@/src/domain/storageSpace';
import { size, space } from '@/src/theme';
import { bytesGauge } from './bytesGauge';
import QuorumPill from './QuorumPill';
import Tally from './Tally';

/** `storages` are configuredStorages, once known. A `single` server's own row stands in the card. */
export default function ClusterCard({ resources, storages, status, single }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cpu, ram, storage, nodes, guests } = useMemo(
    () =>
      clusterTotals({ ...resources, storages: storages ?? configuredStorages(resources.storages) }),
    [resources, storages],
  );
  const gauges = [
    {
      label: t('cluster.cpu'),
      fraction: cpu.fraction,
      detail: cpu.total ? t('cluster.ofCores', { count: cpu.total }) : NO_VALUE,
    },
    bytesGauge(t('cluster.ram'), ram.used, ram.total),
    bytesGauge(t('cluster.storage'), storage.used, storage.total),
  ];
  const quorum = <QuorumPill status={status} allOnline={nodes.up === nodes.count} />;

  return (
    <Card style={styles.card}>
      {single ? (
        <View style={styles.server}>
          <NodeRow node={single} usage={quorum} />
          <Divider />
        </View>
      ) : (
        <View style={[styles.line, styles.heading]}>
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.name}>
            {status.data?.name ?? t('cluster.unnamed')}
          </Text>
          {quorum}
        </View>
      )}
      <Gauges items={gauges} />
      <View>
        <Divider />
        <View style={styles.line}>
          <View style={styles.tally}>
            <Tally
              {...nodes}
              label={t('cluster.nodesOnline')}
              tone={nodes.up < nodes.count ? 'danger' : 'text'}
            />
          </View>
          <Touchable style={styles.tally} onPress={() => navigation.navigate('Guests')}>
            <Tally {...guests} label={t('cluster.guestsRunning')} />
            <Icon icon={ArrowRight01Icon} tone="muted" size={18} />
          </Touchable>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2, gap: 10 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  heading: { flexWrap: 'wrap', rowGap: space.sm },
  server: { marginTop: -10 },
  name: { flexShrink: 1 },
  tally: {
    minHeight: size.target,
    flexShrink: 1,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
