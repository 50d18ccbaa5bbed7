import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import { useTranslation } from 'react-i18next';
import { Icon, Row, useShouldStack } from '@/src/components/kit';

export default function AcknowledgedRow({ count, unfolded, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={!useShouldStack() && NotificationOff01Icon}
      tone="muted"
      title={t('health.acknowledge.count', { count })}
      aria-expanded={unfolded}
      trailing={<Icon icon={unfolded ? ArrowUp01Icon : ArrowDown01Icon} tone="muted" size={18} />}
      onPress={onPress}
    />
  );
}
