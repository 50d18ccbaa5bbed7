import { useCallback, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

/**
 * The state of one sheet: `show(subject)` opens it, and `props` go on the sheet.
 * `subject` outlives the closing, so the words stay put while the sheet slides away.
 */
export function useSheet() {
  const [{ open, subject }, setState] = useState({ open: false });
  const show = useCallback((next) => {
    KeyboardController.dismiss();
    setState({ open: true, subject: next });
  }, []);
  const onClose = useCallback(() => setState((state) => ({ ...state, open: false })), []);
  return { subject, show, props: { open, onClose } };
}
