// Text, colours and erase-in-line are cheap. Any other sequence may redraw the whole screen.
const COSTLY_SEQUENCE = /\x1b(?!\[[\d;:]*[mK])/;
const COSTLY_BYTES_PER_PIECE = 512;
const HYPERLINK = 8;

/**
 * xterm lets the page respond only between writes. The returned function cuts output, given as one
 * character per byte, into pieces that each take little time. Plain text stays whole, for speed.
 */
export function createSplitter(terminal) {
  // Inside a hyperlink, each character costs as much as all the link's rows.
  let inHyperlink = false;
  terminal.parser.registerOscHandler(HYPERLINK, (target) => {
    inHyperlink = target !== ';';
    return false;
  });

  return (bytes) => {
    const allCostly = inHyperlink || bytes.includes(`\x1b]${HYPERLINK};`);
    const pieces = [];
    for (let rest = bytes; rest; rest = rest.slice(pieces.at(-1).length)) {
      const cheap = allCostly ? 0 : rest.search(COSTLY_SEQUENCE);
      pieces.push(cheap < 0 ? rest : rest.slice(0, cheap + COSTLY_BYTES_PER_PIECE));
    }
    return pieces;
  };
}
