import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Segments, Text } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import { useHistory } from '@/src/hooks/charts/useHistory';
import { space } from '@/src/theme';
import ChartPlaceholder from './ChartPlaceholder';
import CpuHeadline from './CpuHeadline';
import HistoryChart from './HistoryChart';
import TimeframePicker from './TimeframePicker';

const NODE_METRICS = ['cpu', 'ram', 'network', 'load'];
const GUEST_METRICS = ['cpu', 'ram', 'network', 'disk'];

/** The history of a `node` or of a `guest`, both as useResources gives them. */
export default function HistoryCard({ node, guest }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState('cpu');
  const [timeframe, setTimeframe] = useState('hour');
  const history = useHistory(guest ?? { node: node.name }, timeframe);
  const options = (guest ? GUEST_METRICS : NODE_METRICS).map((value) => ({
    value,
    label: t(`charts.metrics.${value}`),
  }));

  return (
    <View style={styles.stack}>
      <Segments label={t('charts.choose')} options={options} value={metric} onChange={setMetric} />
      <Card style={styles.card}>
        <View style={styles.heading}>
          {metric === 'cpu' && Number.isFinite(guest?.cpu) ? (
            <CpuHeadline guest={guest} />
          ) : (
            <Text variant="label">{t(`charts.titles.${metric}`)}</Text>
          )}
          <TimeframePicker value={timeframe} onChange={setTimeframe} />
        </View>
        <QueryView
          query={history}
          needs={guest ? 'VM.Audit' : 'Sys.Audit'}
          skeleton={<ChartPlaceholder busy message={t('charts.loading')} />}
        >
          {(points) => (
            <HistoryChart key={timeframe} points={points} metric={metric} timeframe={timeframe} />
          )}
        </QueryView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  card: { paddingTop: space.sm, gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
