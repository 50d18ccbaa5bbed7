import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const LINGER_MS = 4000;

/** Where a finger is, or was a moment ago. Only a sideways drag is taken, so the page still scrolls. */
export function useTouchedX() {
  const [touch, setTouch] = useState(null);

  const gesture = useMemo(() => {
    const follow = ({ x }) => setTouch({ x });
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(() => setTouch((last) => last && { ...last, lifted: true }));
  }, []);

  useEffect(() => {
    if (!touch?.lifted) return undefined;
    const timer = setTimeout(() => setTouch(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  return { gesture, x: touch?.x ?? null };
}
