import ScreenRotationIcon from '@hugeicons/core-free-icons/ScreenRotationIcon';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/components/kit';
import { useRotation } from '@/src/hooks/console/useRotation';

/** "Rotate", as an item of a console's menu. */
export function useRotateItem() {
  const { t } = useTranslation();
  const rotate = useRotation();
  return {
    icon: ScreenRotationIcon,
    label: t('terminal.rotate'),
    onPress: async () => (await rotate()) || showToast(t('terminal.rotateByHand')),
  };
}
