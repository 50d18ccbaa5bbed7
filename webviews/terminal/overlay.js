import { screenOf } from './geometry';

const percent = (part, whole) => `${(100 * part) / whole}%`;

/** One element for each visible row that a box touches. */
function elementsFor({ cell, length, text = '', className = '' }, { buffer, cols, rows }) {
  const start = cell - buffer.active.viewportY * cols;
  const end = Math.min(start + length, rows * cols);
  const elements = [];
  for (let from = Math.max(0, start); from < end; from += cols - (from % cols)) {
    const element = Object.assign(document.createElement('div'), { className, textContent: text });
    Object.assign(element.style, {
      left: percent(from % cols, cols),
      top: percent(Math.floor(from / cols), rows),
      width: percent(Math.min(end - from, cols - (from % cols)), cols),
      height: percent(1, rows),
    });
    elements.push(element);
  }
  return elements;
}

/**
 * A layer over the screen, which the scrollback, a copy and Find know nothing of. It draws the
 * `{ cell, length, text, className }` that `getBoxes()` lists, whenever the screen changes or the
 * returned function is called.
 */
export function createOverlay(terminal, name, getBoxes) {
  const layer = screenOf(terminal).appendChild(
    Object.assign(document.createElement('div'), {
      className: `overlay ${name}`,
      ariaHidden: true,
    }),
  );
  let queued = false;

  function draw() {
    queued = false;
    const boxes = layer.isConnected ? getBoxes() : [];
    if (boxes.length === 0 && !layer.firstChild) return;
    layer.style.font = `${terminal.options.fontSize}px ${terminal.options.fontFamily}`;
    layer.replaceChildren(...boxes.flatMap((box) => elementsFor(box, terminal)));
  }

  function redraw() {
    if (!queued) queueMicrotask(draw);
    queued = true;
  }

  terminal.onRender(redraw);
  return redraw;
}
