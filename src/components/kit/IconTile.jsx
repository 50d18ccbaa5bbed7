import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, tint, useTheme } from '@/src/theme';
import Icon from './Icon';

// A recycled row mostly keeps its icon.
export default memo(function IconTile({ icon, tone = 'accent', large = false }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: tint(colors[tone]) }]}>
      <Icon icon={icon} tone={tone} size={large ? 30 : 20} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 60, height: 60, borderRadius: 19 },
});
