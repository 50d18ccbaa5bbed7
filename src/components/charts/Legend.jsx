import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/src/components/kit';
import { space, useTheme } from '@/src/theme';
import { lineLooks } from './metrics';

export default function Legend({ fields }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {fields.map((field, index) => (
        <View key={field} style={styles.entry}>
          <Svg width={20} height={2}>
            <Line
              x2={20}
              y1={1}
              y2={1}
              stroke={colors[lineLooks[index].tone]}
              strokeDasharray={lineLooks[index].dashes}
              strokeWidth={2}
            />
          </Svg>
          <Text variant="detail" tone="muted">
            {t(`charts.lines.${field}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
