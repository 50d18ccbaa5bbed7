import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import SearchRemoveIcon from '@hugeicons/core-free-icons/SearchRemoveIcon';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Skeleton } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';

/** Why the list has no rows. */
export default function NoGuests({ query, onChangeView }) {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryFallback query={query} needs="VM.Audit" skeleton={<Skeleton rows={7} />} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={ComputerIcon}
        title={t('guests.list.empty.title')}
        message={t('guests.list.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchRemoveIcon}
      title={t('guests.list.noMatch.title')}
      message={t('guests.list.noMatch.message')}
    >
      <Button
        label={t('guests.list.noMatch.showAll')}
        variant="secondary"
        onPress={() => onChangeView({ search: '', filter: 'all' })}
      />
    </EmptyState>
  );
}
