import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/src/theme';

export default memo(function Divider() {
  return <View style={useStyles().line} />;
});

const useStyles = themedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.hairline },
}));
