import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 280;

/** Whether text is so large for this screen that what stood side by side must stack. */
export function useCrowded() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
