import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon';
import { useTranslation } from 'react-i18next';
import { space, themedStyles } from '@/src/theme';
import IconButton from './IconButton';

export default function JumpToBottom({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ArrowDown02Icon}
      label={t('common.jumpToBottom')}
      tone="onFill"
      style={useStyles().button}
      onPress={onPress}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.sm,
    backgroundColor: colors.accent,
  },
}));
