import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size } from '@/src/theme';
import Backdrop from './Backdrop';
import Header from './Header';

const GAP = 10;

/**
 * The one screen frame: backdrop, floating header, and a ScrollBody or ListBody.
 * `pinned` holds bars that stay under the header. Other props are the Header's.
 */
export default function Screen({ pinned, children, ...header }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const aboveTabBar = tabBarHeight > 0 && [styles.roundedEnd, { marginBottom: tabBarHeight + GAP }];
  return (
    <Backdrop
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={styles.column}>
        <Header {...header} />
        {pinned}
        <View style={[styles.body, aboveTabBar]}>{children}</View>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingTop: GAP,
    paddingHorizontal: size.gutter,
    gap: GAP,
  },
  // A scrolled card keeps its round corners and its distance from the bars, which have its colour.
  body: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  roundedEnd: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
