import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingBar, Text, Touchable } from '@/src/components/kit';
import { size, space, themedStyles } from '@/src/theme';

const MENU_HEIGHT = size.target + 2;
const HANDLE_ROOM = 34;

/** Below the selection, else above it, else in the middle: never on a handle. */
function placeMenu({ top, bottom }, height) {
  const fits = (y) => y >= 0 && y + MENU_HEIGHT <= height;
  return (
    [bottom + HANDLE_ROOM, top - MENU_HEIGHT - space.sm].find(fits) ?? (height - MENU_HEIGHT) / 2
  );
}

export default function SelectionMenu({ area, onPaste, send }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const actions = [
    [t('common.copy'), () => send('readSelection', { purpose: 'copy' })],
    [t('terminal.keys.paste'), () => onPaste()],
    [t('terminal.find.label'), () => send('readSelection', { purpose: 'find' })],
    [t('terminal.selectAll'), () => send('selectAll')],
  ];

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height > 0 && (
        <FloatingBar role="menu" style={[styles.menu, { top: placeMenu(area, height) }]}>
          {actions.map(([label, onPress]) => (
            <Touchable key={label} role="menuitem" style={styles.item} onPress={onPress}>
              <Text variant="label" maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Touchable>
          ))}
        </FloatingBar>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', pointerEvents: 'box-none' },
  menu: {
    minHeight: MENU_HEIGHT,
    paddingVertical: 0,
    paddingHorizontal: space.sm,
    backgroundColor: colors.raised,
  },
  item: { height: size.target, paddingHorizontal: space.md, justifyContent: 'center' },
}));
