import { takesOneCell } from './keys';

/** Stands for a cell whose text cannot be moved by a guess, such as half of a wide character. */
export const OTHER_CELL = '\ufffd';

const MOST_ROWS = 20;
const CURSOR_VISIBLE = 25;
const BRACKETED_PASTE = 2004;

// "root@pve:~# ", "[root@pve ~]$ ", "bash-5.2# ", "~ # " and "pve% ".
const SHELL_PROMPT = /^(.{0,80}?\w@\w.{0,200}?[#$%>]|\S{0,80} ?[#$❯]|[a-z]\S{0,80}%) /;
const ASKS_FOR_SECRET = /(password|passphrase|\bpin\b).{0,200}:/i;
// The last row of nano, and of vim in insert mode in any language. In Neovim's terminal mode, a
// program may be reading a password.
const EDITOR_FOOTER = /^(-- (?!VISU|TERM)\p{Lu}.* --|\^X )/u;
const PANE_BORDER = /[│─]/;

/** A prompt without its directory, so that it is still recognised after `cd`. */
export const promptName = (prompt) => prompt.replace(/(@[\w.-]+).*(?=. $)/, '$1');

function cellsOf({ buffer, cols }, row) {
  const line = buffer.active.getLine(row);
  const cell = buffer.active.getNullCell();
  let text = '';
  for (let column = 0; column < cols; column += 1) {
    const characters = line.getCell(column, cell).getChars() || ' ';
    text += cell.getWidth() === 1 && takesOneCell(characters) ? characters : OTHER_CELL;
  }
  return text;
}

/** The wrapped line through `row`, one character per cell. Nothing if it is too long to be typed. */
function wrappedLine(terminal, row) {
  const continues = (index) => terminal.buffer.active.getLine(index)?.isWrapped;
  let [first, last] = [row, row];
  while (first > 0 && continues(first) && last - first < MOST_ROWS) first -= 1;
  while (continues(last + 1) && last - first < MOST_ROWS) last += 1;
  if (last - first === MOST_ROWS) return undefined;

  let text = '';
  for (let index = first; index <= last; index += 1) text += cellsOf(terminal, index);
  return { text, firstCell: first * terminal.cols };
}

function editorHasScreen({ buffer: { active }, rows, modes }) {
  const textOf = (row) => active.getLine(active.baseY + row).translateToString(true);
  return (
    modes.bracketedPasteMode &&
    active.cursorY < rows - 1 &&
    EDITOR_FOOTER.test(textOf(rows - 1)) &&
    // In tmux the cursor could be in another pane than the editor.
    !PANE_BORDER.test(Array.from({ length: rows }, (_, row) => textOf(row)).join(''))
  );
}

function readInputLine(terminal, isKnownPrompt) {
  const { baseY, cursorX, cursorY } = terminal.buffer.active;
  const line = wrappedLine(terminal, baseY + cursorY);
  if (!line) return undefined;

  const cell = (baseY + cursorY) * terminal.cols + cursorX;
  const head = line.text.slice(0, cell - line.firstCell);
  if (ASKS_FOR_SECRET.test(head)) return undefined;
  // Text after a wide gap, such as zsh's right-hand prompt, stays where it is.
  const tail = line.text.slice(head.length).split('    ')[0].trimEnd();
  const facts = { cell, head, tail, bracketedPaste: terminal.modes.bracketedPasteMode };

  // A comment in a file can look like a prompt. A real prompt can appear over a lost editor.
  const prompt = SHELL_PROMPT.exec(head)?.[0];
  if (!(prompt && isKnownPrompt(prompt)) && editorHasScreen(terminal))
    return { ...facts, inEditor: true, prompt: '' };
  return prompt && { ...facts, inEditor: false, prompt };
}

/**
 * Follows the line that the cursor is on, if it is a shell's prompt or an editor's text. Anywhere
 * else an echo proves nothing: the kernel also echoes a password that is typed before its prompt.
 *
 * After any output, `onLine` gets `{ id, cell, head, tail, prompt, inEditor, bracketedPaste }` or
 * nothing. `id` stays the same for one command or one stay in an editor. `onCommand` gets the
 * text of each line that a shell accepts, and that line as `onLine` last had it.
 */
export function watchInputLine(terminal, { isKnownPrompt, onLine, onCommand }) {
  let line;
  /** The line that a shell is reading. It outlasts the line break that comes before the command runs. */
  let commandLine;
  let id = 0;
  let cursorVisible = true;
  let lineFed = false;
  let pasteModeSwitched = false;

  function read() {
    // Editors hide the cursor while they draw elsewhere on the screen.
    if (!cursorVisible && !pasteModeSwitched) return;
    const next = cursorVisible ? readInputLine(terminal, isKnownPrompt) : undefined;
    if (pasteModeSwitched || next?.prompt !== line?.prompt || (lineFed && !next?.inEditor)) id += 1;
    lineFed = false;
    pasteModeSwitched = false;
    line = next && { ...next, id };
    if (line) commandLine = line.bracketedPaste && !line.inEditor ? line : undefined;
    onLine(line);
  }

  // Shells turn bracketed paste on while they read a command, and off before they run it.
  function reportCommand() {
    if (!commandLine) return;
    const { baseY, cursorX, cursorY } = terminal.buffer.active;
    const row = baseY + cursorY - (cursorX === 0 ? 1 : 0);
    onCommand(wrappedLine(terminal, Math.max(0, row))?.text ?? '', commandLine);
  }

  for (const final of ['h', 'l']) {
    terminal.parser.registerCsiHandler({ prefix: '?', final }, (modes) => {
      if (modes.includes(CURSOR_VISIBLE)) cursorVisible = final === 'h';
      if (modes.includes(BRACKETED_PASTE)) {
        if (final === 'l') reportCommand();
        commandLine = undefined;
        pasteModeSwitched = true;
      }
      return false;
    });
  }
  function onReset() {
    cursorVisible = true;
    commandLine = undefined;
    pasteModeSwitched = true;
    return false;
  }
  terminal.parser.registerEscHandler({ final: 'c' }, onReset);
  terminal.parser.registerCsiHandler({ intermediates: '!', final: 'p' }, onReset);
  terminal.onLineFeed(() => (lineFed = true));
  terminal.onWriteParsed(read);
  terminal.onResize(read);
}
