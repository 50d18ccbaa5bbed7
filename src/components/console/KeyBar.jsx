import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { size, space, themedStyles } from '@/src/theme';
import KeyCap from './KeyCap';

// In a browser, a press would otherwise take the focus from the page.
const keepFocus = (event) => event.preventDefault();

/** The keys that a phone lacks. `keyboard` is usePageKeyboard's; `actions` are the screen's own. */
export default function KeyBar({ layout, keyboard, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const page = layout[pageIndex];
  const rows = width > height ? [page.flat()] : page;
  const allActions = {
    ...actions,
    keyboard: keyboard.toggle,
    moreKeys: () => setPageIndex((pageIndex + 1) % layout.length),
  };
  const roomy = width >= page[0].length * size.target + space.xl;

  function press({ key, modifier, action }) {
    if (action) allActions[action]();
    else if (modifier) keyboard.pressModifier(modifier);
    else keyboard.pressKey({ key });
  }

  return (
    <View
      role="toolbar"
      aria-label={t('terminal.keys.bar')}
      style={[styles.bar, roomy && styles.inset]}
      onMouseDown={keepFocus}
    >
      {rows.map((caps, row) => (
        <View key={row} style={styles.row}>
          {caps.map((cap) => (
            <KeyCap
              key={cap.key ?? cap.modifier ?? cap.action}
              cap={cap}
              state={keyboard.held[cap.modifier]}
              onPress={() => press(cap)}
            />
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
  inset: { marginHorizontal: space.sm },
  row: { flexDirection: 'row' },
}));
