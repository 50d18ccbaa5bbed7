import '@xterm/xterm/css/xterm.css';
import '../shared/page.css';
import './terminal.css';
import { listen, post } from '../shared/bridge';
import { watchGestures } from '../shared/gestures';
import { createKeyboard } from '../shared/keyboard';
import { clamp } from './geometry';
import { encodeKey } from './keyCodes';
import { click, wantsMouse } from './pointer';
import { createScrolling } from './scrolling';
import { createSelection } from './selection';
import { createTabs } from './tabs';

// The keyboard slides in over many frames, and each new size makes the program redraw.
const REFIT_AFTER_MS = 60;

const stage = document.body.appendChild(
  Object.assign(document.createElement('div'), { className: 'stage' }),
);
const activeTerminal = () => tabs.active?.terminal;
const selection = createSelection(activeTerminal);
const scrolling = createScrolling(activeTerminal);
const tabs = createTabs(stage, selection.redraw);

const keyboard = createKeyboard((press) => {
  scrolling.stop();
  tabs.active?.type(encodeKey(press, activeTerminal().modes.applicationCursorKeysMode));
});
keyboard.input.addEventListener('focus', () => tabs.active?.showFocus(true));
keyboard.input.addEventListener('blur', () => tabs.active?.showFocus(false));

function tap(point) {
  const { terminal, linksOffered } = tabs.active;
  if (scrolling.caughtFling()) return;
  if (terminal.hasSelection()) {
    terminal.clearSelection();
    return;
  }
  click(terminal, point);
  if (!wantsMouse(terminal) && tabs.active.linksOffered === linksOffered) post('keyboardRequest');
}

let sizeBeforePinch;
watchGestures(stage, {
  ...scrolling.gestures,
  ...selection.gestures,
  tap,
  pinch(scale) {
    sizeBeforePinch ??= tabs.look.fontSize;
    const fontSize = clamp(Math.round(sizeBeforePinch * scale), ...tabs.look.fontSizeRange);
    if (fontSize !== tabs.look.fontSize) tabs.setLook({ fontSize });
  },
  pinchEnd() {
    sizeBeforePinch = undefined;
    post('fontSize', { fontSize: tabs.look.fontSize });
  },
});
stage.addEventListener('click', () => post('keyboardRequest'));

let refitTimer;
new ResizeObserver(() => {
  clearTimeout(refitTimer);
  refitTimer = setTimeout(tabs.refit, REFIT_AFTER_MS);
}).observe(stage);

// xterm measures its cells once, so the font has to be there first. Where web fonts are refused,
// as in iOS Lockdown Mode, the system's monospace font takes its place.
await Promise.allSettled(
  ['400', '700'].map((weight) => document.fonts.load(`${weight} 16px "JetBrains Mono"`)),
);

listen({
  ...keyboard.handlers,
  ...selection.handlers,
  look({ look }) {
    const { cursor: accent, background, foreground, yellow: match } = look.theme;
    for (const [name, color] of Object.entries({ accent, background, foreground, match }))
      document.body.style.setProperty(`--${name}`, color);
    tabs.setLook(look);
  },
  open({ id, size, history, modes }) {
    const tab = tabs.open(id);
    if (size) tab.terminal.resize(size.cols, size.rows);
    if (history.length > 0) tab.restore(history, modes);
  },
  close({ id }) {
    scrolling.stop();
    tabs.close(id);
  },
  show({ id }) {
    scrolling.stop();
    tabs.active?.find({ text: '' });
    tabs.show(id);
    // xterm draws no cursor until it has had the focus once.
    tabs.active?.showFocus(true);
    tabs.active?.showFocus(document.activeElement === keyboard.input);
  },
  write({ id, items }) {
    tabs.get(id).write(items);
    post('taken', { id });
  },
  paste({ text }) {
    keyboard.commit();
    tabs.active?.paste(text);
  },
  type: ({ text }) => tabs.active?.type(text),
  find: (message) => tabs.active?.find(message),
  live({ id, live, paused }) {
    tabs.get(id).setLive(live, paused);
    tabs.refit();
  },
  toBottom() {
    scrolling.stop();
    activeTerminal().scrollToBottom();
  },
});
