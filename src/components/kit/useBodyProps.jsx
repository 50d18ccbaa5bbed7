import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '@/src/theme';

/** What every scrolling body shares: room for the phone's home bar, and pull to refresh. */
export function useBodyProps(onRefresh) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) > 0;
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  return {
    // A hardware keyboard can then scroll a screen that has nothing to tap.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingBottom: aboveTabBar ? 0 : insets.bottom + space.lg },
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.onBackdrop} />
    ),
  };
}
