import ClipboardPasteIcon from '@hugeicons/core-free-icons/ClipboardPasteIcon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Edit02Icon from '@hugeicons/core-free-icons/Edit02Icon';
import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import SourceCodeIcon from '@hugeicons/core-free-icons/SourceCodeIcon';
import { t } from '@/src/strings';

export const keyIcons = {
  paste: ClipboardPasteIcon,
  snippets: SourceCodeIcon,
  compose: Edit02Icon,
  copyOutput: Copy01Icon,
  keyboard: KeyboardIcon,
};

const SHORT_FORMS = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Backspace: '⌫',
  'Shift+Tab': '⇧Tab',
  ctrlAltDel: 'Ctrl\nAlt Del',
};

/** Symbols, shortcuts and function keys are their own labels. */
export const keyLabel = (name) => (/^[a-z]+$/i.test(name) ? t(`terminal.keys.${name}`) : name);

export const shortKeyLabel = (name) => SHORT_FORMS[name] ?? keyLabel(name).replace('Ctrl+', '^');
