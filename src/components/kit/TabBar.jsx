import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles, useTheme } from '@/src/theme';
import Icon from './Icon';
import SlidingThumb from './SlidingThumb';
import Text from './Text';
import Touchable from './Touchable';

/** The floating bar of a bottom-tab navigator. Each tab's options give its `title` and `icon`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [width, setWidth] = useState(0);
  const tabWidth = width / state.routes.length;

  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.lg) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <View style={styles.bar}>
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <SlidingThumb
              x={state.index * tabWidth}
              width={tabWidth}
              color={`${colors.accent}38`}
            />
          )}
          {state.routes.map((route, index) => {
            const { title, icon } = descriptors[route.key].options;
            const tone = index === state.index ? 'text' : 'muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={index === state.index}
                style={styles.tab}
                onPress={() => navigation.navigate(route.name, route.params)}
              >
                <Icon icon={icon} tone={tone} size={22} />
                <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: size.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: size.sheet,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
