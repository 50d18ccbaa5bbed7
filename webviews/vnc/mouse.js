export const [LEFT, RIGHT] = [1, 2];

const WHEEL_NOTCH = 120;

/** noVNC has no call for the pointer, so its canvas is given the events that a mouse would make. */
export function createMouse(getCanvas) {
  const at = ({ x, y }, more) => ({ clientX: x, clientY: y, ...more });

  const move = (point, buttons = 0) =>
    getCanvas().dispatchEvent(new MouseEvent('mousemove', at(point, { buttons })));

  function press(point, buttons) {
    move(point);
    getCanvas().dispatchEvent(new MouseEvent('mousedown', at(point, { buttons })));
  }

  // While a button is down, noVNC listens on the whole window.
  const release = (point) => window.dispatchEvent(new MouseEvent('mouseup', at(point)));

  return {
    move,
    press,
    release,

    click(point, button) {
      press(point, button);
      release(point);
    },

    scroll(point, notches) {
      const deltaY = Math.sign(notches) * WHEEL_NOTCH;
      for (let turned = 0; turned < Math.abs(notches); turned += 1)
        getCanvas().dispatchEvent(new WheelEvent('wheel', at(point, { deltaY })));
    },
  };
}
