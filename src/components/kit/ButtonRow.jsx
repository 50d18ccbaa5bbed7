import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';

/** Buttons side by side, which stack when their labels no longer fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
