import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import KeyBar from '@/src/components/console/KeyBar';
import { keyIcons } from '@/src/components/console/keyLooks';
import { MenuSheet, useSheet } from '@/src/components/kit';
import { STOCK_SNIPPETS } from '@/src/domain/snippet';
import { useSnippets } from '@/src/stores/snippets';
import Command from './Command';

/** The key bar with its list of snippets. Other props are the KeyBar's. */
export default function TerminalKeys({ actions, onSnippet, ...bar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snippets } = useSnippets();
  const picker = useSheet();

  const items = [
    ...[...snippets, ...STOCK_SNIPPETS].map(({ name, command }) => ({
      label: name,
      subtitle: <Command text={command} />,
      lines: 1,
      onPress: () => onSnippet(command),
    })),
    {
      icon: Settings01Icon,
      label: t('terminal.snippets.manage'),
      onPress: () => navigation.navigate('Snippets'),
    },
  ];

  return (
    <>
      <KeyBar actions={{ ...actions, snippets: picker.show }} {...bar} />
      <MenuSheet
        icon={keyIcons.snippets}
        title={t('terminal.snippets.title')}
        items={items}
        {...picker.props}
      />
    </>
  );
}
