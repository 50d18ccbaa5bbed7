export const screenOf = (terminal) => terminal.element.querySelector('.xterm-screen');

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

export function gridOf(terminal) {
  const { left, top, width, height } = screenOf(terminal).getBoundingClientRect();
  return { left, top, cellWidth: width / terminal.cols, cellHeight: height / terminal.rows };
}

/** The buffer's cells are numbered from its first, so that a selection is two numbers. */
export function cellAt(terminal, { x, y }) {
  const { left, top, cellWidth, cellHeight } = gridOf(terminal);
  const column = clamp(Math.floor((x - left) / cellWidth), 0, terminal.cols - 1);
  const row = clamp(Math.floor((y - top) / cellHeight), 0, terminal.rows - 1);
  return (terminal.buffer.active.viewportY + row) * terminal.cols + column;
}

export function boxOf(terminal, cell) {
  const { left, top, cellWidth, cellHeight } = gridOf(terminal);
  const row = Math.floor(cell / terminal.cols) - terminal.buffer.active.viewportY;
  const x = left + (cell % terminal.cols) * cellWidth;
  const y = top + row * cellHeight;
  return {
    left: x,
    right: x + cellWidth,
    top: y,
    bottom: y + cellHeight,
    visible: row >= 0 && row < terminal.rows,
  };
}

/** Unlike xterm's fit addon, this keeps no columns free for a scroll bar. */
export function fit({ terminal, element }) {
  const { cellWidth, cellHeight } = gridOf(terminal);
  const cols = Math.floor(element.clientWidth / cellWidth);
  const rows = Math.floor(element.clientHeight / cellHeight);
  if (cols > 1 && rows > 0 && Number.isFinite(cols * rows)) terminal.resize(cols, rows);
}
