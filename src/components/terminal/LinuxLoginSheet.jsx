import { zodResolver } from '@hookform/resolvers/zod';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveLinuxLogin } from '@/src/actions/terminal/linuxLogins';
import { tellShell } from '@/src/actions/terminal/shells';
import { Button, Field, reportSave, Sheet, Text } from '@/src/components/kit';
import { linuxLoginFields } from '@/src/domain/linuxLogin';

function LoginField({ control, name, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={t(`shells.linuxLogin.${name}`)}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...props}
    />
  );
}

function LoginForm({ shell: { id, connectionId, target }, onDone }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(linuxLoginFields),
    defaultValues: { username: '', password: '' },
  });

  async function saveAndLogIn(login) {
    await saveLinuxLogin(connectionId, target.node, login);
    onDone();
    tellShell(id, 'connect');
  }
  const submit = handleSubmit((login) => reportSave(saveAndLogIn(login)));

  return (
    <>
      <Text tone="muted">{t('shells.linuxLogin.message')}</Text>
      <LoginField control={control} name="username" autoComplete="username" />
      <LoginField
        control={control}
        name="password"
        secret
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <Button label={t('shells.linuxLogin.save')} busy={formState.isSubmitting} onPress={submit} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onDone} />
    </>
  );
}

export default function LinuxLoginSheet({ shell, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet icon={Key01Icon} title={t('shells.linuxLogin.title', shell.target)} {...sheet}>
      <LoginForm shell={shell} onDone={sheet.onClose} />
    </Sheet>
  );
}
