import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/src/theme';
import { useBodyProps } from './useBodyProps';

/** A screen's cards. With `form`, the focused field and its error stay above the keyboard. */
export default function ScrollBody({ form = false, onRefresh, children, ...props }) {
  const Scroller = form ? KeyboardAwareScrollView : ScrollView;
  return (
    <Scroller
      // A hardware keyboard can then scroll a screen that has nothing to tap.
      tabIndex={0}
      {...useBodyProps(onRefresh)}
      {...(form && { bottomOffset: 2 * size.control })}
      {...props}
    >
      <View style={styles.stack}>{children}</View>
    </Scroller>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
