import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/kit';
import { space, themedStyles } from '@/src/theme';

export default function JumpToBottom({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ArrowDown02Icon}
      label={t('terminal.jumpToBottom')}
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
