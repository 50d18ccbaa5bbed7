import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { nearestPoint, peakOf, TIMEFRAME_SECONDS, timeLabels } from '@/src/domain/history';
import { useServerNow } from '@/src/hooks/server/useServerNow';
import { space } from '@/src/theme';
import AxisLabels from './AxisLabels';
import ChartPlaceholder from './ChartPlaceholder';
import Legend from './Legend';
import { metrics } from './metrics';
import Plot, { PLOT_HEIGHT } from './Plot';
import Reading from './Reading';
import { useTouchedX } from './useTouchedX';

export default function HistoryChart({ points, metric, timeframe }) {
  const { t } = useTranslation();
  const now = useServerNow(60_000);
  const [width, setWidth] = useState(0);
  const { gesture, x } = useTouchedX();
  const { fields, format, ceiling: ceilingFor } = metrics[metric];
  const peak = useMemo(() => peakOf(points, fields), [points, fields]);
  const ceiling = useMemo(() => ceilingFor(peak, points), [ceilingFor, peak, points]);
  if (peak === null) return <ChartPlaceholder message={t('charts.empty')} />;

  const span = TIMEFRAME_SECONDS[timeframe];
  const end = points.at(-1).time;
  const start = end - span;
  const marked = x === null ? null : nearestPoint(points, start + (x / width) * span);
  const summary = t('charts.summary', {
    title: t(`charts.titles.${metric}`),
    timeframe: t(`charts.timeframes.${timeframe}`),
    peak: format(peak),
  });

  return (
    <>
      <View style={styles.chart}>
        <View
          style={styles.main}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              accessible
              role="img"
              aria-label={summary}
              collapsable={false}
              style={styles.plot}
            >
              {width > 0 && <Plot {...{ points, fields, ceiling, start, span, width, marked }} />}
            </View>
          </GestureDetector>
          <AxisLabels labels={timeLabels(end, timeframe, now / 1000)} style={styles.times} />
          {marked && (
            <Reading
              point={marked}
              fields={fields}
              format={format}
              side={x > width / 2 ? 'left' : 'right'}
            />
          )}
        </View>
        <AxisLabels
          labels={[ceiling, ceiling / 2, 0].map((value) => format(value))}
          style={styles.values}
        />
      </View>
      {fields.length > 1 && <Legend fields={fields} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1, gap: space.xs },
  plot: { height: PLOT_HEIGHT },
  times: { flexDirection: 'row' },
  values: { height: PLOT_HEIGHT, alignItems: 'flex-end' },
});
