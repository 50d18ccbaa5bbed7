import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';
import { useShouldStack } from './useShouldStack';

/**
 * Tile, title over subtitle, and something trailing: by default a chevron when it can be tapped.
 * `figures` are short texts at the row's end, which move beneath the words under large text.
 */
export default function Row({
  icon,
  tone,
  title,
  subtitle,
  figures,
  trailing,
  lines = 2,
  onPress,
  style,
  ...props
}) {
  const scaledLines = Math.round(lines * PixelRatio.getFontScale());
  const stacked = useShouldStack();
  const Frame = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && !figures && !stacked;
  return (
    <Frame style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={scaledLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted" numberOfLines={scaledLines}>
            {subtitle}
          </Text>
        ) : null}
        {figures && stacked && <View style={styles.figuresBeneath}>{figures}</View>}
      </View>
      {figures && !stacked && <View style={styles.figures}>{figures}</View>}
      {trailing ?? (hasChevron && <Icon icon={ArrowRight01Icon} tone="muted" size={18} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  figures: { maxWidth: '40%', alignItems: 'flex-end' },
  figuresBeneath: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
});
