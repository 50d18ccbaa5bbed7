import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop, Logo } from '@/src/components/kit';
import { size, space } from '@/src/theme';

const HEIGHT_FOR_BOTH = 540;

/** Hides the whole app behind its logo. Children sit at the bottom, in reach of a thumb. */
export default function LockCover({ children, ...props }) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const crowded = children && height / fontScale < HEIGHT_FOR_BOTH;
  return (
    <Backdrop testID="lock-cover" style={StyleSheet.absoluteFill} {...props}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.page,
          { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.xl },
        ]}
      >
        {!crowded && <Logo style={styles.logo} />}
        {children}
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: size.gutter,
    gap: space.md,
  },
  logo: { flexGrow: 1, justifyContent: 'center' },
});
