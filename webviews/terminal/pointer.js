import { screenOf } from './geometry';

// xterm knows each mouse protocol and where the web links are, so touches reach it as mouse events.

const at = ({ x, y }) => ({ clientX: x, clientY: y, bubbles: true, cancelable: true });

export function click(terminal, point) {
  const events = [['mousemove'], ['mousedown', 1], ['mouseup']];
  for (const [type, buttons = 0] of events) {
    screenOf(terminal).dispatchEvent(new MouseEvent(type, { ...at(point), buttons }));
  }
}

/** One notch. A full-screen program that ignores the mouse gets an arrow key for it. */
export const turnWheel = (terminal, direction, point) =>
  screenOf(terminal).dispatchEvent(
    new WheelEvent('wheel', {
      ...at(point),
      deltaY: direction,
      deltaMode: WheelEvent.DOM_DELTA_LINE,
    }),
  );

export const wantsMouse = (terminal) => terminal.modes.mouseTrackingMode !== 'none';
