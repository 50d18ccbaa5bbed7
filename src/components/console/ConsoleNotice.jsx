import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, Spinner, Text, useAnnouncement } from '@/src/components/kit';
import { size, space, themedStyles } from '@/src/theme';

const LEAST_WIDTH_FOR_A_ROW = 660;
const LEAST_HEIGHT_FOR_A_MESSAGE = 400;
const LARGEST_TEXT = 1.4;

/**
 * A compact notice above the key bar. It takes its room from the console and covers nothing.
 * Where the keyboard leaves so little that the prompt would be squeezed out, only its title shows.
 */
export default function ConsoleNotice({ tone, title, message, busy = false, actions = [] }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const terse = keyboardHeight > 0 && height - keyboardHeight < LEAST_HEIGHT_FOR_A_MESSAGE;
  const inRow = width >= LEAST_WIDTH_FOR_A_ROW;
  useAnnouncement(title);

  return (
    <View style={[styles.card, inRow && styles.row, terse && styles.terse]}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        style={!inRow && styles.hugging}
        contentContainerStyle={styles.content}
      >
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.summary}>
          {busy && <Spinner tone={tone} />}
          <View style={styles.words}>
            <Text
              variant="label"
              tone={tone === 'muted' ? 'text' : tone}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {title}
            </Text>
            {!terse && (
              <Text variant="detail" tone="muted" maxFontSizeMultiplier={LARGEST_TEXT}>
                {message}
              </Text>
            )}
          </View>
        </View>
      </ScrollView>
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
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    maxHeight: '45%',
    marginHorizontal: space.sm,
    padding: space.md,
    gap: 10,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  terse: { paddingVertical: space.xs },
  hugging: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
  summary: {
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: space.sm },
  action: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: 88,
    paddingHorizontal: space.md,
    paddingVertical: 0,
  },
}));
