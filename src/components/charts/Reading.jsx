import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/src/components/kit';
import { useFormatTime } from '@/src/hooks/server/useFormatTime';
import { radius, space, themedStyles } from '@/src/theme';

/** The values at the touched point, on the `side` of the plot that the finger leaves free. */
export default function Reading({ point, fields, format, side }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatTime = useFormatTime();
  const values = fields
    .filter((field) => point[field] !== null)
    .map((field) => {
      const value = format(point[field]);
      return fields.length > 1 ? `${t(`charts.lines.${field}`)} ${value}` : value;
    });
  return (
    <View role="status" style={[styles.bubble, styles[side]]}>
      <Text live variant="detail" tone="muted" maxFontSizeMultiplier={1.3}>
        {formatTime(point.time)}
      </Text>
      <Text live variant="detailStrong" maxFontSizeMultiplier={1.3}>
        {values.join('\n') || t('charts.gap')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
}));
