import ArrowLeft02Icon from '@hugeicons/core-free-icons/ArrowLeft02Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FloatingBar, IconButton, useIsShortScreen } from '@/src/components/kit';
import { useStayAwake } from '@/src/hooks/console/useStayAwake';
import { isLive } from '@/src/stores/shells';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import NewShellButton from './NewShellButton';
import ShellMenuButton from './ShellMenuButton';
import ShellStatusLine from './ShellStatusLine';
import ShellTabs from './ShellTabs';
import { useIsShortAndWide } from './useIsShortAndWide';

export default function TerminalHeader({ shell, menuItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const statusInBar = useIsShortAndWide();
  // In landscape with the keyboard up, a phone has only a few lines to spare.
  const tucked = useKeyboardState(({ isVisible }) => isVisible) && isShort;
  useStayAwake(useTerminalOptions(({ keepAwake }) => keepAwake) && isLive(shell));

  return (
    <>
      <FloatingBar style={[styles.bar, tucked && styles.tucked]}>
        <IconButton
          icon={ArrowLeft02Icon}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <ShellTabs activeId={shell.id} />
        {statusInBar && <ShellStatusLine shell={shell} />}
        <NewShellButton shell={shell} />
        <ShellMenuButton shell={shell} menuItems={menuItems} />
      </FloatingBar>
      {(!statusInBar || tucked) && <ShellStatusLine shell={shell} />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: 8 }, tucked: { display: 'none' } });
