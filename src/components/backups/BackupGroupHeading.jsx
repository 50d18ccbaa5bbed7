import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, useShouldStack } from '@/src/components/kit';
import { ageOf, isUsable } from '@/src/domain/backups';
import { joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';
import { backupTitle, labelOf, looksOf } from './backupWords';

function warningAbout(files, owner, today) {
  const last = files.find(isUsable);
  if (!last) return t('backups.list.noneUsable');
  const { days, isOld } = ageOf(last, today);
  return isOld && !owner.isTemplate && t('backups.list.old', { count: days });
}

/** A guest above its backups. Among search results, `group` is only part of them, so it is not judged. */
export default function BackupGroupHeading({ group, owner, today, searching, open, onToggle }) {
  const stacked = useShouldStack();
  const { id, files } = group;
  const [newest] = files;
  const warning = owner && !searching && warningAbout(files, owner, today);
  return (
    <Row
      {...(!stacked && looksOf(newest))}
      lines={3}
      style={styles.heading}
      title={backupTitle(newest, owner)}
      subtitle={
        <>
          {joinFacts(owner && labelOf(newest), t('backups.list.files', { count: files.length }))}
          {warning ? <Text variant="detailStrong" tone="warning">{`\n${warning}`}</Text> : null}
        </>
      }
      {...(onToggle && {
        'aria-expanded': open,
        trailing: <Icon icon={open ? ArrowUp01Icon : ArrowDown01Icon} tone="muted" size={18} />,
        onPress: () => onToggle(id),
      })}
    />
  );
}

const styles = StyleSheet.create({ heading: { minHeight: 50, paddingBottom: 0 } });
