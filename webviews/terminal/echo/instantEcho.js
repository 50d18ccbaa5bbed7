import { createOverlay } from '../overlay';
import { createPredictor } from './predictor';

const MOUSE_REPORT = /^\x1b\[[<M]/;

const boxFor = ({ cell, character, changed, isCursor }) => ({
  cell,
  length: 1,
  text: character,
  className: `${changed && character !== ' ' ? 'unconfirmed' : ''} ${isCursor ? 'cursor' : ''}`,
});

/** Draws the predictor's guess. `isTyping()` tells the user's keys from the terminal's own replies. */
export function createInstantEcho(terminal, isTyping) {
  const predictor = createPredictor(terminal);
  let timer;
  const redraw = createOverlay(terminal, 'guess', () => {
    const guess = predictor.guess();
    clearTimeout(timer);
    if (guess) timer = setTimeout(redraw, guess.forMs);
    return guess?.cells.map(boxFor) ?? [];
  });

  function onSent(text) {
    // In tmux a click can move the cursor to a pane that asks for a password.
    if (!isTyping() && !MOUSE_REPORT.test(text)) return;
    predictor.sent(text);
    redraw();
  }
  terminal.onData(onSent);
  terminal.onBinary(onSent);

  return {
    setLive(live) {
      predictor.setLive(live);
      redraw();
    },
  };
}
