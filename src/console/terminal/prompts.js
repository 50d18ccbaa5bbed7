const ESCAPES =
  /\x1b[\]P][^\x07\x1b]*(?:\x07|\x1b\\|$)|\x1b\[[0-?]*[ -/]*[@-~]|\x1b[()][\dA-Z]|\x1b[=>78]/g;

export const DTACH_CLEAR = '\x1b[H\x1b[J';
export const DTACH_FAREWELL = '\x1b[999H\r\n[EOF - dtach terminating]\r\n';

const withoutEscapes = (output) => output.replace(ESCAPES, '');

// fish returns to the start of the line after its prompt, and then moves right.
const lastLine = (output) =>
  withoutEscapes(output.slice(output.lastIndexOf('\n') + 1))
    .split('\r')
    .findLast(Boolean) ?? '';

const modeIsOn = (output, mode) =>
  output.lastIndexOf(`\x1b[?${mode}h`) > output.lastIndexOf(`\x1b[?${mode}l`);

export const isFullScreen = (output) => modeIsOn(output, 1049);

const QUESTION =
  /(?:passw|passphrase|code|token|otp|pin)\b.*: ?$|password.*: ?$|\by(?:es)?\/no?\b/i;

/**
 * What the end of some output is waiting for:
 *   login, password, question   an answer from the user
 *   prompt                      a command: it is a shell's usual user@host prompt
 *   likelyPrompt                a command, if nothing more follows
 *   fullScreen, unknown         something else
 *   nothing                     the last line is empty
 */
export function waitingFor(output) {
  const line = lastLine(output).slice(-200);
  if (isFullScreen(output)) return 'fullScreen';
  if (line.trim() === '') return 'nothing';
  if (/^(?!last )(?:\S+ )?login: $/i.test(line)) return 'login';
  if (line === 'Password: ') return 'password';
  if (/^\S+@[\w.-]+[: ][~/]\S*[#$%>] $/.test(line)) return 'prompt';
  if (QUESTION.test(line)) return 'question';
  if (/(?:[:?]|>>>)\s*$/.test(line)) return 'unknown';
  // The line editors of bash, zsh and fish turn on bracketed paste while they wait.
  return modeIsOn(output, 2004) || /(?:^|[^#])[#$] $|[^\d\s]\d*% $/.test(line)
    ? 'likelyPrompt'
    : 'unknown';
}

export const endsInPrompt = (output) => ['prompt', 'likelyPrompt'].includes(waitingFor(output));

export const lastWords = (output) =>
  withoutEscapes(output)
    .trim()
    .split(/[\r\n]/)
    .pop()
    .slice(0, 200);

const SSH_ERROR =
  /^(?:ssh: |ssh_exchange|kex_exchange|Host key verification failed|(?:\S+: )?Permission denied \().*/m;

/** Proxmox reaches another node's shell through SSH, whose errors arrive as output. */
export const sshErrorIn = (output) => SSH_ERROR.exec(output)?.[0].slice(0, 200);

// What qm and lxc-console write by themselves. dtach only clears the screen.
const ATTACH_BANNERS = /^(starting serial terminal|Connected to tty|Type <Ctrl\+a q>).*/gm;

/** Whether output leaves a guest's console with nothing of the guest's on it. */
export const saysNothing = (output) =>
  withoutEscapes(output).replace(ATTACH_BANNERS, '').trim() === '';
