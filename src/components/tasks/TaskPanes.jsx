import { ScrollView, StyleSheet, View } from 'react-native';
import { useBodyProps, useIsShortScreen } from '@/src/components/kit';
import { radius, space } from '@/src/theme';

/** The summary stays in view while the log scrolls: above it, or beside it on a low screen. */
export default function TaskPanes({ summary, children }) {
  const isShort = useIsShortScreen();
  const { contentContainerStyle: margins } = useBodyProps();
  return (
    <View style={[styles.panes, isShort && styles.sideBySide, margins]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={[styles.summary, isShort ? styles.beside : styles.above]}
        contentContainerStyle={styles.stack}
      >
        {summary}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: space.md },
  sideBySide: { flexDirection: 'row' },
  summary: { flexGrow: 0, borderRadius: radius.card },
  above: { maxHeight: '50%' },
  beside: { width: '38%' },
  stack: { gap: space.md },
});
