import Sorting05Icon from '@hugeicons/core-free-icons/Sorting05Icon';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, useSheet } from '@/src/components/kit';
import { GUEST_SORTS } from '@/src/domain/guestList';

export default memo(function GuestSortButton({ sort, onChangeView }) {
  const { t } = useTranslation();
  const menu = useSheet();
  return (
    <>
      <IconButton icon={Sorting05Icon} label={t('guests.list.sort')} onPress={() => menu.show()} />
      <MenuSheet
        {...menu.props}
        title={t('guests.list.sortBy')}
        items={GUEST_SORTS.map((value) => ({
          label: t(`guests.sorts.${value}.label`),
          subtitle: t(`guests.sorts.${value}.hint`),
          chosen: value === sort,
          onPress: () => onChangeView({ sort: value }),
        }))}
      />
    </>
  );
});
