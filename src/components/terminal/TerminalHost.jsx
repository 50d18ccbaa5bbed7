import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import ConsoleFrame from '@/src/components/console/ConsoleFrame';
import { keyIcons } from '@/src/components/console/keyLooks';
import PasteSheet from '@/src/components/console/PasteSheet';
import {
  copyText,
  JumpToBottom,
  OpenUrlSheet,
  reportSave,
  SheetHost,
  useSheet,
} from '@/src/components/kit';
import WebPage from '@/src/device/WebPage';
import { useTerminalPage } from '@/src/hooks/terminal/useTerminalPage';
import { useResumableShells } from '@/src/stores/resumableShells';
import { useShells } from '@/src/stores/shells';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import { copyOutput, shareText } from './exportText';
import FindBar from './FindBar';
import SelectionMenu from './SelectionMenu';
import ShellIntroduction from './ShellIntroduction';
import ShellNotice from './ShellNotice';
import TerminalHeader from './TerminalHeader';
import TerminalKeys from './TerminalKeys';
import { useTerminalInput } from './useTerminalInput';

/** The terminal, above the navigator. Hidden, it keeps only its page, which holds the scrollback. */
export default function TerminalHost() {
  const { t } = useTranslation();
  const page = useRef(null);
  const send = (type, facts) => page.current?.send({ type, ...facts });
  const shell = useShells(({ shells, activeId, visible }) =>
    visible ? shells.find(({ id }) => id === activeId) : undefined,
  );
  const [search, setSearch] = useState({});
  const [selection, setSelection] = useState(null);
  const introduced = useResumableShells((saved) => saved.introduced);
  const [atBottom, setAtBottom] = useState(true);
  const input = useTerminalInput(page, shell);
  const urlSheet = useSheet();
  const readLastOutput = () => send('readLastOutput');

  function openFind(text) {
    setSearch({ text });
    input.setMode('find');
  }

  const selectionUses = { copy: copyText, share: shareText, find: openFind };
  const onMessage = useTerminalPage(page, {
    ...input.pageHandlers,
    link: ({ url }) => urlSheet.show(url),
    selection: ({ area }) => setSelection(area),
    scrolled: (message) => setAtBottom(message.atBottom),
    selected: ({ purpose, text }) => selectionUses[purpose](text),
    lastOutput: copyOutput,
    found: (found) => setSearch((now) => ({ ...now, found })),
    fontSize: ({ fontSize }) => reportSave(useTerminalOptions.save({ fontSize })),
  });

  const menuItems = [
    { icon: Search01Icon, label: t('terminal.find.label'), onPress: () => openFind() },
    {
      icon: keyIcons.compose,
      label: t('terminal.keys.compose'),
      subtitle: t('terminal.compose.purpose'),
      onPress: input.openCompose,
    },
    { icon: keyIcons.copyOutput, label: t('terminal.keys.copyOutput'), onPress: readLastOutput },
  ];

  const bars =
    input.mode === 'find' ? (
      <FindBar
        key={search.text}
        initialText={search.text}
        found={search.found}
        onFind={(wanted) => send('find', wanted)}
        onClose={() => input.setMode('shell')}
      />
    ) : (
      <TerminalKeys input={input} onCopyOutput={readLastOutput} />
    );

  return (
    <View
      aria-hidden={!shell}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shell && styles.hidden]}
    >
      <SheetHost>
        <ConsoleFrame keyboard={input.keyboard}>
          {shell && <TerminalHeader shell={shell} menuItems={menuItems} />}
          <View style={styles.page}>
            <WebPage
              ref={page}
              html={require('@/webviews/built/terminal.json')}
              label={t('common.terminal')}
              hidden={!shell}
              onMessage={onMessage}
            />
            {shell?.attached && !introduced && <ShellIntroduction />}
            {!atBottom && <JumpToBottom onPress={() => send('toBottom')} />}
            {selection && (
              <SelectionMenu area={selection} onPaste={input.pasteClipboard} send={send} />
            )}
          </View>
          {shell && <ShellNotice key={`notice ${shell.id}`} shell={shell} />}
          {shell && bars}
        </ConsoleFrame>
        <PasteSheet paste={input.paste} />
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
