import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/src/components/kit';
import { outcomeOfLine } from '@/src/domain/taskLog';
import { space, themedStyles, tint } from '@/src/theme';
import { outcomeLooks } from './outcomeLooks';

const LONGEST_SHOWN = 2000;

/** Without `text`, the line has not been read yet. */
export default memo(function LogLine({ number, text = '…' }) {
  const styles = useStyles();
  const outcome = outcomeOfLine(text);
  return (
    <View style={[styles.line, styles[outcome]]}>
      <Text aria-hidden variant="mono" tone="muted">
        {number}
      </Text>
      <Text selectable variant="mono" tone={outcomeLooks[outcome]?.tone} style={styles.text}>
        {text.length > LONGEST_SHOWN ? `${text.slice(0, LONGEST_SHOWN)}…` : text}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', gap: 10, paddingHorizontal: space.md, paddingVertical: 2 },
  text: { flex: 1, minWidth: 0 },
  failed: { backgroundColor: tint(colors.danger) },
  warning: { backgroundColor: tint(colors.warning) },
}));
