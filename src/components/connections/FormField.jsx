import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/src/components/kit';

/**
 * One text field of the connection form. Pasted text is split into its fields at once, and typed
 * text when the field loses the focus.
 */
export default function FormField({ form, name, ...props }) {
  const { t } = useTranslation();
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: form.control, name });

  return (
    <Field
      ref={ref}
      label={t(`connections.fields.${name}`)}
      value={value}
      error={error?.message}
      autoComplete="off"
      onChangeText={(text) => {
        form.change({ [name]: text });
        if (text.length > value.length + 1) form.tidy([name]);
      }}
      onBlur={() => form.tidy([name])}
      {...props}
    />
  );
}
