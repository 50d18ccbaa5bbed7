import { memo } from 'react';
import { Row, Text } from '@/src/components/kit';
import { formatBytes, formatPercent } from '@/src/domain/format';
import { useGuestProgress } from '@/src/hooks/guests/useGuestProgress';
import { t, wordFor } from '@/src/strings';
import { radius, space, themedStyles } from '@/src/theme';
import { describeEnding } from './describeEnding';
import { typeLooks } from './guestLooks';
import { describeStatus, guestLabel, isLocked } from './guestWords';

/** The guest's status, and the one thing besides that a row has room to say. */
function describeRow(guest, progress, showNode) {
  const status = describeStatus(guest, progress);
  const withRemark = (label, tone) => ({ status, remark: { label, tone } });
  if (progress?.phase) return { status };
  if (guest.haState === 'error') return withRemark(t('guests.haStates.error'), 'danger');
  if (progress) {
    const { title, tone } = describeEnding({ action: progress.action, ending: progress.ending });
    return withRemark(title, tone);
  }
  if (!isLocked(guest)) return { status, place: showNode && guest.node };

  const activity = guest.status === 'running' && wordFor('guests.activities', guest.lock, null);
  if (activity) return { status: { label: activity, tone: 'accent' } };
  return withRemark(t('guests.list.locked'), 'warning');
}

function GuestRow({ guest, showNode, selected, onOpen }) {
  const styles = useStyles();
  const progress = useGuestProgress(guest);
  const { status, remark, place } = describeRow(guest, progress, showNode);
  const cpu = formatPercent(guest.cpu);
  const ram = guest.mem !== null && formatBytes(guest.mem);
  const usage = ram && t('guests.list.usage', { cpu, ram });
  const spoken = [guest.name, guestLabel(guest), status.label, remark?.label, place, usage];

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
          {place && ` · ${place}`}
          {remark && ' · '}
          {remark && (
            <Text variant="detail" tone={remark.tone}>
              {remark.label}
            </Text>
          )}
        </>
      }
      figures={
        <>
          <Text live variant="label">
            {cpu}
          </Text>
          {ram && (
            <Text live variant="detail" tone="muted">
              {ram}
            </Text>
          )}
        </>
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
  selected: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
}));
