import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { tapModifier } from '@/src/console/shared/keyLayouts';
import { selectLocked, useAppLock } from '@/src/stores/appLock';

/** The app's half of webviews/shared/keyboard.js. `page` is a WebPage's ref. */
export function usePageKeyboard(page) {
  const { t } = useTranslation();
  const [held, setHeld] = useState({});
  // Unlike isVisible(), this is also true of a hardware keyboard, and hiding always clears it.
  const inUse = useRef(false);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', () => (inUse.current = true)),
      KeyboardEvents.addListener('keyboardDidHide', () => (inUse.current = false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  function setShown(show) {
    // A page that has the focus gets the keys, even behind the lock screen.
    if (show && selectLocked(useAppLock.getState())) return;
    inUse.current = show;
    if (show) page.current?.focus();
    page.current?.send({ type: 'keyboard', show, label: t('terminal.input') });
  }

  function hold(next) {
    setHeld(next);
    page.current?.send({ type: 'modifiers', held: next });
  }

  return {
    held,
    isInUse: () => inUse.current,
    isShown: () => inUse.current && KeyboardController.isVisible(),
    show: () => setShown(true),
    hide: () => setShown(false),
    release: () => hold({}),
    onModifiers: (message) => setHeld(message.held),
    pressKey: (press) => page.current?.send({ type: 'key', ...press }),
    pressModifier: (name) => hold(tapModifier(held, name)),
  };
}
