import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import { formatTime, joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';

/** The id tells apart shells that are otherwise alike, and is their name for `dtach -a`. */
export const leftRunningRow = ({ id, node, command, startedAt }) => ({
  icon: Link04Icon,
  title: t(command ? 'shells.resumeCommand' : 'shells.resumeOn', { node, command }),
  subtitle: joinFacts(t('shells.started', { time: formatTime(startedAt) }), id),
});
