import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, useShouldStack } from '@/src/components/kit';
import { useGuestProgress } from '@/src/hooks/guests/useGuestProgress';
import { t } from '@/src/strings';
import { radius, space, themedStyles } from '@/src/theme';
import { describeRow, recentStart, rowFigures } from './describeRow';
import { typeLooks } from './guestLooks';
import { guestLabel } from './guestWords';

/** While guests are being selected, `checked` is true or false and a tap selects. */
function GuestRow({ guest, sort, showNode, current, checked, onOpen, onSelect }) {
  const styles = useStyles();
  const stacked = useShouldStack();
  const progress = useGuestProgress(guest);
  const { status, remark, place } = describeRow(guest, progress, showNode);
  const { kind, main, minor } = rowFigures(guest, sort);
  const figures = kind && t(`guests.list.figures.${kind}`, { main, minor });
  const spoken = [guest.name, guestLabel(guest), status.label, remark?.label, place, figures];
  const select = onSelect && (() => onSelect(guest.vmid));

  return (
    <Row
      {...((checked === undefined || !stacked) && typeLooks[guest.type])}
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
            {main}
          </Text>
          {minor && (
            <Text live variant="detail" tone="muted">
              {minor}
            </Text>
          )}
        </>
      }
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={current}
      style={current && styles.current}
      onPress={() => onOpen(guest.vmid)}
      onLongPress={select}
      {...(checked !== undefined && {
        role: 'checkbox',
        'aria-checked': checked,
        onPress: select,
        trailing: (
          <View style={[styles.box, checked && styles.ticked]}>
            {checked && <Icon icon={Tick02Icon} tone="onFill" size={18} />}
          </View>
        ),
      })}
    />
  );
}

// Uptime and counters change with every refresh, and most rows show neither.
const whatShows = ({ guest, ...props }) => [
  guest.name,
  guest.type,
  guest.node,
  guest.status,
  guest.lock,
  guest.haState,
  recentStart(guest),
  Object.values(rowFigures(guest, props.sort)).join(),
  ...Object.values(props),
];

export default memo(GuestRow, (before, after) => {
  if (before.guest.vmid !== after.guest.vmid) return false;
  const shown = whatShows(before);
  return whatShows(after).every((value, index) => value === shown[index]);
});

const useStyles = themedStyles(({ colors }) => ({
  current: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
