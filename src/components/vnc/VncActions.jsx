import ArrowShrinkIcon from '@hugeicons/core-free-icons/ArrowShrinkIcon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, useSheet } from '@/src/components/kit';
import GestureGuide from './GestureGuide';

export default function VncActions({ name, menuItems, onFit }) {
  const { t } = useTranslation();
  const menu = useSheet();
  const guide = useSheet();

  return (
    <>
      {onFit && (
        <IconButton icon={ArrowShrinkIcon} tone="accent" label={t('console.fit')} onPress={onFit} />
      )}
      <IconButton
        icon={HelpCircleIcon}
        label={t('console.guide.title')}
        onPress={() => guide.show()}
      />
      <IconButton icon={MoreHorizontalIcon} label={t('common.more')} onPress={() => menu.show()} />
      <MenuSheet title={name} items={menuItems} {...menu.props} />
      <GestureGuide {...guide.props} />
    </>
  );
}
