import { WebLinksAddon } from '@xterm/addon-web-links';
import { Terminal } from '@xterm/xterm';
import { post } from '../shared/bridge';
import { createInstantEcho } from './echo/instantEcho';
import { createFind } from './find/createFind';
import { limitOutput } from './limits';
import { watchLayout } from './modes';
import { createOutput } from './output';

const SCROLLBACK_LINES = 10_000;

export const optionsFrom = ({ theme, fontSize, minimumContrastRatio }) => ({
  theme,
  fontSize,
  minimumContrastRatio,
});

/** One shell's terminal. `look` holds the current theme, font size and words; `id` is set later. */
export function createTab(stage, look, onReplayEnd) {
  const element = stage.appendChild(
    Object.assign(document.createElement('div'), { className: 'tab' }),
  );
  const tab = { element, linksOffered: 0 };

  function offerLink(_, url) {
    tab.linksOffered += 1;
    post('link', { url });
  }

  // No clipboard addon is loaded, so output can neither read nor write the clipboard.
  const terminal = new Terminal({
    allowProposedApi: true,
    // Logging each bad sequence of a binary file would take seconds.
    logLevel: 'off',
    scrollback: SCROLLBACK_LINES,
    fontFamily: '"JetBrains Mono", monospace',
    ...optionsFrom(look),
    linkHandler: { activate: offerLink },
  });
  terminal.loadAddon(new WebLinksAddon(offerLink));
  limitOutput(terminal);
  terminal.open(element);
  // Its own input garbles what soft keyboards compose, so ours takes the focus.
  terminal.textarea.disabled = true;

  const output = createOutput(terminal, {
    skippedNote: () => look.skippedNote,
    onModes: (modes) => post('modes', { id: tab.id, modes }),
    onReplayEnd,
  });

  const isLaidOut = watchLayout(terminal);
  let live = true;
  let typing = false;
  terminal.onData((text) => {
    const drawingOldOutput = output.isReplay();
    if (typing || !drawingOldOutput)
      post('input', { id: tab.id, text, typed: typing, drawingOldOutput });
  });
  terminal.onBinary((bytes) => post('input', { id: tab.id, bytes }));

  const echo = createInstantEcho(terminal, () => typing);

  function asUser(send) {
    typing = true;
    send();
    typing = false;
  }

  return Object.assign(tab, {
    terminal,
    write: output.write,
    restore: output.restore,
    find: createFind(terminal),

    setLive(connected, keysPaused) {
      live = connected;
      echo.setLive(connected && !keysPaused);
    },

    // Old output is drawn at its own size. And a program that never hears of a smaller size
    // would not redraw the rows that it cut off.
    keepsSize: () => output.isReplay() || (!live && isLaidOut()),

    type(text) {
      asUser(() => terminal.input(text));
      if (text === '\x03') output.hurry();
    },

    paste: (text) => asUser(() => terminal.paste(text)),

    showFocus: (focused) =>
      terminal.textarea.dispatchEvent(new FocusEvent(focused ? 'focus' : 'blur')),

    dispose() {
      terminal.dispose();
      element.remove();
    },
  });
}
