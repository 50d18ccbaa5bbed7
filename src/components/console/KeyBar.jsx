import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { inOneRow, keyNamed } from '@/src/console/shared/keyLayouts';
import { useKeyLayout } from '@/src/hooks/console/useKeyLayout';
import { size, space, themedStyles } from '@/src/theme';
import KeyCap from './KeyCap';
import KeyRows from './KeyRows';

const SEND_NOTHING = ['nextPage', 'keyboard', 'compose', 'copyOutput'];
const COMPACT_KEYS = ['Escape', 'Ctrl+C', 'Tab', 'ctrl', 'paste', 'snippets', 'keyboard'];

// In a browser, a press would otherwise take the focus from the page.
const keepFocus = (event) => event.preventDefault();

/**
 * The keys that a phone lacks. `keyboard` is usePageKeyboard's; `actions` are the screen's own.
 * While `disabled`, the keys that would send something are dimmed, but for `exceptKey`.
 * A `compact` bar shares its row.
 */
export default function KeyBar({ substitutes, keyboard, actions, compact, disabled, exceptKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const layout = useKeyLayout(substitutes);
  const [pageIndex, setPageIndex] = useState(0);
  const page = layout[pageIndex];
  const rows = width > height ? [inOneRow(page)] : page;
  const compactRow = inOneRow(layout[0]).filter(({ tap }) => COMPACT_KEYS.includes(tap));
  const allActions = {
    ...actions,
    keyboard: () => (keyboard.isShown() ? keyboard.hide() : keyboard.show()),
    nextPage: () => setPageIndex((pageIndex + 1) % layout.length),
  };
  const roomy = width >= page[0].length * size.target + space.xl;

  function onKey(name) {
    const { action, modifier, press } = keyNamed(name);
    if (action) allActions[action]();
    else if (modifier) keyboard.pressModifier(modifier);
    else keyboard.pressKey(press);
  }

  const pageDots = (
    <View style={styles.dots}>
      {layout.map((_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );

  return (
    <KeyRows
      role="toolbar"
      aria-label={t('terminal.keyBar.pageOf', { page: pageIndex + 1, pages: layout.length })}
      style={[
        styles.bar,
        roomy && styles.inset,
        compact && { width: compactRow.length * size.control + space.sm, marginLeft: 0 },
      ]}
      onMouseDown={keepFocus}
      rows={compact ? [compactRow] : rows}
      renderCap={(cap) => (
        <KeyCap
          cap={cap}
          state={keyboard.held[cap.tap] ?? keyboard.held[cap.swipe]}
          disabled={disabled && ![...SEND_NOTHING, exceptKey].includes(cap.tap)}
          onKey={onKey}
        >
          {cap.tap === 'nextPage' && pageDots}
        </KeyCap>
      )}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // A browser would take a swipe for scrolling.
  bar: Platform.select({ web: { touchAction: 'none' }, default: {} }),
  inset: { marginHorizontal: space.sm },
  dots: { flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.muted, opacity: 0.6 },
  currentDot: { width: 9, backgroundColor: colors.accent, opacity: 1 },
}));
