import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { useOnline } from '@/src/hooks/useOnline';
import { useRefresh } from '@/src/hooks/useRefresh';
import { nameNodes } from './nodeLooks';

/** Without an `error`, the server silently withheld what the check `needs`. */
export default function MissedCheckRow({ check, nodes = [], error, needs }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const online = useOnline();
  const row = {
    tone: 'warning',
    lines: 0,
    title: t(`cluster.attention.unchecked.${check}`, { nodes: nameNodes(nodes) }),
  };

  if (!error || error.kind === 'forbidden') {
    const why = error?.missing
      ? describeError(error).message
      : t('errors.forbidden.needs', { privilege: needs });
    return (
      <Row {...row} icon={SquareLock02Icon} subtitle={`${t('errors.forbidden.title')}. ${why}`} />
    );
  }
  return (
    <Row
      {...row}
      icon={HelpCircleIcon}
      subtitle={describeError(error).title}
      trailing={
        <Text variant="detailStrong" tone="accent">
          {t('common.retry')}
        </Text>
      }
      disabled={!online}
      onPress={refresh}
    />
  );
}
