// A resumable shell runs inside dtach. These commands report how they fare in escape sequences
// that no terminal draws, and that their own echo cannot imitate.

const FOLDER = '"$HOME/.quorate"';
// No detach key and no suspend key: every key belongs to the shell inside.
const FLAGS = '-E -z -r winch';

export const CLEAR_ON_ATTACH = '\x1b[H\x1b[J';
export const FAREWELL = '\x1b[999H\r\n[EOF - dtach terminating]\r\n';
export const RESUME_ID = /^[\da-f]{8}$/;

export const signal = (id, word) => `\x1b]7770;${id};${word}\x07`;

function commandLine(id, script) {
  if (!RESUME_ID.test(id)) throw new Error('Not the id of a resumable shell');
  const say = `say() { printf "\\033]7770;${id};$1\\007"; }`;
  // Ctrl+E and Ctrl+U first clear whatever is half typed, and the line stays out of the history.
  return `\x05\x15history -d -1 >/dev/null 2>&1; exec sh -c '${say}; say attaching; ${script}'\r`;
}

/** Where dtach cannot start, a plain shell takes over. */
export const startCommand = (id) =>
  commandLine(
    id,
    `mkdir -p ${FOLDER} && chmod 700 ${FOLDER} && dtach -c ${FOLDER}/${id} ${FLAGS} "$SHELL" && say ended || { say failed; exec "$SHELL"; }`,
  );

/** Only attaches, so a shell that has exited is never started again. */
export const resumeCommand = (id) =>
  commandLine(id, `dtach -a ${FOLDER}/${id} ${FLAGS} && say ended || say failed`);
