import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, useShouldStack } from '@/src/components/kit';
import { formatBytes } from '@/src/domain/format';
import { t } from '@/src/strings';
import { size, space } from '@/src/theme';
import { backupTime, conditionTones } from './backupWords';

/** One backup, under its guest's heading. Only a screen reader repeats the guest's `title`. */
export default memo(function BackupRow({ file, title, formatTime, onOpen }) {
  const stacked = useShouldStack();
  const { storage, format, notes } = file;
  const time = backupTime(file, formatTime);
  const bytes = formatBytes(file.size);
  const tone = conditionTones[file.condition];
  const condition = tone && t(`backups.conditions.${file.condition}.label`);
  // Scheduled jobs write the guest's name as the notes.
  const remark = notes !== title && notes?.split('\n')[0];
  return (
    <Touchable
      aria-label={[title, time, storage, condition, remark, bytes, format]
        .filter(Boolean)
        .join(', ')}
      style={[styles.row, !stacked && styles.indented]}
      onPress={() => onOpen(file)}
    >
      <View style={styles.line}>
        <Text>{time}</Text>
        <Text live>{bytes}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="detail" tone="muted" style={styles.shrinks}>
          {storage}
          {condition && ' · '}
          {condition && (
            <Text variant="detailStrong" tone={tone}>
              {condition}
            </Text>
          )}
        </Text>
        <Text variant="detail" tone="muted" style={styles.shrinks}>
          {format}
        </Text>
      </View>
      {remark ? (
        <Text variant="detail" numberOfLines={2}>
          {remark}
        </Text>
      ) : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: size.target, paddingVertical: space.sm },
  indented: { paddingLeft: size.tile + space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinks: { flexShrink: 1 },
});
