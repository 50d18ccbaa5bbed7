import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@/src/theme';

export default function Dot({ tone }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[tone] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: radius.pill } });
