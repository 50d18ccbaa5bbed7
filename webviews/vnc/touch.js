import { distance } from '../shared/gestures';
import { LEFT, RIGHT } from './mouse';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;
const DRAG_SLOP = 8;
const TWO_FINGER_SLOP = 20;
const POINTS_PER_NOTCH = 24;

/** What each gesture does, in the form that watchGestures takes. */
export function touchControls({ view, mouse, onMark, onTapBeside }) {
  let lastTap;
  let held;
  let fingers;

  function beginScroll(origin) {
    let turned = 0;
    mouse.move(origin);
    return (_, middle) => {
      const notches = Math.trunc((origin.y - middle.y) / POINTS_PER_NOTCH);
      mouse.scroll(origin, notches - turned);
      turned = notches;
    };
  }

  return {
    tap(point) {
      if (!view.covers(point)) return onTapBeside();
      // A guest counts two clicks as a double click only on the same few pixels.
      const again =
        point.time - lastTap?.time < DOUBLE_TAP_MS && distance(point, lastTap) < DOUBLE_TAP_REACH;
      lastTap = { ...(again ? lastTap : point), time: point.time };
      mouse.click(lastTap, LEFT);
      view.pin(lastTap);
      return onMark(lastTap, 'tap');
    },

    hold(point) {
      if (!view.covers(point)) return;
      held = { from: point };
      mouse.move(point);
      onMark(point, 'hold');
    },

    holdMove(point) {
      if (!held || (!held.to && distance(point, held.from) < DRAG_SLOP)) return;
      if (!held.to) mouse.press(held.from, LEFT);
      held.to = point;
      mouse.move(point, LEFT);
    },

    // A hold also ends when a second finger arrives late for a pinch.
    holdEnd(lifted) {
      if (held?.to) mouse.release(held.to);
      else if (held && lifted) mouse.click(held.from, RIGHT);
      held = undefined;
    },

    drag: (step, point) => (view.isZoomed() ? view.pan(step) : mouse.move(point)),

    pinchStart: (origin, spread) => (fingers = { origin, spread }),

    // Two fingers zoom if they first part or close, and scroll if they first travel together.
    pinch(factor, middle) {
      if (!fingers.follow) {
        const { origin, spread } = fingers;
        const [stretch, travel] = [Math.abs(factor - 1) * spread, distance(origin, middle)];
        if (Math.max(stretch, travel) < TWO_FINGER_SLOP) return;
        fingers.follow = stretch > travel ? view.beginZoom(origin) : beginScroll(origin);
      }
      fingers.follow(factor, middle);
    },
  };
}
