import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import { formatTime } from '@/src/domain/format';
import { t } from '@/src/strings';

export const leftRunningRow = ({ startedAt }) => ({
  icon: Link04Icon,
  subtitle: t('shells.leftRunning', { time: formatTime(startedAt) }),
});
