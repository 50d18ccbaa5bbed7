import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

const listeners = new Set();

/** Hears of any sheet being shown. On Android a web view must put away its own keyboard. */
export function useOnSheetShown(onShown) {
  const tell = useEffectEvent(onShown);
  useEffect(() => {
    const listener = () => tell();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

/**
 * The state of one sheet: `show(subject)` opens it, and `props` go on the sheet.
 * `subject` outlives the closing, so the words stay put while the sheet slides away.
 */
export function useSheet() {
  const [{ open, subject }, setState] = useState({ open: false });
  const show = useCallback((next) => {
    KeyboardController.dismiss();
    listeners.forEach((listener) => listener());
    setState({ open: true, subject: next });
  }, []);
  const onClose = useCallback(() => setState((state) => ({ ...state, open: false })), []);
  return { subject, show, props: { open, onClose } };
}
