import { memo } from 'react';
import { Row, Text } from '@/src/components/kit';
import { formatBytes, formatTime, joinFacts } from '@/src/domain/format';
import { looksOf } from './backupWords';

export default memo(function BackupRow({ file, title, onOpen }) {
  const { vmid, ctime, storage, size, format, notes } = file;
  // Scheduled jobs write the guest's name as the notes.
  const remark = notes !== title && notes?.split('\n')[0];
  return (
    <Row
      {...looksOf(file)}
      title={title}
      lines={4}
      subtitle={
        <>
          {joinFacts(vmid, formatTime(ctime), storage)}
          {remark ? <Text variant="detail">{`\n${remark}`}</Text> : null}
        </>
      }
      figures={
        <>
          <Text live variant="label">
            {formatBytes(size)}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {format}
          </Text>
        </>
      }
      onPress={() => onOpen(file)}
    />
  );
});
