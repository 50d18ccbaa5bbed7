import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useTheme } from '@/src/theme';

/** Content is cut off behind the header's widest part, so it never reaches the status bar. */
export const HEADER_OVERLAP = 25;

/** What every scrolling body shares: room for the floating bars, and pull to refresh. */
export function useBodyProps(onRefresh) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  return {
    // A hardware keyboard can then scroll a screen that has nothing to tap.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingTop: HEADER_OVERLAP + space.md,
      paddingHorizontal: size.gutter,
      paddingBottom: (tabBarHeight ?? insets.bottom) + space.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.onBackdrop}
        progressViewOffset={HEADER_OVERLAP}
      />
    ),
  };
}
