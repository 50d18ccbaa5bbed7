import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/kit';

/** A browser has no pull to refresh. */
export default function RefreshButton({ onRefresh }) {
  const { t } = useTranslation();
  return <IconButton icon={RefreshIcon} label={t('common.refresh')} onPress={() => onRefresh()} />;
}
