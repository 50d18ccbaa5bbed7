import { act, renderHook } from '@testing-library/react-native';
import { useFollowEnd } from '@/src/components/tasks/useFollowEnd';

test.each([
  ['rows were measured', { height: 9400 }, true],
  ['the user scrolled', { height: 9000 }, false],
  ['the user dragged while rows were measured', { height: 9400, dragging: true }, false],
])('a log that moved up because %s', (_, { height, dragging }, following) => {
  const { result } = renderHook(useFollowEnd);
  const { ref, onScroll, onScrollBeginDrag } = result.current.listProps;
  const scrollToEnd = jest.fn();
  ref.current = { getNativeScrollRef: () => ({ scrollToEnd }) };
  const scroll = (y, contentSize) =>
    act(() =>
      onScroll({
        nativeEvent: { contentOffset: { y }, contentSize, layoutMeasurement: { height: 500 } },
      }),
    );

  scroll(8500, { height: 9000 });
  if (dragging) onScrollBeginDrag();
  scroll(8200, { height });
  expect(result.current.following).toBe(following);
  expect(scrollToEnd).toHaveBeenCalledTimes(following ? 1 : 0);
});
