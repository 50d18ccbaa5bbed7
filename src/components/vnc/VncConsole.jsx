import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ConsoleFrame from '@/src/components/console/ConsoleFrame';
import ConsoleNotice from '@/src/components/console/ConsoleNotice';
import PasteSheet from '@/src/components/console/PasteSheet';
import { showRefusal, usePaste } from '@/src/components/console/usePaste';
import { DiscardGuard, showToast, useIsShortScreen } from '@/src/components/kit';
import { noKeyFor, prepareTyping } from '@/src/console/vnc/typing';
import WebPage from '@/src/device/WebPage';
import { usePageKeyboard } from '@/src/hooks/console/usePageKeyboard';
import { useStayAwake } from '@/src/hooks/console/useStayAwake';
import { useGuestStatusWatch } from '@/src/hooks/guests/useGuestStatusWatch';
import { useVncConsole } from '@/src/hooks/vnc/useVncConsole';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import LinkNotice from './LinkNotice';
import StageOverlay from './StageOverlay';
import VncHeader from './VncHeader';
import VncKeys from './VncKeys';

// A node's shell through VNC ends with its screen.
const endShellWords = (t) => ({
  icon: Cancel01Icon,
  title: t('console.endShell.title'),
  message: t('shells.leaving.plain'),
  confirmLabel: t('console.endShell.confirm'),
  cancelLabel: t('common.cancel'),
});

/** A remote screen with its keys. Children are notices that apply while it is connected. */
export default function VncConsole({ target, graphical = false, children }) {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const page = useRef(null);
  const send = (type, facts) => page.current?.send({ type, ...facts });
  const [view, setView] = useState(null);
  const [typing, setTyping] = useState(null);
  const keyboard = usePageKeyboard(page);

  const { status, error, reconnect, onMessage } = useVncConsole(page, target, {
    ready: keyboard.release,
    lost: () => setTyping(null),
    modifiers: keyboard.onModifiers,
    keyboardRequest: keyboard.show,
    noKey: ({ key }) => showRefusal(noKeyFor(key)),
    notConnected: () => showRefusal({ refused: 'notConnected' }),
    pasteRequest: ({ text }) => paste.offer(text),
    held: () => selectionAsync(),
    view: setView,
    typing({ done, total, stopped }) {
      setTyping(stopped || done === total ? null : { done, total });
      if (stopped) showToast(t('console.typing.stopped', { done, total }), 'warning');
    },
  });
  const connected = status === 'connected';
  const paste = usePaste({
    blocker: !connected && 'notConnected',
    prepare: prepareTyping,
    onPaste(text) {
      send('type', { text });
      keyboard.show();
    },
  });
  const lost = !connected && status !== 'connecting' && !error?.consoleBlocker;
  useGuestStatusWatch(target, Boolean(target.vmid) && lost);
  useStayAwake(useTerminalOptions(({ keepAwake }) => keepAwake) && connected);

  return (
    <ConsoleFrame keyboard={keyboard}>
      <View style={[styles.main, isShort && styles.sideBySide]}>
        <VncHeader
          name={target.name}
          status={status}
          view={view}
          upright={isShort}
          onFit={() => send('fit')}
          onReconnect={target.vmid && reconnect}
        />
        <View style={styles.page}>
          <WebPage
            ref={page}
            html={require('@/webviews/built/vnc.json')}
            label={t('console.title')}
            onMessage={onMessage}
          />
          <StageOverlay status={status} view={view} />
        </View>
      </View>
      {connected ? (
        children
      ) : (
        <LinkNotice target={target} status={status} error={error} onReconnect={reconnect} />
      )}
      {typing && (
        <ConsoleNotice
          busy
          tone="accent"
          title={t('console.typing.title')}
          message={t('console.typing.progress', typing)}
          actions={[{ label: t('console.typing.stop'), onPress: () => send('stopTyping') }]}
        />
      )}
      <VncKeys
        name={target.name}
        graphical={graphical}
        connected={connected}
        keyboard={keyboard}
        paste={paste}
      />
      <PasteSheet paste={paste} />
      {!target.vmid && (
        <DiscardGuard when={connected || status === 'stalled'} {...endShellWords(t)} />
      )}
    </ConsoleFrame>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, gap: 6, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  page: { flex: 1 },
});
