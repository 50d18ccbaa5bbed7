import { View } from 'react-native';
import { radius, space, themedStyles } from '@/src/theme';
import Text from './Text';

/** Text shown exactly as it is, before the user lets it be used. */
export default function Excerpt({ text }) {
  return (
    <View style={useStyles().box}>
      <Text variant="mono">{text}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    padding: space.md,
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.terminal,
  },
}));
