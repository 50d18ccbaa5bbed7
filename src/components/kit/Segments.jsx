import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { LARGE_TEXT, radius, size, themedStyles, useTheme } from '@/src/theme';
import FloatingBar from './FloatingBar';
import SlidingThumb from './SlidingThumb';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among a few `{ value, label }`. It scrolls when narrow, and wraps under large text. */
export default function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [widths, setWidths] = useState({});
  const chosenIndex = options.findIndex((option) => option.value === value);
  const wraps = useWindowDimensions().fontScale > LARGE_TEXT;
  const slides = !wraps && chosenIndex >= 0 && options.every((option) => widths[option.value] > 0);
  const x = options.slice(0, chosenIndex).reduce((sum, option) => sum + widths[option.value], 0);

  return (
    <FloatingBar style={styles.bar}>
      <ScrollView
        horizontal={!wraps}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.fill}
      >
        <View
          role="radiogroup"
          aria-label={label}
          style={[styles.fill, styles.options, wraps && styles.wrapped]}
        >
          {slides && <SlidingThumb x={x} width={widths[value]} color={colors.accent} />}
          {options.map((option, index) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={index === chosenIndex}
              style={[styles.option, index === chosenIndex && !slides && styles.chosen]}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths((known) => ({ ...known, [option.value]: layout.width }))
              }
            >
              <Text
                variant="label"
                tone={index === chosenIndex ? 'onFill' : 'muted'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </FloatingBar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { minHeight: size.control, padding: 2 },
  scroller: { borderRadius: radius.card },
  fill: { flexGrow: 1 },
  options: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
}));
