import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ConsoleFrame from '@/src/components/console/ConsoleFrame';
import ConsoleNotice from '@/src/components/console/ConsoleNotice';
import PasteSheet from '@/src/components/console/PasteSheet';
import { usePaste } from '@/src/components/console/usePaste';
import { DiscardGuard, showToast, useOnSheetShown } from '@/src/components/kit';
import WebPage from '@/src/device/WebPage';
import { useCramped } from '@/src/hooks/useCramped';
import { useGuestStatusWatch } from '@/src/hooks/useGuestStatusWatch';
import { usePageKeyboard } from '@/src/hooks/usePageKeyboard';
import { useStayAwake } from '@/src/hooks/useStayAwake';
import { useVncSession } from '@/src/hooks/useVncSession';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import { prepareTyping } from '@/src/terminal/typing';
import LinkNotice from './LinkNotice';
import StageOverlay from './StageOverlay';
import VncHeader from './VncHeader';
import VncKeys from './VncKeys';

// A node's shell through VNC ends with its screen.
const endShellWords = (t) => ({
  icon: Cancel01Icon,
  title: t('console.endShell.title'),
  message: t('terminal.leaving.plain'),
  confirmLabel: t('console.endShell.confirm'),
  cancelLabel: t('common.cancel'),
});

/** A remote screen with its keys. Children are notices that apply while it is connected. */
export default function VncConsole({ target, graphical = false, children }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const page = useRef(null);
  const send = (type, facts) => page.current?.send({ type, ...facts });
  const [view, setView] = useState(null);
  const [typing, setTyping] = useState(null);
  const keyboard = usePageKeyboard(page);
  useOnSheetShown(() => keyboard.setShown(false));
  const paste = usePaste((text) => send('type', { text }), prepareTyping);

  const { status, error, reconnect, onMessage } = useVncSession(page, target, {
    ready: keyboard.release,
    lost: () => setTyping(null),
    modifiers: keyboard.onModifiers,
    keyboardRequest: () => keyboard.setShown(true),
    pasteRequest: ({ text }) => paste.offer(text),
    held: () => selectionAsync(),
    view: setView,
    typing({ done, total, stopped }) {
      setTyping(stopped || done === total ? null : { done, total });
      if (stopped) showToast(t('console.typing.stopped', { done, total }), 'warning');
    },
  });
  const connected = status === 'connected';
  const lost = !connected && status !== 'connecting' && !error?.refusal;
  useGuestStatusWatch(target, Boolean(target.vmid) && lost);
  useStayAwake(useTerminalOptions(({ keepAwake }) => keepAwake) && connected);

  return (
    <ConsoleFrame>
      <View style={[styles.main, cramped && styles.sideBySide]}>
        <VncHeader
          name={target.name}
          status={status}
          view={view}
          upright={cramped}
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
      <VncKeys name={target.name} graphical={graphical} keyboard={keyboard} paste={paste} />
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
