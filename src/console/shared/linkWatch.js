// Under the 60 seconds after which a default nginx cuts a silent link.
const KEEP_ALIVE_MS = 20_000;
const UNANSWERED_MS = 3000;

/**
 * Keeps a link alive and detects a dead one. Keep-alives get no answer, and neither do keys at a
 * password prompt, so after silence `probe` checks the server over HTTP. `onSilence` is called when
 * the server answers but this link has not.
 */
export function watchLink({ link, probe, onStall, onRecover, onSilence }) {
  const keepAlive = setInterval(link.keepAlive, KEEP_ALIVE_MS);
  let timer;
  let stalled = false;
  let answerOwed = false;
  // Output, or the end of the watch, makes a probe under way obsolete.
  let round = 0;

  function cancelCheck() {
    clearTimeout(timer);
    timer = undefined;
    round += 1;
  }

  function recover() {
    if (!stalled) return;
    stalled = false;
    onRecover();
  }

  function stall() {
    cancelCheck();
    timer = setTimeout(check, UNANSWERED_MS);
    if (!stalled) onStall();
    stalled = true;
  }

  async function check() {
    const asked = round;
    const reachable = await probe();
    if (asked !== round) return;
    cancelCheck();
    const silent = answerOwed && !stalled;
    answerOwed = false;
    if (!reachable) stall();
    else if (silent) onSilence();
    else recover();
  }

  return {
    check,
    stall,
    typed(owesAnswer = false) {
      // A key that expects an answer gets the full wait, even if earlier keys started the timer.
      if (owesAnswer && !answerOwed) cancelCheck();
      answerOwed ||= owesAnswer;
      timer ??= setTimeout(check, UNANSWERED_MS);
    },
    heard() {
      answerOwed = false;
      cancelCheck();
      recover();
    },
    stop() {
      cancelCheck();
      clearInterval(keepAlive);
    },
  };
}
