export const PASTE_LIMIT_BYTES = 1024 * 1024;

// An escape could end a bracketed paste early, and the other controls act as keys.
const CONTROLS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;

/** Gives `{ refused }` with the reason, or `{ text, needsPreview }`. */
export function preparePaste(pasted) {
  // No character is shorter than a byte, so the worst cases are refused without encoding them.
  if (
    pasted.length > PASTE_LIMIT_BYTES ||
    new TextEncoder().encode(pasted).length > PASTE_LIMIT_BYTES
  ) {
    return { refused: 'tooLarge' };
  }
  const text = pasted.replace(CONTROLS, '');
  return text ? { text, needsPreview: /[\r\n]/.test(text) } : { refused: 'empty' };
}

const SMART_PUNCTUATION = { '‘': "'", '’': "'", '‚': "'", '“': '"', '”': '"', '„': '"', '—': '--' };

/** Takes back what an iPhone's keyboard makes of quotes and of two hyphens. */
export const undoSmartPunctuation = (text) =>
  text.replace(/[‘’‚“”„—]/g, (mark) => SMART_PUNCTUATION[mark]);
