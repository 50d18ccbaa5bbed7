import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** Tile, title over subtitle, and something trailing: by default a chevron when it can be tapped. */
export default function Row({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  lines = 2,
  onPress,
  style,
  ...props
}) {
  const scaledLines = Math.round(lines * PixelRatio.getFontScale());
  const Frame = onPress ? Touchable : View;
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
      </View>
      {trailing ?? (onPress && <Icon icon={ArrowRight01Icon} tone="muted" size={18} />)}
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
});
