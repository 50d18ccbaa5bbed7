import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { keyIcons } from '@/src/components/console/keyLooks';
import { Button, EmptyState, Row, RowGroup, Section } from '@/src/components/kit';
import { STOCK_SNIPPETS } from '@/src/domain/snippet';
import { useSnippets } from '@/src/stores/snippets';
import Command from './Command';

export default function SnippetManager() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snippets } = useSnippets();
  const edit = (snippet) => navigation.navigate('SnippetForm', { snippet });
  const addButton = (
    <Button
      icon={PlusSignIcon}
      label={t('terminal.snippets.add')}
      onPress={() => edit({ name: '', command: '' })}
    />
  );

  return (
    <>
      {snippets.length === 0 ? (
        <EmptyState
          icon={keyIcons.snippets}
          title={t('terminal.snippets.emptyTitle')}
          message={t('terminal.snippets.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <Section title={t('terminal.snippets.yours')}>
          <RowGroup>
            {snippets.map((snippet) => (
              <Row
                key={snippet.id}
                icon={keyIcons.snippets}
                title={snippet.name}
                subtitle={<Command text={snippet.command} />}
                onPress={() => edit(snippet)}
              />
            ))}
          </RowGroup>
          {addButton}
        </Section>
      )}
      <Section title={t('terminal.snippets.builtIn')}>
        <RowGroup>
          {STOCK_SNIPPETS.map(({ id, name, command }) => (
            <Row key={id} title={name} subtitle={<Command text={command} />} lines={0} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
