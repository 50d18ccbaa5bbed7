import { zodResolver } from '@hookform/resolvers/zod';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useEffect, useEffectEvent, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  DiscardGuard,
  Field,
  reportSave,
  useSheet,
} from '@/src/components/kit';
import { snippetFields } from '@/src/domain/snippet';
import { deleteSnippet, saveSnippet } from '@/src/stores/snippets';

export default function SnippetForm({ snippet, onDone }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(snippetFields),
    defaultValues: snippet,
  });
  const deletion = useSheet();
  const [done, setDone] = useState(false);
  const finish = (saving) => reportSave(saving.then(() => setDone(true)));

  // Leave one render later, when the discard guard is off.
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (done) leave();
  }, [done]);

  const field = (name, props) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) => (
        <Field
          label={t(`terminal.snippets.${name}`)}
          value={value}
          error={fieldState.error?.message}
          onChangeText={onChange}
          {...props}
        />
      )}
    />
  );

  return (
    <Card>
      {field('name', { autoCapitalize: 'sentences' })}
      {field('command', {
        mono: true,
        multiline: true,
        keyboardType: 'ascii-capable',
        hint: t('terminal.snippets.hint'),
      })}
      <ButtonRow>
        {snippet.id && (
          <Button
            label={t('terminal.snippets.delete')}
            variant="secondary"
            onPress={() => deletion.show()}
          />
        )}
        <Button
          label={t('terminal.snippets.save')}
          busy={formState.isSubmitting || done}
          onPress={handleSubmit((values) => finish(saveSnippet({ ...snippet, ...values })))}
        />
      </ButtonRow>
      <ConfirmSheet
        icon={Delete02Icon}
        title={t('terminal.snippets.deleteTitle', { name: snippet.name })}
        confirmLabel={t('terminal.snippets.delete')}
        onConfirm={() => finish(deleteSnippet(snippet.id))}
        {...deletion.props}
      />
      <DiscardGuard when={formState.isDirty && !done} />
    </Card>
  );
}
