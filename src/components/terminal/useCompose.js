import { useRef, useState } from 'react';
import { showRefusal } from '@/src/components/console/usePaste';
import {
  addedCharacter,
  editDraft,
  EMPTY_DRAFT,
  insertInDraft,
  LONGEST_DRAFT,
  selectionOf,
  withSelection,
} from '@/src/console/shared/draft';
import { useShells } from '@/src/stores/shells';

// Typed, a line break would run a command unasked, and the other controls would act as keys.
const CONTROLS = /[\0-\x08\x0a-\x1f\x7f-\x9f]/;

/**
 * The draft of each tab, and the way from it to the shell. `onType` sends text as if it were typed.
 * `inputProps` go on the field; `pressKey` and `insert` are for the key bar.
 */
export function useCompose({ shellId, blocker, keyboard, onType }) {
  const field = useRef(null);
  const [drafts, setDrafts] = useState({});
  const draft = drafts[shellId] ?? EMPTY_DRAFT;
  const modifierHeld = Object.keys(keyboard.held).length > 0;

  function update(change) {
    const open = useShells.getState().shells.map(({ id }) => id);
    setDrafts((all) => ({
      ...Object.fromEntries(open.map((id) => [id, all[id]])),
      [shellId]: change(all[shellId] ?? EMPTY_DRAFT),
    }));
  }

  function accept(next) {
    const text = next.text.replace(/\r?\n$/, '').replaceAll('\t', ' ');
    if (text.length > LONGEST_DRAFT) showRefusal({ refused: 'longDraft' });
    else if (CONTROLS.test(text)) showRefusal({ refused: 'oneLine' });
    else update((now) => ({ ...now, ...next, text }));
  }

  /** Types the draft, and then `press` if there is one. */
  function send(press) {
    if (blocker) return showRefusal({ refused: blocker });
    if (draft.text) onType(draft.text);
    update(() => EMPTY_DRAFT);
    return press && keyboard.pressKey(press);
  }

  function pressKey(press) {
    const plain = !(modifierHeld || press.ctrl || press.alt || press.shift);
    const edited = plain && editDraft(draft, press.key);
    if (edited) accept({ ...edited, moved: true });
    else if (plain && ['Tab', 'Enter'].includes(press.key)) send(press);
    else if (blocker === 'notConnected') showRefusal({ refused: blocker });
    else keyboard.pressKey(press);
  }

  return {
    text: draft.text,
    send,
    pressKey,
    insert: (text) => accept({ ...insertInDraft(draft, text), moved: true }),
    focus: () => field.current?.focus(),
    blur: () => field.current?.blur(),
    inputProps: {
      ref: field,
      value: draft.text,
      // Set at other times too, it would fight the keyboard over a word being composed.
      selection: draft.moved ? selectionOf(draft) : undefined,
      onSelectionChange: ({ nativeEvent: { selection } }) =>
        update((now) => withSelection(now, selection)),
      onChangeText(text) {
        const key = modifierHeld && addedCharacter(draft, text);
        if (key) pressKey({ key });
        else accept({ text, selected: 0, moved: false });
      },
      onSubmitEditing: () => send({ key: 'Enter' }),
    },
  };
}
