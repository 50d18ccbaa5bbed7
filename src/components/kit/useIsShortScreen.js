import { useWindowDimensions } from 'react-native';

const LEAST_HEIGHT = 500;

/** Whether every point of height counts, as on a phone on its side. */
export const useIsShortScreen = () => useWindowDimensions().height < LEAST_HEIGHT;
