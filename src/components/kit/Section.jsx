import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import Text from './Text';

/** A caption on the backdrop, above its cards. */
export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="caption" tone="onBackdrop" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  title: { paddingHorizontal: space.md, marginTop: space.xs, marginBottom: -2 },
});
