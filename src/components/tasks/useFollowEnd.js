import { useRef, useState } from 'react';

const NEAR_END = 24;

/** Keeps a growing FlashList at its end, until the user scrolls up and again once they return. */
export function useFollowEnd() {
  const list = useRef(null);
  const position = useRef({ offset: 0, end: 0, follows: true, dragging: false });
  const [following, setFollowing] = useState(true);

  function follow(follows) {
    position.current.follows = follows;
    setFollowing(follows);
  }

  function keepUp() {
    const { follows, dragging } = position.current;
    // FlashList's own scrollToEnd finishes later, and would undo a scroll or jump made meanwhile.
    if (follows && !dragging) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const before = { ...position.current };
    const offset = contentOffset.y;
    const end = contentSize.height - layoutMeasurement.height;
    Object.assign(position.current, { offset, end });
    // Measuring rows can move the offset too, but then the list's length changes with it.
    const scrolledUp = offset < before.offset && (before.dragging || end === before.end);
    if (end - offset <= NEAR_END) follow(true);
    else if (scrolledUp) follow(false);
    else keepUp();
  }

  return {
    following,
    listProps: {
      ref: list,
      onScroll,
      onScrollBeginDrag: () => (position.current.dragging = true),
      onScrollEndDrag: () => (position.current.dragging = false),
      onContentSizeChange: keepUp,
      onLayout: keepUp,
      // FlashList does this from an offset that may be out of date, which pulls a list off its end.
      maintainVisibleContentPosition: { disabled: following },
    },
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
