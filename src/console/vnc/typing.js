import { preparePaste } from '@/src/console/shared/paste';

const MOST_CHARACTERS = 2000;
const WITHOUT_KEY = /[^ -~\t\n]/u;

/** The refusal of a character that a US keyboard lacks. It has the code, as some are invisible. */
export function noKeyFor(character) {
  const code = character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0');
  return { refused: 'noKey', facts: { character, code } };
}

/** Like preparePaste, for a screen that takes text only as key presses. All is typed, or nothing. */
export function prepareTyping(pasted) {
  const lines = pasted.replace(/\r\n?/g, '\n');
  if (lines.length > MOST_CHARACTERS) return { refused: 'tooLongToType' };
  const prepared = preparePaste(lines);
  const [character] = WITHOUT_KEY.exec(prepared.text ?? '') ?? [];
  return character ? noKeyFor(character) : prepared;
}
