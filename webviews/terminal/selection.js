import { post } from '../shared/bridge';
import { boxOf, cellAt, screenOf } from './geometry';
import { lastOutput } from './lastOutput';
import { lineAt, wordAt } from './wordAt';

const EDGE_SCROLL_MS = 50;

function selectedCells(terminal) {
  const range = terminal.getSelectionPosition();
  return (
    range && [
      range.start.y * terminal.cols + range.start.x,
      range.end.y * terminal.cols + range.end.x - 1,
    ]
  );
}

function selectSpanning(terminal, cells) {
  const first = Math.min(...cells);
  terminal.select(
    first % terminal.cols,
    Math.floor(first / terminal.cols),
    Math.max(...cells) - first + 1,
  );
}

/** Touch selection with two handles. The app draws the menu, where `selection` messages say. */
export function createSelection(getTerminal) {
  let drag;
  let lastReport = 'null';

  function extendTo(point) {
    drag.point = { x: point.x + drag.offset.x, y: point.y + drag.offset.y };
    selectSpanning(getTerminal(), [...drag.anchors, cellAt(getTerminal(), drag.point)]);
  }

  function scrollAtEdge() {
    const { top, bottom } = screenOf(getTerminal()).getBoundingClientRect();
    if (!drag.point || (drag.point.y > top && drag.point.y < bottom)) return;
    getTerminal().scrollLines(drag.point.y <= top ? -1 : 1);
    selectSpanning(getTerminal(), [...drag.anchors, cellAt(getTerminal(), drag.point)]);
  }

  function startDrag(anchors, offset = { x: 0, y: 0 }) {
    clearInterval(drag?.timer);
    drag = { anchors, offset, timer: setInterval(scrollAtEdge, EDGE_SCROLL_MS) };
  }

  function endDrag() {
    clearInterval(drag?.timer);
    drag = undefined;
    redraw();
  }

  const handles = [0, 1].map((end) => {
    const handle = document.body.appendChild(
      Object.assign(document.createElement('div'), { className: 'handle', hidden: true }),
    );
    handle.addEventListener('mousedown', (event) => event.preventDefault());
    handle.addEventListener('pointerdown', ({ x, y, pointerId }) => {
      const cells = selectedCells(getTerminal());
      const { left, right, top, bottom } = boxOf(getTerminal(), cells[end]);
      handle.setPointerCapture(pointerId);
      startDrag([cells[1 - end]], { x: (left + right) / 2 - x, y: (top + bottom) / 2 - y });
    });
    handle.addEventListener('pointermove', (event) => drag && extendTo(event));
    handle.addEventListener('lostpointercapture', endDrag);
    return handle;
  });

  function redraw() {
    const terminal = getTerminal();
    const boxes = terminal && selectedCells(terminal)?.map((cell) => boxOf(terminal, cell));
    handles.forEach((handle, end) => {
      handle.hidden = !boxes?.[end].visible;
      if (boxes)
        handle.style.transform = `translate(${end ? boxes[1].right : boxes[0].left}px, ${boxes[end].bottom}px)`;
    });

    const area = boxes && !drag ? { top: boxes[0].top, bottom: boxes[1].bottom } : null;
    if (JSON.stringify(area) !== lastReport) post('selection', { area });
    lastReport = JSON.stringify(area);
  }

  return {
    redraw,

    handlers: {
      readSelection({ purpose }) {
        post('selected', { purpose, text: getTerminal().getSelection() });
        getTerminal().clearSelection();
      },
      selectLine() {
        const terminal = getTerminal();
        const ends = selectedCells(terminal)?.flatMap((cell) => lineAt(terminal, cell));
        if (ends) selectSpanning(terminal, ends);
      },
      selectAll: () => getTerminal().selectAll(),
      readLastOutput: () => post('lastOutput', lastOutput(getTerminal().buffer.normal)),
    },

    gestures: {
      hold(point) {
        startDrag(wordAt(getTerminal(), cellAt(getTerminal(), point)));
        extendTo(point);
        // xterm reports no change when the same cells are selected again after being cleared.
        redraw();
      },
      holdMove: extendTo,
      holdEnd: endDrag,
    },
  };
}
