import { StyleSheet, useWindowDimensions } from 'react-native';
import { Logo } from '@/src/components/kit';
import { space } from '@/src/theme';

const ROOMY_HEIGHT = 700;

/** The logo, except on short screens, which need the room for the card beneath. */
export default function Wordmark() {
  return useWindowDimensions().height >= ROOMY_HEIGHT && <Logo style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { paddingTop: 2 * space.xl, paddingBottom: space.xl } });
