/** Sorts web-2 before web-10 without localeCompare, which is slow on phones. */
export const naturalKey = (name) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));
