import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { tapModifier } from '@/src/console/shared/keyLayouts';

/** The app's half of webviews/shared/keyboard.js. `page` is a WebPage's ref. */
export function usePageKeyboard(page) {
  const { t } = useTranslation();
  const [held, setHeld] = useState({});

  function setShown(show) {
    if (show) page.current?.focus();
    page.current?.send({ type: 'keyboard', show, label: t('terminal.input') });
  }

  function hold(next) {
    setHeld(next);
    page.current?.send({ type: 'modifiers', held: next });
  }

  return {
    held,
    setShown,
    release: () => hold({}),
    onModifiers: (message) => setHeld(message.held),
    toggle: () => setShown(!KeyboardController.isVisible()),
    pressKey: (press) => page.current?.send({ type: 'key', ...press }),
    pressModifier: (name) => hold(tapModifier(held, name)),
  };
}
