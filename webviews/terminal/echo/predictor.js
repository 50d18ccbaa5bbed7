import { findEcho, isUsualAnswer, lettersPassed } from './answers';
import { keepsEchoOn } from './commands';
import { promptName, watchInputLine } from './inputLine';
import { applyKey, isPredictable, keysIn, maySubmit } from './keys';
import { layOut } from './layout';

const SLOW_FROM_MS = 60;
const ROUND_TRIPS_KEPT = 5;
// Allows for network jitter.
const OVERDUE_AFTER_ROUND_TRIPS = 1.3;
const MOST_PENDING_KEYS = 200;
// When an echo could be chance, such as a command from the history that begins like the password.
const LETTERS_TO_RULE_OUT_CHANCE = 4;

/**
 * Guesses what the server will echo. It only reads `terminal`, and needs no browser.
 *
 * Whether a key may be shown is decided once, when it is pressed: the line must be known to echo,
 * and no key whose effect is unknown may still be unanswered. So no later output can reveal a key.
 */
export function createPredictor(terminal, now = () => performance.now()) {
  /** For each prompt that has echoed, by name, a line on which it did. */
  const knownPrompts = new Map();
  /** Keys that no output has answered yet, oldest first. */
  let pending = [];
  let roundTrips = [];
  let line;
  /** Letters echoed on this line since the last reason for doubt. */
  let lettersEchoed = 0;
  /** Whether an echo may have been credited to the wrong keys, and a pending Enter forgotten. */
  let mayBeAhead = false;
  let live = true;

  const roundTrip = () => [...roundTrips].sort((a, b) => a - b)[roundTrips.length >> 1] ?? 0;
  const dueAt = (key) => key.pressedAt + roundTrip() * OVERDUE_AFTER_ROUND_TRIPS;
  const earlierEcho = () => knownPrompts.get(promptName(line.prompt));

  function doubt() {
    lettersEchoed = 0;
    pending.forEach((key) => (key.shown = false));
  }

  function dropOverdueGuess() {
    const oldest = pending.find((key) => key.shown);
    if (oldest && now() >= dueAt(oldest)) doubt();
  }

  function lineEchoes() {
    if (!line || lettersEchoed === 0 || mayBeAhead) return false;
    if (line.bracketedPaste) return true;
    // An older shell, or any program that prints such a prompt. Only the shell prints it again.
    const earlier = earlierEcho();
    return !earlier.bracketedPaste && earlier.id !== line.id;
  }

  function enterLine() {
    doubt();
    if (!line?.bracketedPaste || mayBeAhead) return;
    const atKnownPrompt = line.head === line.prompt && earlierEcho()?.bracketedPaste;
    if (line.inEditor || atKnownPrompt) lettersEchoed = 1;
  }

  /** An echo proves less if keys before it had none, above all an Enter. */
  function weighSkipped(keys) {
    if (keys.some(maySubmit)) {
      const unknownText = keys.some((key) => !isPredictable(key) && !maySubmit(key));
      const fromFirstKey = line.inEditor || maySubmit(keys.at(-1));
      mayBeAhead ||= unknownText || !fromFirstKey;
      doubt();
    } else if (mayBeAhead && keys.length > 0) {
      doubt();
    }
  }

  function confirm({ start, end }, before) {
    roundTrips = [...roundTrips, now() - pending[end - 1].pressedAt].slice(-ROUND_TRIPS_KEPT);
    weighSkipped(pending.slice(0, start));
    pending = pending.slice(end);
    lettersEchoed += lettersPassed(before, line);
    if (lettersEchoed >= LETTERS_TO_RULE_OUT_CHANCE && !pending.some(maySubmit)) mayBeAhead = false;
    if (lettersEchoed > 0 && !line.inEditor && (line.bracketedPaste || !earlierEcho()))
      knownPrompts.set(promptName(line.prompt), line);
  }

  function followLine(before) {
    const moved = line.head !== before.head || (line.inEditor && line.cell !== before.cell);
    if (!moved) return;
    const echo = findEcho(pending, before, line);
    const [oldest, ...later] = pending;
    if (echo) confirm(echo, before);
    else if (oldest && !later.some(maySubmit) && isUsualAnswer(oldest, before, line))
      pending = later;
    else doubt();
  }

  watchInputLine(terminal, {
    isKnownPrompt: (prompt) => knownPrompts.has(promptName(prompt)),

    onLine(next) {
      const before = line;
      line = next;
      if (line && line.id === before?.id) followLine(before);
      else enterLine();
    },

    /** Answers the Enter of an everyday command. Any other stays pending until a later key echoes. */
    onCommand(command, lastSeen) {
      const submitted = pending.findIndex(maySubmit);
      if (submitted < 0) return;
      const predictable = pending.findIndex((key) => !isPredictable(key));
      const { head } = pending.slice(0, predictable).reduce(applyKey, lastSeen);
      if (!command.startsWith(head)) return;
      pending = pending.slice(
        submitted + (keepsEchoOn(command.slice(lastSeen.prompt.length)) ? 1 : 0),
      );
    },
  });

  function press(key) {
    const shown =
      live && lineEchoes() && [...pending, key].every(isPredictable) && roundTrip() >= SLOW_FROM_MS;
    if (shown) {
      // Keys that another program took, such as the q that ended less.
      pending = pending.filter((earlier) => earlier.shown || now() < dueAt(earlier));
      const expected = pending.reduce(applyKey, line);
      const atEdge = applyKey(expected, key) === expected;
      // There a shell does nothing, and an editor may go to another line.
      if (atEdge && line.inEditor) press({ kind: 'edit' });
      if (atEdge) return;
    }
    pending.push({ ...key, shown, pressedAt: now(), lineId: line?.id });
    if (pending.length > MOST_PENDING_KEYS)
      pending = [{ kind: 'edit' }, { kind: 'other', lineId: line?.id }];
  }

  return {
    /** Call with all that the user sends: keys, pasted text and mouse reports. */
    sent(text) {
      dropOverdueGuess();
      keysIn(text).forEach(press);
    },

    /** Whether keys are being sent to the server. */
    setLive(value) {
      if (value !== live) doubt();
      live = value;
    },

    /** The cells to draw over the screen and for how long, or nothing. */
    guess() {
      dropOverdueGuess();
      const oldest = pending.find((key) => key.shown);
      if (!oldest) return undefined;
      const guessed = pending
        .slice(0, pending.findLastIndex((key) => key.shown) + 1)
        // A key that may not be shown still takes up its cell.
        .reduce((soFar, key) => applyKey(soFar, key.shown ? key : { ...key, text: ' ' }), line);
      return { cells: layOut(line, guessed, terminal.cols), forMs: dueAt(oldest) - now() };
    },
  };
}
