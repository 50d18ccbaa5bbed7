import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/src/theme';

export default function Backdrop({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.backdrop, colors.backdropEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.backdrop, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
