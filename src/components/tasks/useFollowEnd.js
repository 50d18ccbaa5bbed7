import { useRef, useState } from 'react';

const NEAR_END = 24;

/** Keeps a growing FlashList at its end, until the user scrolls up and again once they return. */
export function useFollowEnd() {
  const list = useRef(null);
  const position = useRef({ offset: 0, gap: 0, follows: true });
  const [following, setFollowing] = useState(true);

  function follow(follows) {
    position.current.follows = follows;
    setFollowing(follows);
  }

  function keepUp() {
    // FlashList's own scrollToEnd finishes later, and would undo a scroll or jump made meanwhile.
    const scroller = list.current?.getNativeScrollRef();
    if (position.current.follows) scroller?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    const gap = contentSize.height - layoutMeasurement.height - offset;
    // New lines only widen the gap, and rows measured above only move the offset. A thumb does both.
    const scrolledUp = offset < position.current.offset && gap > position.current.gap;
    if (gap <= NEAR_END) follow(true);
    else if (scrolledUp) follow(false);
    Object.assign(position.current, { offset, gap });
  }

  return {
    following,
    listProps: { ref: list, onScroll, onContentSizeChange: keepUp, onLayout: keepUp },
    goToEnd() {
      follow(true);
      keepUp();
    },
    goToIndex(index) {
      follow(false);
      list.current.scrollToIndex({ index, viewOffset: -2 * NEAR_END, animated: false });
    },
  };
}
