import { CLEAR_ON_ATTACH, FAREWELL, resumeCommand, signal, startCommand } from './dtach';
import { endsInLineBreak, endsInLogin, endsInRootPrompt, mayEndInPrompt } from './prompts';

const TAIL_BYTES = 384;
const TAIL_BASE64 = (TAIL_BYTES / 3) * 4;
const LONGEST_GREETING = 32 * 1024;
const FULL_SCREEN = '\x1b[?1049h';
const OVERWRITE_LINE = '\r\x1b[K';

/**
 * Stands between one link and the screen while the link's own shell is swapped for one in dtach.
 * Past the greeting it reads only the end of each chunk, so a flood costs it nothing.
 *
 * `phase` is outer, attaching or attached. `onOutcome` gets attached, failed,
 * unanswered, dropped or exited.
 * With `hidden`, the outer shell stays off the screen until `reveal`.
 */
export function createAttachment({ node, link, hidden, show, onOutcome }) {
  // Only root@pam is logged in unasked, and only until a key is pressed is the prompt surely its own.
  let greeting = link.user === 'root@pam' ? '' : null;
  let tail = '';
  let held = '';
  let id;

  const showBytes = (bytes) => bytes && show(btoa(bytes));

  function receiveOuter(chunk) {
    if (greeting !== null) greeting += atob(chunk);
    if (greeting?.length > LONGEST_GREETING || greeting?.includes(FULL_SCREEN)) greeting = null;
    if (attachment.hidden) held += atob(chunk);
    else show(chunk);
  }

  function receiveAttached(chunk) {
    if (tail.includes(FAREWELL)) showBytes(atob(chunk).replace(FAREWELL, ''));
    else if (chunk) show(chunk);
    if (tail.includes(signal(id, 'ended'))) onOutcome('exited');
    else if (tail.includes(signal(id, 'failed'))) settle('outer', 'dropped');
  }

  function settle(phase, outcome) {
    Object.assign(attachment, { phase, hidden: false });
    held = '';
    onOutcome(outcome);
  }

  function receiveAttaching(chunk) {
    held += atob(chunk);
    const after = (mark, from) => held.slice(held.indexOf(mark, from) + mark.length);
    const lead = attachment.hidden ? '' : OVERWRITE_LINE;
    const began = held.indexOf(signal(id, 'attaching'));

    if (began >= 0 && held.includes(CLEAR_ON_ATTACH, began)) {
      // dtach's clearing of the screen is left out: it would take the last lines with it.
      const rest = after(CLEAR_ON_ATTACH, began);
      settle('attached', 'attached');
      receiveAttached(btoa(lead + rest));
    } else if (held.includes(signal(id, 'failed'))) {
      showBytes(lead + after(signal(id, 'failed')));
      settle('outer', 'failed');
    } else if (held.length > LONGEST_GREETING) {
      attachment.giveUp();
    }
  }

  const receivers = { outer: receiveOuter, attaching: receiveAttaching, attached: receiveAttached };

  const attachment = {
    phase: 'outer',
    hidden,

    receive(chunk) {
      tail = (tail + atob(chunk.slice(-TAIL_BASE64))).slice(-TAIL_BYTES);
      receivers[attachment.phase](chunk);
    },

    touch: () => (greeting = null),
    untouched: () => greeting !== null,
    promptPending: () => greeting !== null && endsInLineBreak(tail),
    surelyAtPrompt: () => greeting !== null && endsInRootPrompt(tail, node),
    maybeAtPrompt: () => mayEndInPrompt(tail),
    atLogin: () => link.user !== 'root@pam' && endsInLogin(tail),

    attach(resumeId, { existing }) {
      id = resumeId;
      greeting = null;
      attachment.phase = 'attaching';
      link.write(existing ? resumeCommand(id) : startCommand(id));
    },

    reveal() {
      showBytes(held);
      held = '';
      attachment.hidden = false;
    },

    /** The command never ran. Whatever answered instead belongs on the screen. */
    giveUp() {
      attachment.reveal();
      settle('outer', 'unanswered');
    },
  };
  return attachment;
}
