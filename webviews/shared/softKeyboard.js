// With nothing left to delete, soft keyboards stop reporting Backspace.
const FILLER = ' '.repeat(8);
const PRINTABLE_ASCII = /^[ -~]*$/;
const NAMED_KEY =
  /^(Enter|Tab|Escape|Backspace|Delete|Insert|Home|End|Page(Up|Down)|Arrow\w+|F([1-9]|1[0-2]))$/;

function createInput() {
  const input = document.createElement('input');
  // A password field is the one place where keyboards neither correct, capitalise nor learn.
  const attributes = {
    type: 'password',
    class: 'keyboard-input',
    autocomplete: 'off',
    autocorrect: 'off',
    autocapitalize: 'off',
    spellcheck: 'false',
    enterkeyhint: 'enter',
  };
  Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
  return document.body.appendChild(input);
}

/** AltGr, and Option on Apple keyboards, make characters and are no shortcut. */
function isShortcut(event) {
  if (event.key.length !== 1 || event.getModifierState('AltGraph')) return false;
  return event.ctrlKey || (event.altKey && /[\w.]/.test(event.key));
}

/**
 * Turns soft and hardware keyboards into `onKey({ key, ctrl, alt, shift })`, where `key` is one
 * character or a DOM key name. Pasted text goes to `onPaste`.
 */
export function createSoftKeyboard({ onKey, onPaste }) {
  const input = createInput();
  let reported = FILLER;

  function reset() {
    reported = FILLER;
    input.value = FILLER;
    input.setSelectionRange(FILLER.length, FILLER.length);
  }

  // Keyboards describe their edits in many ways, so only the field's value is compared.
  function reportEdit() {
    const before = [...reported];
    const after = [...input.value];
    let same = 0;
    while (same < before.length && before[same] === after[same]) same += 1;
    reported = input.value;
    // Deleting "a word" takes all the filler at once, yet is one press.
    const deleted = same < FILLER.length ? before.length - FILLER.length + 1 : before.length - same;
    for (let count = 0; count < deleted; count += 1) onKey({ key: 'Backspace' });
    after.slice(same).forEach((key) => onKey({ key }));
  }

  function commit() {
    reportEdit();
    reset();
  }

  input.addEventListener('focus', reset);
  input.addEventListener('compositionend', commit);
  input.addEventListener('input', ({ isComposing }) => {
    // Gboard composes plain words too, and those must not wait. Kana and dead keys do.
    if (!isComposing) commit();
    else if (PRINTABLE_ASCII.test(input.value)) reportEdit();
  });

  input.addEventListener('keydown', (event) => {
    if (event.keyCode === 229 || event.metaKey) return;
    const pasteShortcut = event.ctrlKey && event.shiftKey && event.key.toLowerCase() === 'v';
    if (pasteShortcut || !(NAMED_KEY.test(event.key) || isShortcut(event))) return;
    event.preventDefault();
    commit();
    onKey({ key: event.key, ctrl: event.ctrlKey, alt: event.altKey, shift: event.shiftKey });
  });

  input.addEventListener('paste', (event) => {
    event.preventDefault();
    onPaste(event.clipboardData.getData('text/plain'));
  });

  // Finished text need not pass through the field, which costs a frame and drops line breaks.
  input.addEventListener('beforeinput', (event) => {
    const { inputType, data } = event;
    if (inputType !== 'insertText' || !data || !event.cancelable || reported !== FILLER) return;
    event.preventDefault();
    if (!/[\r\n]/.test(data)) [...data].forEach((key) => onKey({ key }));
    else if (data.length === 1) onKey({ key: 'Enter' });
    else onPaste(data);
  });

  return {
    input,
    /** Ends a word being composed, so that the keyboard cannot rewrite it after another key. */
    commit: () => document.activeElement === input && commit(),
    show() {
      // Android's back button hides the keyboard and leaves the focus.
      input.blur();
      input.focus({ preventScroll: true });
    },
    hide: () => input.blur(),
  };
}
