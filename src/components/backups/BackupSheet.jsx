import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, copyText, Divider, Sheet, ValueRow } from '@/src/components/kit';
import { formatBytes, formatTime } from '@/src/domain/format';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { backupTitle, looksOf } from './backupWords';

/** All that is known of one backup. */
export default function BackupSheet({ file, guestNames, ...sheet }) {
  const { t } = useTranslation();
  const openGuest = useOpenGuest();
  const facts = Object.entries({
    time: formatTime(file.ctime),
    size: formatBytes(file.size),
    format: file.format,
    storage: file.storage,
    removal: file.protected && t('backups.file.protected'),
    notes: file.notes,
  }).filter(([, value]) => value);

  function goToGuest() {
    sheet.onClose();
    openGuest(file.vmid);
  }

  return (
    <Sheet {...sheet} {...looksOf(file)} title={backupTitle(file, guestNames)}>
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
      {file.vmid in guestNames && (
        <Button label={t('tasks.detail.openGuest')} variant="secondary" onPress={goToGuest} />
      )}
    </Sheet>
  );
}
