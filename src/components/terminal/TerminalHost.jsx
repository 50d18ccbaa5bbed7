import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import ConsoleFrame from '@/src/components/console/ConsoleFrame';
import PasteSheet from '@/src/components/console/PasteSheet';
import { usePaste } from '@/src/components/console/usePaste';
import {
  copyText,
  JumpToBottom,
  OpenUrlSheet,
  reportSave,
  SheetHost,
  useSheet,
} from '@/src/components/kit';
import WebPage from '@/src/device/WebPage';
import { usePageKeyboard } from '@/src/hooks/console/usePageKeyboard';
import { useTerminalPage } from '@/src/hooks/terminal/useTerminalPage';
import { useShells } from '@/src/stores/shells';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import ComposeBar from './ComposeBar';
import FindBar from './FindBar';
import SelectionMenu from './SelectionMenu';
import ShellNotice from './ShellNotice';
import TerminalHeader from './TerminalHeader';
import TerminalKeys from './TerminalKeys';

const KEYS = { name: 'keys' };

/** The terminal, above the navigator. Hidden, it keeps only its page, which holds the scrollback. */
export default function TerminalHost() {
  const { t } = useTranslation();
  const page = useRef(null);
  const send = (type, facts) => page.current?.send({ type, ...facts });
  const shell = useShells(({ shells, activeId, visible }) =>
    visible ? shells.find(({ id }) => id === activeId) : undefined,
  );
  const [bar, setBar] = useState(KEYS);
  const [selection, setSelection] = useState(null);
  const [atBottom, setAtBottom] = useState(true);
  const keyboard = usePageKeyboard(page);
  const paste = usePaste((text) => send('paste', { text }));
  const urlSheet = useSheet();

  function backToKeys() {
    setBar(KEYS);
    if (bar !== KEYS || !KeyboardController.isVisible()) keyboard.setShown(true);
  }

  const onMessage = useTerminalPage(page, {
    ready: keyboard.release,
    modifiers: keyboard.onModifiers,
    keyboardRequest: backToKeys,
    pasteRequest: ({ text }) => paste.offer(text),
    link: ({ url }) => urlSheet.show(url),
    selection: ({ area }) => setSelection(area),
    scrolled: (message) => setAtBottom(message.atBottom),
    selected: ({ purpose, text }) =>
      purpose === 'copy' ? copyText(text) : setBar({ name: 'find', text }),
    found: (found) => setBar((now) => (now.name === 'find' ? { ...now, found } : now)),
    fontSize: ({ fontSize }) => reportSave(useTerminalOptions.save({ fontSize })),
  });

  // Nothing half done in one tab may carry over into another.
  const leaveTab = useEffectEvent(() => {
    setBar(KEYS);
    keyboard.release();
    if (!useShells.getState().visible) keyboard.setShown(false);
  });
  const shownId = shell?.id;
  useEffect(() => (shownId ? () => leaveTab() : undefined), [shownId]);

  const bars = {
    keys: (
      <TerminalKeys
        keyboard={keyboard}
        paste={paste}
        onCompose={() => setBar({ name: 'compose' })}
      />
    ),
    find: (
      <FindBar
        key={bar.text}
        initialText={bar.text}
        found={bar.found}
        onFind={(search) => send('find', search)}
        onClose={() => setBar(KEYS)}
      />
    ),
    compose: (
      <ComposeBar
        connected={shell?.status === 'connected'}
        onInsert={paste.offer}
        onEnter={() => keyboard.pressKey({ key: 'Enter' })}
        onClose={backToKeys}
      />
    ),
  };

  return (
    <View
      aria-hidden={!shell}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shell && styles.hidden]}
    >
      <SheetHost>
        <ConsoleFrame keyboard={keyboard}>
          {shell && <TerminalHeader shell={shell} onOpenBar={(name) => setBar({ name })} />}
          <View style={styles.page}>
            <WebPage
              ref={page}
              html={require('@/webviews/built/terminal.json')}
              label={t('common.terminal')}
              hidden={!shell}
              onMessage={onMessage}
            />
            {!atBottom && <JumpToBottom onPress={() => send('toBottom')} />}
            {selection && (
              <SelectionMenu area={selection} onPaste={paste.fromClipboard} send={send} />
            )}
          </View>
          {/* An offer that was hidden on one link is made again on the next. */}
          {shell && <ShellNotice key={`${shell.id} ${shell.status}`} shell={shell} />}
          {shell && bars[bar.name]}
        </ConsoleFrame>
        <PasteSheet paste={paste} />
        <OpenUrlSheet url={urlSheet.subject} {...urlSheet.props} />
      </SheetHost>
    </View>
  );
}

const styles = StyleSheet.create({
  // With display: none a phone would destroy the web view.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // A phone restacks views by detaching them, which would hit the navigator or the page.
    ...Platform.select({ web: { zIndex: -1 } }),
  },
  page: { flex: 1 },
});
