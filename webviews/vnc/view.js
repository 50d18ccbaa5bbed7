const LARGEST_SCALE = 4;
const EDGE_MARGIN = 40;
const HINT_HEIGHT = 64;

const within = (value, middle, reach) => Math.min(Math.max(value, middle - reach), middle + reach);

/**
 * Places the remote screen on the stage: fitted, or zoomed and panned.
 * `onChange({ width, height, zoomed, roomForHint })` is called when any of these changes.
 */
export function createView(stage, picture, onChange) {
  let remote;
  let zoom = null;
  // Both are in the remote screen's pixels.
  let centre = { x: 0, y: 0 };
  let pinned;
  let reported;

  const fitScale = () =>
    Math.min(stage.clientWidth / remote.width, stage.clientHeight / remote.height);
  const scale = () => zoom ?? fitScale();
  const toRemote = ({ x, y }) => ({
    x: centre.x + (x - stage.clientWidth / 2) / scale(),
    y: centre.y + (y - stage.clientHeight / 2) / scale(),
  });

  function settle(axis, length, room) {
    const half = room / 2 / scale();
    const wanted = pinned
      ? within(centre[axis], pinned[axis], Math.max(0, half - EDGE_MARGIN / scale()))
      : centre[axis];
    return within(wanted, length / 2, Math.max(0, length / 2 - half));
  }

  function draw() {
    if (!remote || fitScale() === 0) return;
    if (zoom <= fitScale()) zoom = null;
    const { clientWidth, clientHeight } = stage;
    centre = {
      x: settle('x', remote.width, clientWidth),
      y: settle('y', remote.height, clientHeight),
    };
    const box = {
      left: clientWidth / 2 - centre.x * scale(),
      top: clientHeight / 2 - centre.y * scale(),
      width: remote.width * scale(),
      height: remote.height * scale(),
    };
    for (const [name, value] of Object.entries(box)) picture.style[name] = `${Math.round(value)}px`;

    const facts = { ...remote, zoomed: zoom !== null, roomForHint: box.top >= HINT_HEIGHT };
    if (JSON.stringify(facts) !== JSON.stringify(reported)) onChange(facts);
    reported = facts;
  }
  new ResizeObserver(draw).observe(stage);

  /** Brings a spot of the remote screen under a point of the stage. */
  function place(spot, point) {
    const now = toRemote(point);
    centre = { x: centre.x + spot.x - now.x, y: centre.y + spot.y - now.y };
    pinned = undefined;
    draw();
  }

  return {
    isZoomed: () => zoom !== null,
    pan: (step) => place(toRemote({ x: 0, y: 0 }), step),

    /** Keeps what is under this point in sight when the keyboard takes its room. */
    pin: (point) => (pinned = toRemote(point)),

    covers({ x, y }) {
      const { left, right, top, bottom } = picture.getBoundingClientRect();
      return x >= left && x < right && y >= top && y < bottom;
    },

    /** Gives the function that follows a pinch which began around `origin`. */
    beginZoom(origin) {
      const [spot, before] = [toRemote(origin), scale()];
      return (factor, middle) => {
        zoom = Math.max(fitScale(), Math.min(before * factor, LARGEST_SCALE));
        place(spot, middle);
      };
    },

    fit() {
      zoom = null;
      draw();
    },

    setRemoteSize({ width, height }) {
      if (width === 0 || (width === remote?.width && height === remote?.height)) return;
      remote = { width, height };
      zoom = null;
      draw();
    },
  };
}
