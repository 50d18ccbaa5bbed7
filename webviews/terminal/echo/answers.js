// The server does not say which key an output answers, so that is worked out from the screen.

import { applyKey, isPredictable, maySubmit } from './keys';

const COMPLETION = /^[\w./@=+,-]* ?$/;

/**
 * The first run of `keys` that turns one line into the other, as `{ start, end }`. Taking the
 * first means that the echo of a command is never credited to a password typed after it.
 */
export function findEcho(keys, before, after) {
  for (let start = 0; start < keys.length; start += 1) {
    if (maySubmit(keys[start])) {
      // A shell that is still on the line where Enter was pressed has not had that Enter yet.
      const onItsWay = !after.inEditor && keys[start].lineId === after.id;
      if (onItsWay || after.head.length <= before.head.length) return undefined;
    }
    let line = before;
    for (let end = start; end < keys.length && isPredictable(keys[end]); end += 1) {
      line = applyKey(line, keys[end]);
      if (line.head === after.head) return { start, end: end + 1 };
    }
  }
  return undefined;
}

/** How many letters and digits the cursor passed. The stars of a masked password are neither. */
export function lettersPassed(before, after) {
  const [shorter, longer] = [before.head, after.head].sort((a, b) => a.length - b.length);
  return longer.slice(shorter.length).match(/[\p{L}\d]/gu)?.length ?? 0;
}

const USUAL_ANSWERS = {
  edit: () => true,
  // Completing a remote path can ask for a password.
  tab: (before, { head }) =>
    head.startsWith(before.head) && COMPLETION.test(head.slice(before.head.length)),
  enter: (_, { inEditor, head }) => inEditor && head.trim() === '',
};

/** Whether a key that could not be predicted left the same program reading the same way. */
export const isUsualAnswer = (key, before, after) =>
  Boolean(USUAL_ANSWERS[key.kind]?.(before, after));
