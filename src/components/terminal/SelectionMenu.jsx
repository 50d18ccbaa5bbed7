import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/src/components/kit';
import { size, space, themedStyles } from '@/src/theme';

const HANDLE_ROOM = 34;
const LEAST_WIDTH_FOR_ONE_ROW = 560;

/** Below the selection, else above it, else in the middle: never on a handle. */
function placeMenu({ top, bottom }, menuHeight, height) {
  const fits = (y) => y >= 0 && y + menuHeight <= height;
  return (
    [bottom + HANDLE_ROOM, top - menuHeight - space.sm].find(fits) ?? (height - menuHeight) / 2
  );
}

export default function SelectionMenu({ area, onPaste, send }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [room, setRoom] = useState(null);
  const read = (purpose) => () => send('readSelection', { purpose });
  const groups = [
    [
      [t('common.copy'), read('copy')],
      [t('terminal.keys.paste'), () => onPaste()],
      [t('terminal.find.label'), read('find')],
      [t('terminal.share.label'), read('share')],
    ],
    [
      [t('terminal.selectLine'), () => send('selectLine')],
      [t('terminal.selectAll'), () => send('selectAll')],
    ],
  ];
  const rows = room?.width >= LEAST_WIDTH_FOR_ONE_ROW ? [groups.flat()] : groups;
  const menuHeight = rows.length * (size.target + 1) + 1;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && (
        <View role="menu" style={[styles.menu, { top: placeMenu(area, menuHeight, room.height) }]}>
          {rows.map((actions, row) => (
            <View key={row} style={[styles.row, row > 0 && styles.divided]}>
              {actions.map(([label, onPress]) => (
                <Touchable key={label} role="menuitem" style={styles.item} onPress={onPress}>
                  <Text variant="label" maxFontSizeMultiplier={1.1}>
                    {label}
                  </Text>
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', pointerEvents: 'box-none' },
  menu: {
    borderRadius: size.target / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: 'row', paddingHorizontal: space.sm },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  item: {
    flexGrow: 1,
    height: size.target,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
