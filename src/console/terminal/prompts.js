const ESCAPES =
  /\x1b\][^\x07\x1b]*(?:\x07|\x1b\\)|\x1b\[[\d;?]*[ -/]*[@-~]|\x1b[()][\dA-Z]|\x1b[=>]/g;

const lastLine = (output) =>
  output
    .replace(ESCAPES, '')
    .split(/[\r\n]/)
    .pop();

/** Whether output ends in the prompt that root has on a stock node. */
export const endsInRootPrompt = (output, node) =>
  lastLine(output).toLowerCase() === `root@${node.toLowerCase()}:~# `;

export const endsInLineBreak = (output) => lastLine(output) === '';

// From "pve login:" through the name being typed, until something follows the password.
const LOGIN = /(?:^|[\r\n])(?!last )(?:\S+ )?login:.*\s*(?:password:\s*)?$/i;

export const endsInLogin = (output) => LOGIN.test(output.replace(ESCAPES, ''));

/** False wherever something is plainly running or asking: the user is left to judge the rest. */
export function mayEndInPrompt(output) {
  const line = lastLine(output).trim();
  return line !== '' && !/[:?\]]$|\? |login:|passw|passphrase/i.test(line);
}

// What qm and lxc-console write of their own accord. dtach only clears the screen.
const ATTACH_BANNERS = /^(starting serial terminal|Connected to tty|Type <Ctrl\+a q>).*/gm;

/** Whether output leaves a guest's console with nothing of the guest's on it. */
export const saysNothing = (output) =>
  output.replace(ESCAPES, '').replace(ATTACH_BANNERS, '').trim() === '';
