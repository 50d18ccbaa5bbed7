const shifted = (by) => (character) => String.fromCharCode(character.charCodeAt(0) - by);

const LOOK_ALIKES = [
  // Soft hyphens, direction marks and spaces of no width.
  [/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[‘’‚]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/。/g, '.'],
  // Full-width forms, then Arabic and Persian digits.
  [/[\uFF01-\uFF5E]/g, shifted(0xfee0)],
  [/[\u0660-\u0669]/g, shifted(0x630)],
  [/[\u06F0-\u06F9]/g, shifted(0x6c0)],
];

/** Undoes what keyboards, chat apps and web pages do to text that was meant to be ASCII. */
export const plainText = (text) =>
  LOOK_ALIKES.reduce((plain, rule) => plain.replace(...rule), text).trim();

/** One value, without the quotes, brackets or table borders that were copied along with it. */
export const bareValue = (text) =>
  plainText(text).replace(/^[\s"'`<(|│]+|(?<![\s"'`>)|│,;])[\s"'`>)|│,;]+$/g, '');
