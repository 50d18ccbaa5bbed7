import { ScrollView, View } from 'react-native';
import { Button, Spinner, Text } from '@/src/components/kit';
import { size, space, themedStyles } from '@/src/theme';

/** A compact notice above the key bar. It takes its room from the console and covers nothing. */
export default function ConsoleNotice({ tone, title, message, busy = false, actions = [] }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.summary}
      >
        {busy && <Spinner tone={tone} />}
        <View style={styles.words}>
          <Text variant="label" tone={tone === 'muted' ? 'text' : tone}>
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexGrow: 0,
    maxHeight: '45%',
    marginHorizontal: space.sm,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  content: {
    padding: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 280,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  actions: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minHeight: size.target },
}));
