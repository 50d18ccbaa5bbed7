import { bareValue, plainText } from './plainText';

export const CODE_LENGTH = 6;

/** The code once the box at `index` holds `text`. A whole code replaces what was there. */
export function codeAfterInput(code, text, index) {
  const digits = plainText(text).replace(/\D/g, '');
  if (digits.length < CODE_LENGTH) return (code.slice(0, index) + digits).slice(0, CODE_LENGTH);
  return code[index] ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}

/** "0a1b-2c3d-4e5f-6a7b" however it was spaced or capitalised, or null if it cannot be a key. */
export function tidyRecoveryKey(text) {
  // Proxmox numbers the keys in the list that it hands out.
  const hex = bareValue(text)
    .replace(/^\d+[:.)]/, '')
    .replace(/[\s-]/g, '')
    .toLowerCase();
  return /^[\da-f]{16}$/.test(hex) ? hex.match(/.{4}/g).join('-') : null;
}
