import { createAttachment } from './attachment';
import { watchLink } from './linkWatch';

const UNKNOWN_PROMPT_MS = 4000;
const ATTACH_WITHIN_MS = 20_000;
const REDRAW_MS = 150;

/**
 * One link of a shell, from the server's OK to its end: it drains the socket, watches its health,
 * and moves into dtach when that is both wanted and safe.
 *
 * `resumable` is the shell's `{ id, wanted(), begin() }`; an id means that there is one to resume.
 */
export function runLink({ link, node, resumable, probe, output, on }) {
  let stopped = false;
  let timer;
  const later = (ms, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const watch = watchLink({ link, probe, onStall: on.stall, onRecover: on.recover });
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
    on.prompt({ canAttach: false, atLogin: false });
  }

  function handOverToUser() {
    on.handOver();
    attachment.reveal();
    review();
  }

  function review() {
    if (stopped || attachment.phase !== 'outer') return;
    const wanted = Boolean(resumable.id) || resumable.wanted();
    if (wanted && attachment.surelyAtPrompt()) attach();
    else if (!attachment.hidden)
      on.prompt({ canAttach: wanted && attachment.maybeAtPrompt(), atLogin: attachment.atLogin() });
    else if (attachment.untouched()) later(UNKNOWN_PROMPT_MS, handOverToUser);
    else later(0, handOverToUser);
  }

  async function drain() {
    for (let chunk; (chunk = await link.read()) !== null && !stopped;) {
      watch.heard();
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
    resumesItself: () => attachment.hidden || attachment.phase !== 'outer',

    write(bytes, typed) {
      link.write(bytes);
      if (!typed) return;
      attachment.touch();
      watch.typed();
    },

    /** Programs redraw only for a size that differs, so they are given one for a moment. */
    askForRedraw(getSize) {
      link.resize({ ...getSize(), rows: getSize().rows + 1 });
      later(REDRAW_MS, () => link.resize(getSize()));
    },

    stop() {
      stopped = true;
      clearTimeout(timer);
      watch.stop();
      link.close();
    },
  };
}
