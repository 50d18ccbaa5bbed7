import { StyleSheet, View } from 'react-native';
import { radius, space, tint, useTheme } from '@/src/theme';
import Dot from './Dot';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ label, tone = 'accent', dot = false, trailingIcon }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tint(colors[tone]) }]}>
      {dot && <Dot tone={tone} />}
      <Text variant="detailStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs - 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
