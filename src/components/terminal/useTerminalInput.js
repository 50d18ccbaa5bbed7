import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readClipboard, usePaste } from '@/src/components/console/usePaste';
import { usePageKeyboard } from '@/src/hooks/console/usePageKeyboard';
import { useShells } from '@/src/stores/shells';
import { useCompose } from './useCompose';

/**
 * Where the keyboard, the key bar, Paste and snippets go. `mode` is one of:
 * - shell: straight to the shell
 * - compose: into Compose
 * - draft: to the shell, while Compose stays in view with its text
 * - find: into Find
 */
export function useTerminalInput(page, shell) {
  const send = (type, facts) => page.current?.send({ type, ...facts });
  const [mode, setMode] = useState('shell');
  const [pageReady, setPageReady] = useState(false);
  const shellId = shell?.id;
  const blocker = shell?.status === 'connected' ? shell.lostKeys && 'keysPaused' : 'notConnected';
  const composing = mode === 'compose';

  const keyboard = usePageKeyboard(page);
  const compose = useCompose({
    shellId,
    blocker,
    keyboard,
    onType: (text) => send('type', { text }),
  });

  function toShell() {
    setMode(['compose', 'draft'].includes(mode) && compose.text ? 'draft' : 'shell');
    keyboard.show();
  }

  const paste = usePaste({
    blocker,
    onPaste(text) {
      keyboard.release();
      send('paste', { text });
      toShell();
    },
  });

  // Compose holds one line, so more than that goes to the shell in any mode.
  const insert = (text) =>
    composing && /^.+\r?\n?$/.test(text)
      ? compose.insert(text.split(/[\r\n]/)[0])
      : paste.offer(text);

  // A held Ctrl or an open field must not carry over into another tab.
  const leaveTab = useEffectEvent(() => {
    setMode('shell');
    keyboard.release();
    if (!useShells.getState().visible) keyboard.hide();
  });
  const visited = useRef(new Set());
  const enterTab = useEffectEvent(() => {
    if (!visited.current.has(shellId) || keyboard.isInUse()) keyboard.show();
    visited.current.add(shellId);
  });
  useEffect(() => {
    if (!shellId || !pageReady) return undefined;
    enterTab();
    return () => leaveTab();
  }, [shellId, pageReady]);

  // The keyboard would leave little room for the reason.
  const failed = shell?.status === 'failed';
  const hideKeyboard = useEffectEvent(keyboard.hide);
  useEffect(() => {
    if (failed && pageReady) hideKeyboard();
  }, [failed, pageReady]);

  // The tap on "Continue typing" can take the focus.
  const paused = blocker === 'keysPaused';
  const refocus = useEffectEvent(() => !blocker && mode === 'shell' && keyboard.show());
  useEffect(() => (paused ? () => refocus() : undefined), [paused]);

  return {
    mode,
    setMode,
    blocker,
    compose,
    paste,
    insert,
    pasteClipboard: async () => insert(await readClipboard()),

    openCompose() {
      setMode('compose');
      compose.focus();
    },

    closeCompose() {
      setMode('shell');
      keyboard.show();
    },

    keyboard: {
      ...keyboard,
      pressKey: composing ? compose.pressKey : keyboard.pressKey,
      hide() {
        compose.blur();
        keyboard.hide();
      },
      show() {
        // Android's back button hides the keyboard and leaves the focus.
        compose.blur();
        if (composing) compose.focus();
        else if (shell && mode !== 'find') keyboard.show();
      },
    },

    pageHandlers: {
      ready() {
        keyboard.release();
        setPageReady(true);
      },
      modifiers: keyboard.onModifiers,
      keyboardRequest: toShell,
      pasteRequest: ({ text }) => paste.offer(text),
    },
  };
}
