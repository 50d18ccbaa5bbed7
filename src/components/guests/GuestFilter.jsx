import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/src/components/kit';
import { GUEST_FILTERS } from '@/src/domain/guestList';

export default memo(function GuestFilter({ filter, onChangeView }) {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('guests.list.filter')}
      options={GUEST_FILTERS.map((value) => ({ value, label: t(`guests.filters.${value}`) }))}
      value={filter}
      onChange={(value) => onChangeView({ filter: value })}
    />
  );
});
