import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 60;
const SWIPE_POINTS = 16;

/** Tells a tap, a hold and a swipe up apart. Gives a Touchable's `props`, and if it is `swiped`. */
export function useKeyGestures({ repeats, onTap, onSwipe }) {
  const touch = useRef({});
  const [gesture, setGesture] = useState(null);

  const repeat = useEffectEvent(onTap);
  useEffect(() => {
    if (gesture !== 'hold') return undefined;
    const timer = setInterval(() => repeat(), REPEAT_EVERY_MS);
    return () => clearInterval(timer);
  }, [gesture]);

  function recognise(kind, act) {
    if (touch.current.recognised) return;
    touch.current.recognised = true;
    setGesture(kind);
    act();
  }

  function swipe() {
    selectionAsync();
    onSwipe();
  }

  return {
    swiped: gesture === 'swipe',
    props: {
      delayPressIn: 0,
      onPressIn: ({ nativeEvent }) => (touch.current = { startY: nativeEvent.pageY }),
      onPressMove({ nativeEvent }) {
        const travel = touch.current.startY - nativeEvent.pageY;
        if (onSwipe && travel >= SWIPE_POINTS) recognise('swipe', swipe);
      },
      onPressOut: () => setGesture(null),
      onPress() {
        if (!touch.current.recognised) onTap();
        touch.current = {};
      },
      ...(repeats && {
        delayLongPress: REPEAT_AFTER_MS,
        onLongPress: () => recognise('hold', onTap),
      }),
    },
  };
}
