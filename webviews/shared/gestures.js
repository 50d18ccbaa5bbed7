const SLOP = 8;
const LONG_PRESS_MS = 450;
const VELOCITY_WINDOW_MS = 100;

const pointOf = ({ clientX, clientY }) => ({ x: clientX, y: clientY });
const middleOf = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Points per millisecond over the last moments of a drag. */
function velocityOf(trail, now) {
  const recent = trail.filter(({ time }) => now - time < VELOCITY_WINDOW_MS);
  if (recent.length < 2) return { x: 0, y: 0 };
  const [first, last] = [recent[0], recent.at(-1)];
  const elapsed = Math.max(1, last.time - first.time);
  return { x: (last.x - first.x) / elapsed, y: (last.y - first.y) / elapsed };
}

/**
 * Tells touches apart. `on` may have: touch(), tap(point), hold(point), holdMove(point),
 * holdEnd(lifted), drag(step, point), dragEnd(velocity, point), pinchStart(middle, spread),
 * pinch(scale, middle) and pinchEnd().
 */
export function watchGestures(element, on) {
  let gesture;
  let holdTimer;

  function start({ touches, timeStamp }) {
    clearTimeout(holdTimer);
    const points = [...touches].map(pointOf);
    if (points.length > 1) {
      if (gesture?.kind === 'hold') on.holdEnd?.(false);
      if (gesture?.kind === 'pinch') return;
      gesture = { kind: 'pinch', spread: distance(...points) };
      on.pinchStart?.(middleOf(...points), gesture.spread);
      return;
    }
    gesture = { kind: 'tap', trail: [{ ...points[0], time: timeStamp }] };
    on.touch?.();
    holdTimer = setTimeout(() => {
      gesture.kind = 'hold';
      on.hold?.(points[0]);
    }, LONG_PRESS_MS);
  }

  function move({ touches, timeStamp }) {
    const points = [...touches].map(pointOf);
    if (gesture.kind === 'pinch')
      return (
        points.length > 1 && on.pinch?.(distance(...points) / gesture.spread, middleOf(...points))
      );
    if (gesture.kind === 'hold') return on.holdMove?.(points[0]);

    const last = gesture.trail.at(-1);
    if (gesture.kind === 'tap' && distance(points[0], last) < SLOP) return undefined;
    clearTimeout(holdTimer);
    gesture = {
      kind: 'drag',
      trail: [...gesture.trail.slice(-12), { ...points[0], time: timeStamp }],
    };
    return on.drag?.({ x: points[0].x - last.x, y: points[0].y - last.y }, points[0]);
  }

  function end({ type, touches, timeStamp }) {
    if (touches.length > 0) return;
    clearTimeout(holdTimer);
    const { kind, trail } = gesture;
    gesture = undefined;
    if (kind === 'tap' && type === 'touchend') on.tap?.(trail[0]);
    if (kind === 'drag') on.dragEnd?.(velocityOf(trail, timeStamp), trail.at(-1));
    if (kind === 'hold') on.holdEnd?.(type === 'touchend');
    if (kind === 'pinch') on.pinchEnd?.();
  }

  for (const [type, handle] of Object.entries({
    touchstart: start,
    touchmove: move,
    touchend: end,
    touchcancel: end,
  })) {
    const listener = (event) => {
      if (event.cancelable) event.preventDefault();
      event.stopPropagation();
      if (gesture || type === 'touchstart') handle(event);
    };
    element.addEventListener(type, listener, { passive: false, capture: true });
  }
}
