import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/src/theme';
import Backdrop from './Backdrop';
import Header from './Header';
import { HEADER_OVERLAP } from './useBodyProps';

/**
 * The one screen frame: backdrop, floating header, and a ScrollBody or ListBody that slides beneath.
 * `pinned` holds bars that stay under the header. Other props are the Header's.
 */
export default function Screen({ pinned, children, ...header }) {
  const insets = useSafeAreaInsets();
  return (
    <Backdrop
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={styles.column}>
        <View style={styles.top}>
          <Header {...header} />
          {pinned}
        </View>
        <View style={styles.body}>{children}</View>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  top: { zIndex: 1, paddingTop: 10, paddingHorizontal: size.gutter, gap: space.sm + 2 },
  body: { flex: 1, marginTop: -HEADER_OVERLAP },
});
