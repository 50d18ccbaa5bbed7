import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/src/theme';
import Divider from './Divider';
import { useBodyProps } from './useBodyProps';

// FlashList would otherwise scroll to follow a row that a filter or a sort has moved.
const STAY_PUT = { disabled: true };

/**
 * A screen's list of any length, drawn as one card. Keep `renderRow(item, index)` stable between renders,
 * and a refresh redraws only the rows whose item changed. Other props go to FlashList.
 */
export default function ListBody({
  data,
  keyExtractor,
  renderRow,
  header,
  empty,
  footer,
  onRefresh,
  ...props
}) {
  const styles = useStyles();
  const lastIndex = data.length - 1;

  const renderItem = useCallback(
    ({ item, index }) => (
      <View style={[styles.slice, index === 0 && styles.first, index === lastIndex && styles.last]}>
        {renderRow(item, index)}
        {index < lastIndex && <Divider />}
      </View>
    ),
    [lastIndex, renderRow, styles],
  );

  return (
    <FlashList
      {...useBodyProps(onRefresh)}
      data={data}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      // Moving a row does not redraw it, but the first and last rows need round corners.
      extraData={
        lastIndex >= 0 && [0, lastIndex].map((index) => keyExtractor(data[index], index)).join()
      }
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={STAY_PUT}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slice: {
    // FlashList can place a row a point too low, and the backdrop would show through.
    marginBottom: -2,
    paddingBottom: 2,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: 0,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
}));
