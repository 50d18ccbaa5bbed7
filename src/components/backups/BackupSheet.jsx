import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, copyText, Divider, Notice, Sheet, ValueRow } from '@/src/components/kit';
import { isUsable } from '@/src/domain/backups';
import { formatBytes } from '@/src/domain/format';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { useFormatTime } from '@/src/hooks/server/useFormatTime';
import { backupTime, backupTitle, conditionTones, looksOf } from './backupWords';

/** The details of one backup. */
export default function BackupSheet({ file, owner, ...sheet }) {
  const { t } = useTranslation();
  const openGuest = useOpenGuest();
  const formatTime = useFormatTime();
  const condition = (part) => file.condition && t(`backups.conditions.${file.condition}.${part}`);
  const facts = Object.entries({
    time: backupTime(file, formatTime),
    size: formatBytes(file.size),
    format: file.format,
    storage: file.storage,
    verification: isUsable(file) && condition('label'),
    removal: file.protected && t('backups.file.protected'),
    notes: file.notes,
  }).filter(([, value]) => value);

  function goToGuest() {
    sheet.onClose();
    openGuest(file.vmid);
  }

  return (
    <Sheet {...sheet} {...looksOf(file)} title={backupTitle(file, owner)}>
      {!isUsable(file) && (
        <Notice
          tone={conditionTones[file.condition]}
          title={condition('label')}
          message={condition('meaning')}
        />
      )}
      <View>
        {facts.map(([name, value]) => (
          <View key={name}>
            <ValueRow label={t(`backups.file.${name}`)} value={value} />
            <Divider />
          </View>
        ))}
        <ValueRow
          mono
          label={t('backups.file.volume')}
          value={file.volid}
          icon={Copy01Icon}
          onPress={() => copyText(file.volid)}
        />
      </View>
      {owner && (
        <Button label={t('tasks.detail.openGuest')} variant="secondary" onPress={goToGuest} />
      )}
    </Sheet>
  );
}
