import { ScrollView, StyleSheet, View } from 'react-native';
import { useBodyProps } from '@/src/components/kit';
import { useCramped } from '@/src/hooks/useCramped';
import { space } from '@/src/theme';

/** The summary stays in view while the log scrolls: above it, or beside it on a low screen. */
export default function TaskPanes({ summary, children }) {
  const cramped = useCramped();
  const { contentContainerStyle: margins } = useBodyProps();
  return (
    <View style={[styles.panes, cramped && styles.sideBySide, margins]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={cramped ? styles.beside : styles.above}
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
  above: { flexGrow: 0, maxHeight: '50%' },
  beside: { flexGrow: 0, width: '38%' },
  stack: { gap: space.md },
});
