import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import { useTranslation } from 'react-i18next';
import { useShellGuard } from '@/src/components/connections/useShellGuard';
import { Row, showToast } from '@/src/components/kit';
import { loginOf } from '@/src/domain/connection';
import { joinFacts } from '@/src/domain/format';
import { signOut } from '@/src/stores/sessions';

export default function SignOutRow({ connection, hasShells }) {
  const { t } = useTranslation();
  const { id, name } = connection;
  const guard = useShellGuard(id);

  function leave() {
    signOut(id);
    showToast(t('settings.signedOut', { name }));
  }

  return (
    <>
      <Row
        icon={Logout01Icon}
        title={t('settings.signOut', { name })}
        subtitle={joinFacts(loginOf(connection), hasShells && t('settings.closesShells'))}
        trailing={false}
        lines={0}
        onPress={() => guard.askFirst(t('connections.signOut'), leave)}
      />
      {guard.sheet}
    </>
  );
}
