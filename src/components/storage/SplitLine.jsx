import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/src/components/kit';
import { space } from '@/src/theme';

const LEAST_TEXT_WIDTH = 96;

/** `text`, and its children at the far end. They move below it rather than squeeze it. */
export default function SplitLine({
  text,
  variant = 'detail',
  tone = variant === 'label' ? 'text' : 'muted',
  children,
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <Text
        variant={variant}
        tone={tone}
        style={[styles.text, { flexBasis: LEAST_TEXT_WIDTH * fontScale }]}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
