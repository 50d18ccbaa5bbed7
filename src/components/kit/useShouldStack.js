import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 280;

/** The width of a screen that has only a part of the window. */
export const PaneWidth = createContext(null);

/** Whether text is so large for this screen that what stood side by side must stack. */
export function useShouldStack() {
  const { width, fontScale } = useWindowDimensions();
  return (useContext(PaneWidth) ?? width) / fontScale < LEAST_WIDTH;
}
