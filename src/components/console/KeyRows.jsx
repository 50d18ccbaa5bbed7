import { View } from 'react-native';
import { themedStyles } from '@/src/theme';

/** Rows of caps on the key bar's background. */
export default function KeyRows({ rows, renderCap, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]} {...props}>
      {rows.map((caps, row) => (
        <View key={row} style={styles.row}>
          {caps.map((cap, column) => (
            <View key={column} style={styles.place}>
              {renderCap(cap)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    padding: 3,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
  },
  row: { flexDirection: 'row' },
  place: { flex: 1 },
}));
