import { memo } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/src/components/kit';
import { formatBytes, formatPercent } from '@/src/domain/format';
import { useGuestProgress } from '@/src/hooks/useGuestProgress';
import { t } from '@/src/strings';
import { radius, space, themedStyles } from '@/src/theme';
import { describeEnding } from './describeEnding';
import { typeLooks } from './guestLooks';
import { describeStatus, guestLabel, isLocked } from './guestWords';

/** The one thing besides its status that a row has room to say. */
function remarkOn(guest, progress, showNode) {
  if (progress?.phase) return null;
  if (guest.haState === 'error') return { title: t('guests.haStates.error'), tone: 'danger' };
  if (progress) return describeEnding({ action: progress.action, ending: progress.ending });
  if (!isLocked(guest)) return showNode ? { title: guest.node, tone: 'muted' } : null;
  const reason = ['backup', 'migrate'].includes(guest.lock) ? guest.lock : 'other';
  return { title: t(`guests.list.locked.${reason}`), tone: 'accent' };
}

function GuestRow({ guest, showNode, selected, onOpen }) {
  const styles = useStyles();
  const progress = useGuestProgress(guest.vmid);
  const status = describeStatus(guest, progress);
  const remark = remarkOn(guest, progress, showNode);
  const cpu = formatPercent(guest.cpu);
  const ram = guest.mem !== null && formatBytes(guest.mem);
  const usage = ram && t('guests.list.usage', { cpu, ram });
  const spoken = [guest.name, guestLabel(guest), status.label, remark?.title, usage];

  return (
    <Row
      {...typeLooks[guest.type]}
      title={guest.name}
      subtitle={
        <>
          {`${guest.vmid} · `}
          <Text variant="detail" tone={status.tone}>
            {status.label}
          </Text>
          {remark && ' · '}
          {remark && (
            <Text variant="detail" tone={remark.tone}>
              {remark.title}
            </Text>
          )}
        </>
      }
      trailing={
        <View style={styles.figures}>
          <Text live variant="label">
            {cpu}
          </Text>
          {ram && (
            <Text live variant="detail" tone="muted">
              {ram}
            </Text>
          )}
        </View>
      }
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={selected}
      style={selected && styles.selected}
      onPress={() => onOpen(guest.vmid)}
    />
  );
}

// Uptime and traffic change with every poll, but a row shows neither.
const whatShows = ({ guest, showNode, selected, onOpen }) => [
  guest.vmid,
  guest.name,
  guest.type,
  guest.node,
  guest.status,
  guest.lock,
  guest.haState,
  formatPercent(guest.cpu),
  formatBytes(guest.mem),
  showNode,
  selected,
  onOpen,
];

export default memo(GuestRow, (before, after) => {
  const shown = whatShows(before);
  return whatShows(after).every((value, index) => value === shown[index]);
});

const useStyles = themedStyles(({ colors }) => ({
  figures: { alignItems: 'flex-end' },
  selected: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
}));
