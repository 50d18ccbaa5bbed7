import { watchLink } from '@/src/console/shared/linkWatch';
import { createAttachment } from './attachment';

const UNKNOWN_PROMPT_MS = 4000;
const ATTACH_WITHIN_MS = 20_000;
const REDRAW_MS = 150;
// Even a password prompt answers Enter and Ctrl+C.
const ALWAYS_ANSWERED = ['\r', '\x03'];

/**
 * One link of a shell, from the server's OK to its end: it drains the socket, watches its health,
 * and moves into dtach when that is both wanted and safe.
 *
 * `resumable` is the shell's `{ id, wanted(), begin() }`; an id means that there is one to resume.
 */
export function runLink({ link, node, resumable, probe, output, on }) {
  let stopped = false;
  let offered = false;
  let silentSinceBanner = false;
  let timer;
  let redrawTimer;
  const later = (ms, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const watch = watchLink({
    link,
    probe,
    onStall: on.stall,
    onRecover: on.recover,
    onDoubt: on.doubt,
  });
  const attachment = createAttachment({
    node,
    link,
    hidden: Boolean(resumable.id),
    show: output,
    onOutcome(outcome) {
      clearTimeout(timer);
      on.outcome(outcome);
    },
  });

  function attach() {
    const existing = Boolean(resumable.id);
    attachment.attach(existing ? resumable.id : resumable.begin(), { existing });
    later(ATTACH_WITHIN_MS, attachment.giveUp);
    on.prompt({ attachOffered: false, canAttach: false, atLogin: false });
  }

  function handOverToUser() {
    on.handOver();
    attachment.reveal();
    review();
    silentSinceBanner = attachment.promptPending();
    if (silentSinceBanner) watch.check();
  }

  /** An offer stays up while commands run, since each coming and going would resize the screen. */
  function reportPrompt(wanted) {
    const canAttach = wanted && attachment.maybeAtPrompt();
    const atLogin = attachment.atLogin();
    offered = canAttach || (offered && wanted && !atLogin);
    on.prompt({ attachOffered: offered, canAttach, atLogin });
  }

  function review() {
    if (stopped || attachment.phase !== 'outer') return;
    const wanted = Boolean(resumable.id) || resumable.wanted();
    if (wanted && attachment.surelyAtPrompt()) attach();
    else if (!attachment.hidden) reportPrompt(wanted);
    else if (attachment.promptPending()) later(ATTACH_WITHIN_MS, handOverToUser);
    else if (attachment.untouched()) later(UNKNOWN_PROMPT_MS, handOverToUser);
    else later(0, handOverToUser);
  }

  async function drain() {
    for (let chunk; (chunk = await link.read()) !== null && !stopped;) {
      watch.heard();
      silentSinceBanner = false;
      attachment.receive(chunk);
      review();
    }
    if (!stopped) on.end();
  }
  drain();
  // While resuming no key is sent, so nothing else would notice a link that died at birth.
  if (attachment.hidden) later(ATTACH_WITHIN_MS, on.end);

  return {
    review,
    attach: () => attachment.phase === 'outer' && attachment.maybeAtPrompt() && attach(),
    check: watch.check,
    resize: link.resize,

    /** Whether losing this link now should start another by itself. */
    resumesItself: () => attachment.hidden || attachment.phase !== 'outer' || silentSinceBanner,

    write(bytes, typed) {
      link.write(bytes);
      if (!typed) return;
      attachment.touch();
      watch.typed(ALWAYS_ANSWERED.includes(bytes));
    },

    /** Programs redraw only for a size that differs, so they are given one for a moment. */
    askForRedraw(getSize) {
      link.resize({ ...getSize(), rows: getSize().rows + 1 });
      clearTimeout(redrawTimer);
      redrawTimer = setTimeout(() => link.resize(getSize()), REDRAW_MS);
    },

    stop() {
      stopped = true;
      clearTimeout(timer);
      clearTimeout(redrawTimer);
      watch.stop();
      link.close();
    },
  };
}
