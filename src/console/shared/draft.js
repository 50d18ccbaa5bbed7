export const LONGEST_DRAFT = 4000;

/**
 * Compose's text and its selection. The selection is counted back from the end of the text, so it
 * stays true while the user types, whenever the field gets round to reporting it.
 */
export const EMPTY_DRAFT = { text: '', selected: 0, after: 0 };

export function selectionOf({ text, selected, after }) {
  const end = Math.max(0, text.length - after);
  return { start: Math.max(0, end - selected), end };
}

export const withSelection = ({ text }, { start, end }) => ({
  text,
  selected: end - start,
  after: Math.max(0, text.length - end),
});

const around = (head, tail) => ({ text: head + tail, selected: 0, after: tail.length });

export function insertInDraft(draft, inserted) {
  const { start, end } = selectionOf(draft);
  return around(draft.text.slice(0, start) + inserted, draft.text.slice(end));
}

// An emoji is two code units.
const firstOf = (text) => [...text][0] ?? '';
const lastOf = (text) => [...text].at(-1) ?? '';

const EDITS = {
  Home: (head, tail) => around('', head + tail),
  End: (head, tail) => around(head + tail, ''),
  ArrowLeft: (head, tail) =>
    around(head.slice(0, head.length - lastOf(head).length), lastOf(head) + tail),
  ArrowRight: (head, tail) => around(head + firstOf(tail), tail.slice(firstOf(tail).length)),
  Backspace: (head, tail) => around(head.slice(0, head.length - lastOf(head).length), tail),
  Delete: (head, tail) => around(head, tail.slice(firstOf(tail).length)),
};

/** The draft after a key of the key bar, or undefined if that key is meant for the shell. */
export function editDraft(draft, key) {
  if (key.length === 1) return insertInDraft(draft, key);
  if (!draft.text) return undefined;
  if (draft.selected > 0 && ['Backspace', 'Delete'].includes(key)) return insertInDraft(draft, '');
  const { end } = selectionOf(draft);
  return EDITS[key]?.(draft.text.slice(0, end), draft.text.slice(end));
}

/** The one character that turns the draft into `text`, if that is all that was typed. */
export const addedCharacter = (draft, text) =>
  text.length === draft.text.length + 1 ? text[selectionOf(draft).end] : undefined;
