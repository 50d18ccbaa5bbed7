import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Greyed, useBodyProps } from '@/src/components/kit';
import { space } from '@/src/theme';
import NodeCard from './NodeCard';

// FlashList would otherwise hold the nodes still and push a new problem off the top.
const ANCHORED_AT_TOP = { disabled: true };

const DRAW_AHEAD = 120;

const nameOf = ({ name }) => name;

/** The Dashboard's scrolling body. Only the cards near the screen are drawn. */
export default function NodeList({ nodes, stale, header, onRefresh }) {
  const [inView, setInView] = useState([]);
  // FlashList measures its header only when it draws, and would miss one that has changed height.
  const [headerHeight, setHeaderHeight] = useState(0);
  const noteInView = useCallback(
    ({ viewableItems }) => setInView(viewableItems.map(({ index }) => index)),
    [],
  );
  const renderItem = useCallback(
    ({ item, index }) => (
      <View style={styles.item}>
        <Greyed when={stale}>
          <NodeCard node={item} inView={inView.includes(index)} />
        </Greyed>
      </View>
    ),
    [inView, stale],
  );

  return (
    <FlashList
      {...useBodyProps(onRefresh)}
      data={nodes}
      extraData={headerHeight}
      drawDistance={DRAW_AHEAD}
      keyExtractor={nameOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={ANCHORED_AT_TOP}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {header}
        </View>
      }
      onViewableItemsChanged={noteInView}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, item: { paddingTop: space.md } });
