import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '@/src/components/kit';

const withSheets = ({ children }) => <SheetHost>{children}</SheetHost>;

/** What both stacks share. Screens draw their own floating header. */
export function useStackProps() {
  const reducedMotion = useReducedMotion();
  return {
    screenLayout: withSheets,
    screenOptions: {
      headerShown: false,
      cardStyle: { flex: 1 },
      ...(reducedMotion && { animation: 'none' }),
    },
  };
}
