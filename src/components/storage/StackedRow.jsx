import { StyleSheet, View } from 'react-native';
import { IconTile, Touchable } from '@/src/components/kit';
import { size, space } from '@/src/theme';

/** A row whose children are full-width lines, for more facts than a title and a subtitle hold. */
export default function StackedRow({ icon, tone, onPress, style, children, ...props }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.lines}>{children}</View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  lines: { flex: 1, gap: 1 },
});
