import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { guestLabel } from '@/src/components/guests/guestWords';
import { Divider, Row, Text } from '@/src/components/kit';
import { backupFailures } from '@/src/domain/backupFailures';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { space } from '@/src/theme';
import { describeTaskFailure } from './taskTitle';

const MOST_GUESTS = 50;

/** Why a task failed. For a backup only its whole `log` tells, and which guests it left out. */
export default function FailureReason({ task, log, guestNames }) {
  const { t } = useTranslation();
  const openGuest = useOpenGuest();
  const failures = useMemo(
    () => (task.type === 'vzdump' && log.missing === 0 ? backupFailures(log.lines()) : []),
    [task.type, log],
  );
  const count = failures.length;
  if (count === 0) return <Text selectable>{describeTaskFailure(task)}</Text>;
  if (task.vmid) {
    // A container's reason can hold a whole tar command.
    return (
      <Text selectable numberOfLines={6}>
        {failures[0].reason}
      </Text>
    );
  }

  const context = count > MOST_GUESTS ? 'cut' : undefined;
  return (
    <View>
      <Text style={styles.count}>
        {t('tasks.detail.notBackedUp', { count, context, shown: MOST_GUESTS })}
      </Text>
      {failures.slice(0, MOST_GUESTS).map(({ vmid, reason }, index) => (
        <Fragment key={index}>
          <Divider />
          <Row
            lines={3}
            title={guestNames[vmid] ?? guestLabel({ type: 'unknown', vmid })}
            subtitle={reason}
            onPress={vmid in guestNames ? () => openGuest(vmid) : undefined}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ count: { marginBottom: space.md } });
