import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** In a browser a hidden tab only lies beneath, where the keyboard could still reach it. */
export default function TabScene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });
