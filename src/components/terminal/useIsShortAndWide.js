import { useWindowDimensions } from 'react-native';
import { useIsShortScreen } from '@/src/components/kit';

const LEAST_WIDTH = 560;

/** Whether two bars should share a row. Half of a split screen is short too, but has no room. */
export function useIsShortAndWide() {
  const { width } = useWindowDimensions();
  return useIsShortScreen() && width >= LEAST_WIDTH;
}
