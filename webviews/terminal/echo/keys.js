// Latin, Greek and Cyrillic: each takes one cell, on every server.
const ONE_CELL = /^[ -~\u00a1-\u00ac\u00ae-\u02ff\u0370-\u0482\u048a-\u052f€]$/;

export const takesOneCell = (character) => ONE_CELL.test(character);

const KINDS = Object.entries({
  character: ONE_CELL,
  backspace: /^\x7f$/,
  left: /^\x1b[[O]D$/,
  right: /^\x1b[[O]C$/,
  tab: /^\t$/,
  enter: /^\r$/,
  // Up, Down, Home, End, Delete, the shell's shortcuts for editing, and all other characters.
  edit: /^(\x1b[[O][ABFH]|\x1b\[(3~|1;\d[CD])|\x1b[bdf.]|[\x01\x05\x0b\x0c\x15\x17\x19]|\P{Cc})$/u,
  other: /^/,
});

/** What a key does to the text before the cursor (`head`) and after it (`tail`). */
const EFFECTS = {
  character: ({ head }, { text }) => ({ head: head + text }),
  backspace: ({ head, prompt }) => head !== prompt && { head: head.slice(0, -1) },
  left: ({ head, tail, prompt }) =>
    head !== prompt && { head: head.slice(0, -1), tail: head.at(-1) + tail },
  right: ({ head, tail }) => tail !== '' && { head: head + tail[0], tail: tail.slice(1) },
};

export const isPredictable = ({ kind }) => kind in EFFECTS;

/** Whether the keys after this one may reach another program, such as a password prompt. */
export const maySubmit = ({ kind }) => kind === 'enter' || kind === 'other';

/** The line after a predictable key. It is the same object if the key does nothing. */
export function applyKey(line, key) {
  const change = EFFECTS[key.kind](line, key);
  return change ? { ...line, ...change } : line;
}

/** Splits what the terminal sends into keys. */
export function keysIn(sent) {
  if (sent.startsWith('\x1b[200~'))
    return sent.includes('\r') ? [{ kind: 'edit' }, { kind: 'other' }] : [{ kind: 'edit' }];
  return (sent.startsWith('\x1b') ? [sent] : [...sent]).map((text) => ({
    text,
    kind: KINDS.find(([, pattern]) => pattern.test(text))[0],
  }));
}
