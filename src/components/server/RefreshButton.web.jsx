import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/kit';
import { useOnline } from '@/src/hooks/server/useOnline';

/** A browser has no pull to refresh. */
export default function RefreshButton({ onRefresh }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={RefreshIcon}
      label={t('common.refresh')}
      disabled={!useOnline()}
      onPress={() => onRefresh()}
    />
  );
}
