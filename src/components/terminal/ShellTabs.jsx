import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { shellTitle, shellTone } from '@/src/components/console/shellLooks';
import { Dot, Text, Touchable } from '@/src/components/kit';
import { showShell, useShells } from '@/src/stores/shells';
import { radius, size, space, themedStyles } from '@/src/theme';

export default function ShellTabs({ activeId }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const shells = useShells((state) => state.shells);
  const reveal = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ x: nativeEvent.layout.x - size.target });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    >
      <View role="tablist" style={styles.tabs}>
        {shells.map((shell) => {
          const active = shell.id === activeId;
          return (
            <Touchable
              // Laid out afresh on becoming active, which scrolls it into view.
              key={`${shell.id} ${active}`}
              role="tab"
              aria-selected={active}
              style={[styles.tab, active && styles.active]}
              onLayout={active ? reveal : undefined}
              onPress={() => showShell(shell.id)}
            >
              <Dot tone={shellTone(shell)} />
              <Text
                variant="label"
                tone={active ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.name}
              >
                {shellTitle(shell, shells)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    height: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
  active: { backgroundColor: colors.raised },
  name: { maxWidth: 120 },
}));
