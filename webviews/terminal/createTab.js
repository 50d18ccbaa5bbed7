import { WebLinksAddon } from '@xterm/addon-web-links';
import { Terminal } from '@xterm/xterm';
import { post } from '../shared/bridge';
import { createBacklog } from './backlog';
import { createInstantEcho } from './echo/instantEcho';
import { createFind } from './find/createFind';
import { limitOutput } from './limits';
import { modeChanges, restoreModes, watchModes } from './modes';

const SCROLLBACK_LINES = 10_000;

export const optionsFrom = ({ theme, fontSize, minimumContrastRatio }) => ({
  theme,
  fontSize,
  minimumContrastRatio,
});

/** One shell's terminal. `look` holds the current theme, font size and words; `id` is set later. */
export function createTab(stage, look) {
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

  function noteLine(text) {
    const freshLine = terminal.buffer.active.cursorX > 0 ? '\r\n' : '';
    return `\x18\x1b[0m${freshLine}\x1b[33m── ${text} ──\x1b[0m\r\n`;
  }
  const backlog = createBacklog(terminal, () => noteLine(look.skippedNote));

  let restoring = false;
  let typing = false;
  terminal.onData(
    (text) => (typing || !restoring) && post('input', { id: tab.id, text, typed: typing }),
  );
  terminal.onBinary((bytes) => post('input', { id: tab.id, bytes }));
  let modesOn = [];
  watchModes(terminal, (modes) => {
    modesOn = modes;
    post('modes', { id: tab.id, modes });
  });
  const changes = modeChanges(terminal, () => modesOn);

  function asUser(send) {
    typing = true;
    send();
    typing = false;
  }

  function write(items) {
    for (const item of items) {
      if (item.modes) backlog.addStep(changes[item.modes]);
      if (item.note) backlog.addStep(() => noteLine(item.note));
      if (typeof item === 'string') backlog.add(atob(item));
    }
  }

  return Object.assign(tab, {
    terminal,
    write,
    find: createFind(terminal),
    echo: createInstantEcho(terminal, () => typing),

    /** Draws old output again, without answering the questions in it a second time. */
    restore(items, modes) {
      restoring = true;
      write(items);
      backlog.addStep(() => restoreModes(modes));
      backlog.addStep(() => void (restoring = false));
    },

    type(text) {
      asUser(() => terminal.input(text));
      if (text === '\x03') backlog.hurry();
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
