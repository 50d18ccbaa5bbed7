import { useWindowDimensions } from 'react-native';

const LEAST_HEIGHT = 500;

/** Whether the window is short, as on a phone in landscape. */
export const useIsShortScreen = () => useWindowDimensions().height < LEAST_HEIGHT;
