import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import KeyBar from '@/src/components/console/KeyBar';
import { keyIcons } from '@/src/components/console/keyLooks';
import { MenuSheet, useSheet } from '@/src/components/kit';
import { STOCK_SNIPPETS } from '@/src/domain/snippet';
import { useSnippets } from '@/src/stores/snippets';
import Command from './Command';
import ComposeBar from './ComposeBar';
import { useIsShortAndWide } from './useIsShortAndWide';

/** The key bar, with Compose and the list of snippets. `input` is useTerminalInput's. */
export default function TerminalKeys({ input, onCopyOutput }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snippets } = useSnippets();
  const picker = useSheet();
  const showsCompose = input.mode !== 'shell';
  // In landscape, two bars and the keyboard would leave no room for the terminal.
  const sideBySide = useIsShortAndWide() && showsCompose;

  const items = [
    ...[...snippets, ...STOCK_SNIPPETS].map(({ name, command }) => ({
      label: name,
      subtitle: <Command text={command} />,
      lines: 1,
      onPress: () => input.insert(command),
    })),
    {
      icon: Settings01Icon,
      label: t('terminal.snippets.manage'),
      onPress: () => navigation.navigate('Snippets'),
    },
  ];

  return (
    <View style={sideBySide ? styles.sideBySide : styles.stacked}>
      {showsCompose && (
        <View style={sideBySide && styles.fill}>
          <ComposeBar input={input} />
        </View>
      )}
      <KeyBar
        keyboard={input.keyboard}
        compact={sideBySide}
        disabled={Boolean(input.blocker) && input.mode !== 'compose'}
        exceptKey={input.blocker === 'keysPaused' && 'Ctrl+C'}
        actions={{
          paste: input.pasteClipboard,
          snippets: picker.show,
          compose: input.openCompose,
          copyOutput: onCopyOutput,
        }}
      />
      <MenuSheet
        icon={keyIcons.snippets}
        title={t('terminal.snippets.title')}
        items={items}
        {...picker.props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 6 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
