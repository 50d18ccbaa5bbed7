import { useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/src/theme';
import { useBodyProps } from './useBodyProps';

/**
 * A screen's cards. With `form`, the focused field and its error stay above the keyboard.
 * `topNotice` is the subject of a notice at the top: each new one brings the top into view.
 */
export default function ScrollBody({
  ref,
  form = false,
  narrow = false,
  topNotice,
  onRefresh,
  children,
  ...props
}) {
  const Scroller = form ? KeyboardAwareScrollView : ScrollView;
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current);
  useEffect(() => {
    if (topNotice) scroller.current.scrollTo({ y: 0, animated: false });
  }, [topNotice]);

  return (
    <Scroller
      ref={scroller}
      {...useBodyProps(onRefresh)}
      {...(form && { bottomOffset: 2 * size.control })}
      {...props}
    >
      <View style={[styles.stack, narrow && styles.narrow]}>{children}</View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  narrow: { width: '100%', maxWidth: size.form, alignSelf: 'center' },
});
