import { pause } from '@/src/domain/pause';
import { utf8Bytes } from '@/src/domain/utf8Bytes';
import { sshErrorIn, waitingFor } from './prompts';

const QUIET_MS = 400;
const GIVE_UP_MS = 15_000;
const MOST_BYTES = 256 * 1024;
const DECIDED = ['login', 'password', 'prompt', 'question', 'fullScreen'];
const RESULT = /<output>\r?\n([^]*)<\/output>/;

/** `obstacle` is needsLogin, loginRefused, noPrompt, ssh (with its `detail`) or noAnswer. */
export const unseenFailure = (obstacle, detail) =>
  Object.assign(new Error(obstacle), { obstacle, detail });

/** Gives a function that reads on until `judge(output, isQuiet)` gives something, and resolves with that. */
function createWaiter(link) {
  let reading;
  return async (judge) => {
    const giveUpAt = Date.now() + GIVE_UP_MS;
    let output = '';
    while (Date.now() < giveUpAt && output.length < MOST_BYTES) {
      reading ??= link.read();
      const chunk = await Promise.race([reading, pause(QUIET_MS)]);
      if (chunk === null) break;
      if (chunk) [output, reading] = [output + atob(chunk), undefined];
      const result = judge(output, !chunk);
      if (result) return result;
    }
    if (sshErrorIn(output)) throw unseenFailure('ssh', sshErrorIn(output));
    throw unseenFailure(waitingFor(output) === 'unknown' ? 'noPrompt' : 'noAnswer');
  };
}

function nextInput(output, isQuiet) {
  const wanted = waitingFor(output);
  return DECIDED.includes(wanted) ? wanted : isQuiet && wanted === 'likelyPrompt' && 'prompt';
}

/**
 * Runs an sh `script`, which has no single quote, on a new link that no tab shows. Resolves with its
 * output. `login` is the Linux `{ username, password }` for a node that asks for one.
 */
export async function runUnseen(link, script, login) {
  const waitFor = createWaiter(link);
  const enter = (line) => link.write(utf8Bytes(`${line}\r`));
  try {
    let wanted = await waitFor(nextInput);
    if (wanted === 'login') {
      if (!login) throw unseenFailure('needsLogin');
      enter(login.username);
      if ((await waitFor(nextInput)) !== 'password') throw unseenFailure('noPrompt');
      enter(login.password);
      wanted = await waitFor(nextInput);
      if (wanted === 'login') throw unseenFailure('loginRefused');
    }
    if (wanted !== 'prompt') throw unseenFailure('noPrompt');

    // The start keeps the line out of the history of fish, bash and zsh. cat keeps the link open,
    // since SSH can lose the last output of a program that exits.
    const marked = `printf "<%s>\\n" output; ${script}; printf "</%s>\\n" output; cat`;
    enter(` test -n "$BASH$ZSH_VERSION" && unset HISTFILE; exec sh -c '${marked}'`);
    return (await waitFor((output) => RESULT.exec(output)))[1];
  } finally {
    link.close();
  }
}
