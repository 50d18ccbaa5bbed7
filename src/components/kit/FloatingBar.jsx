import { View } from 'react-native';
import { size, space, themedStyles } from '@/src/theme';

/** The pill under headers, banners and selectors. */
export default function FloatingBar({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.bar, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    minHeight: size.bar,
    padding: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.bar / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
  },
}));
