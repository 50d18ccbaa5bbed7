import FlashIcon from '@hugeicons/core-free-icons/FlashIcon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import KeyBar from '@/src/components/console/KeyBar';
import { MenuSheet, useSheet } from '@/src/components/kit';
import { TERMINAL_KEYS } from '@/src/console/shared/keyLayouts';
import { STOCK_SNIPPETS } from '@/src/domain/snippet';
import { useSnippets } from '@/src/stores/snippets';
import Command from './Command';

export default function TerminalKeys({ keyboard, paste, onCompose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snippets } = useSnippets();
  const picker = useSheet();

  const items = [
    ...[...snippets, ...STOCK_SNIPPETS].map(({ name, command }) => ({
      label: name,
      subtitle: <Command text={command} />,
      lines: 1,
      onPress() {
        paste.offer(command);
        keyboard.setShown(true);
      },
    })),
    {
      icon: Settings01Icon,
      label: t('terminal.snippets.manage'),
      onPress: () => navigation.navigate('Snippets'),
    },
  ];

  return (
    <>
      <KeyBar
        layout={TERMINAL_KEYS}
        keyboard={keyboard}
        actions={{ paste: paste.fromClipboard, snippets: picker.show, compose: onCompose }}
      />
      <MenuSheet
        icon={FlashIcon}
        title={t('terminal.snippets.title')}
        items={items}
        {...picker.props}
      />
    </>
  );
}
