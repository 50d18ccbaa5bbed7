import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/src/theme';

/** Always stands beside words that say what is going on, so screen readers skip it. */
export default function Spinner({ tone = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[tone]} />;
}
