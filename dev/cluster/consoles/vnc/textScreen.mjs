import xterm from '@xterm/headless';
import { createKeyReader } from './keys.mjs';
import { CELL, paintLine } from './paint.mjs';

const [COLS, ROWS] = [80, 25];
const [LEFT, RIGHT, WHEEL_UP, WHEEL_DOWN] = [1, 4, 8, 16];
const [BLACK, GREY] = [0, 7];

const range = (length) => Array.from({ length }, (_, index) => index);

/**
 * The picture of a Linux text console that runs `program`, a node-pty terminal. Its mouse works as
 * under gpm: a block follows it, dragging selects, the right button pastes, and the wheel scrolls.
 */
export function createTextScreen(program, { banner = '', isHalted, onCtrlAltDel = () => {} } = {}) {
  const terminal = new xterm.Terminal({ cols: COLS, rows: ROWS, allowProposedApi: true });
  const viewers = new Set();
  const changed = () => viewers.forEach(({ onChange }) => onChange());
  // Places count cells from the top left.
  const mouse = { buttons: 0, place: -1, anchor: 0, selected: [0, 0] };

  const lineAt = (row) => terminal.buffer.active.getLine(terminal.buffer.active.viewportY + row);
  const lines = () => range(ROWS).map((row) => lineAt(row).translateToString());

  function isInverted(place) {
    const { cursorX, cursorY, baseY, viewportY } = terminal.buffer.active;
    const cursor = (baseY - viewportY + cursorY) * COLS + cursorX;
    const [from, to] = mouse.selected;
    return place === cursor || place === mouse.place || (place >= from && place < to);
  }

  const cellsOf = (row) =>
    range(COLS).map((column) => {
      const cell = lineAt(row).getCell(column);
      const colours = [
        (cell.isFgPalette() ? cell.getFgColor() % 16 : GREY) | (cell.isBold() ? 8 : 0),
        cell.isBgPalette() ? cell.getBgColor() % 16 : BLACK,
      ];
      if (Boolean(cell.isInverse()) !== isInverted(row * COLS + column)) colours.reverse();
      return { character: cell.getChars() || ' ', ink: colours[0], paper: colours[1] };
    });

  function type(input) {
    if (isHalted?.()) return;
    mouse.selected = [0, 0];
    terminal.scrollToBottom();
    program.write(input);
  }

  program.resize(COLS, ROWS);
  terminal.write(banner, changed);
  program.onData((bytes) => terminal.write(bytes, changed));
  program.onExit(() => viewers.forEach(({ onEnd }) => onEnd()));

  return {
    width: COLS * CELL.width,
    height: ROWS * CELL.height,
    text: () =>
      lines()
        .map((line) => line.trimEnd())
        .join('\n')
        .trimEnd(),
    key: createKeyReader({ onInput: type, onCtrlAltDel }),

    point({ x, y, buttons }) {
      if (isHalted?.()) return;
      const pressed = buttons & ~mouse.buttons;
      const place = Math.floor(y / CELL.height) * COLS + Math.floor(x / CELL.width);
      Object.assign(mouse, { buttons, place }, pressed & LEFT && { anchor: place });
      if (buttons & LEFT) {
        const [from, to] = [Math.min(place, mouse.anchor), Math.max(place, mouse.anchor)];
        mouse.selected = from === to ? [0, 0] : [from, to + 1];
      }
      if (pressed & RIGHT)
        type(
          lines()
            .join('')
            .slice(...mouse.selected)
            .replace(/ +/g, ' '),
        );
      if (pressed & WHEEL_UP) terminal.scrollLines(-1);
      if (pressed & WHEEL_DOWN) terminal.scrollLines(1);
      changed();
    },

    /** Adds a viewer, which is given each line only when it differs from what it has. */
    watch(viewer) {
      const seen = [];
      viewers.add(viewer);
      return {
        leave: () => viewers.delete(viewer),
        forget: (top, height) =>
          seen.fill(null, Math.floor(top / CELL.height), Math.ceil((top + height) / CELL.height)),
        takeChanges: () =>
          range(ROWS).flatMap((row) => {
            const cells = cellsOf(row);
            const summary = JSON.stringify(cells);
            if (seen[row] === summary) return [];
            seen[row] = summary;
            return { top: row * CELL.height, height: CELL.height, pixels: paintLine(cells) };
          }),
      };
    },
  };
}
