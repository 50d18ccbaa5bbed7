// Under the 60 seconds after which a default nginx cuts a silent link.
const KEEP_ALIVE_MS = 20_000;
const UNANSWERED_MS = 3000;

/**
 * Keeps a link alive and notices when it is not. Keep-alives get no answer, and neither do keys at
 * a password prompt, so silence only raises the question: `probe` settles it over HTTP.
 * `onSilence` is told when the server answers while this link still owes an answer.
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
      // Such a key gets the whole wait, however long the silent ones before it took.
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
