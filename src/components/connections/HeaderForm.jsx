import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, Segments } from '@/src/components/kit';
import { headerSchema, splitHeader } from '@/src/domain/extraHeaders';

// Of each pair, the second is secret.
const FIELDS = { header: ['name', 'value'], basic: ['username', 'password'] };

/** Takes one header, or the login for basic auth. The other props are headerSchema's. */
export default function HeaderForm({ onAdd, onCancel, ...rules }) {
  const { t } = useTranslation();
  const { control, setValue, handleSubmit } = useForm({
    defaultValues: { type: 'header', name: '', value: '', username: '', password: '' },
    resolver: zodResolver(headerSchema(rules)),
  });
  const type = useWatch({ control, name: 'type' });

  function changeText({ name, value, onChange }, text) {
    const pasted = name === 'name' && text.length > value.length + 1 && splitHeader(text);
    if (pasted?.value) setValue('value', pasted.value, { shouldValidate: true });
    onChange(pasted ? pasted.name : text);
  }

  return (
    <>
      <Segments
        label={t('gateway.type')}
        options={Object.keys(FIELDS).map((value) => ({
          value,
          label: t(`gateway.types.${value}`),
        }))}
        value={type}
        onChange={(value) => setValue('type', value)}
      />
      {FIELDS[type].map((name, index) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <Field
              ref={field.ref}
              secret={index === 1}
              label={t(`gateway.fields.${name}`)}
              hint={name === 'name' && t('gateway.nameHint')}
              autoComplete="off"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={(text) => changeText(field, text)}
            />
          )}
        />
      ))}
      <Button label={t('connections.add')} onPress={() => handleSubmit(onAdd)()} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
