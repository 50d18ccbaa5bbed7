import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { Row, Spinner } from '@/src/components/kit';
import { useOnline } from '@/src/hooks/server/useOnline';

export default function CheckingRow() {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Row
      icon={Search01Icon}
      tone="muted"
      title={online ? t('health.verdict.checking') : t('health.verdict.waiting')}
      trailing={online && <Spinner tone="muted" />}
    />
  );
}
