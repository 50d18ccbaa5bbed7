const LONGEST_REASON = 400;
// A cause comes shortly before its error. Earlier complaints did not stop the task.
const NEARBY_LINES = 50;

const INTERRUPTED = /received interrupt|interrupted by signal/;
const NO_ROOM = /No space left on device|Disk quota exceeded/;

// These say that something failed, but not why.
const VAGUE =
  /exit code \d+$|exited with code \d+$|Broken pipe$|^startup for container .* failed$|^migration (aborted|problems)$|^job errors$|^unexpected status$/;

const LINE_PREFIX = /^(\d{4}-\d\d-\d\d [\d:]{8} )?(\[[\w.-]+\] )?(INFO: |ERROR: )?/;

// What tools print before their reason: QEMU the option at fault, LXC a place in its source.
const TOOL_PREFIX = /^(kvm|qemu-system-\w+): (-\w+ \S+: )?|^\w+: \d+ (?=[A-Z])|^(Error|E): /;

const COMPLAINT =
  /\b(error|failed|cannot|can't|could not|unable to|denied|no such|not found|does not exist|refused|timed out|no route)(?![\w-])/i;
const NOT_A_CAUSE =
  /^TASK |\bwarn(ing)?:|Name: |Failed at \d|Backup job |starting new backup job|Error is not recoverable|due to previous errors/i;

const KNOWN_CAUSES = { noRoom: NO_ROOM, backupLimit: /^There is a max backup limit of \(?\d+\)?/ };

/** The name of a reason for which the app knows the next step. */
export const knownCauseOf = (reason) =>
  Object.keys(KNOWN_CAUSES).find((name) => KNOWN_CAUSES[name].test(reason));

export const isInterruption = (message) => INTERRUPTED.test(message);

/** Whether only its log can tell why a task failed. */
export const needsLogToExplain = ({ outcome, status }) =>
  outcome === 'failed' && VAGUE.test(status);

/** Proxmox quotes a whole command line before the reason. This keeps only the program's name. */
export function withoutCommandLine(message) {
  const start = message.indexOf("command '");
  const end = message.lastIndexOf("' failed: ");
  if (start < 0 || end < start) return message;
  const [program] = message
    .slice(start, end)
    .replace(/^command '(set -o pipefail && )?(lxc-usernsexec .*? -- )?/, '')
    .split(' ');
  return message.slice(0, start) + program.split('/').at(-1) + message.slice(end + 1);
}

function firstComplaint(lines) {
  const candidates = lines
    .filter((line) => !NOT_A_CAUSE.test(line) && !VAGUE.test(line))
    .map((line) => ({ marked: /\bERROR: /.test(line), words: line.replace(LINE_PREFIX, '') }));
  const found =
    candidates.find(({ words }) => TOOL_PREFIX.test(words)) ??
    candidates.find(({ marked, words }) => marked || COMPLAINT.test(words));
  return found?.words.replace(TOOL_PREFIX, '');
}

// A full storage causes a broken pipe, and only the program that reads the pipe logs why.
const causeIn = (lines) => NO_ROOM.exec(lines.join('\n'))?.[0] ?? firstComplaint(lines);

/** The reason behind an error `message`, from the log `lines` before it where it gives none. */
export function reasonFor(message, lines) {
  const cause = VAGUE.test(message)
    ? causeIn(lines.slice(-NEARBY_LINES))
    : KNOWN_CAUSES.backupLimit.exec(message)?.[0];
  return withoutCommandLine(cause || message)
    .trim()
    .slice(0, LONGEST_REASON);
}

/** Why a task failed, as `{ reason, interrupted }`, from the lines of its `log`. */
export function explainFailure({ status }, log) {
  const lines = log.slice(-NEARBY_LINES);
  // The server reports no status for an error that is very long, or is not the log's last line.
  const logged = lines.findLast((line) => line.startsWith('TASK ERROR: '));
  const message = logged?.replace('TASK ERROR: ', '');
  return {
    reason: message ? reasonFor(message, lines) : withoutCommandLine(status),
    interrupted: (message ? [message] : [status, ...lines]).some(isInterruption),
  };
}
