import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { typeLooks } from '@/src/components/guests/guestLooks';
import { guestLabel } from '@/src/components/guests/guestWords';
import { Row, RowGroup, Section } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import { BACKUP_MODES, lackOfSpace, suggestStorage } from '@/src/domain/backupPlan';
import { joinFacts } from '@/src/domain/format';
import { useBackupStorages } from '@/src/hooks/backups/useBackupStorages';
import { useEarlierBackups } from '@/src/hooks/backups/useEarlierBackups';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { offeredCompressions } from '@/src/proxmox/vzdump';
import { statusOf } from './backupWords';
import ExplainedChoice from './ExplainedChoice';
import NoBackups from './NoBackups';
import StartBackup from './StartBackup';
import StorageChoice from './StorageChoice';
import StorageWarning from './StorageWarning';

/** Once a storage is on screen, only the user changes it, even if it stops being active. */
export default function BackupForm({ guest, preferredStorage, choices, onChange }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const earlier = useEarlierBackups(guest);
  const { query, storages } = useBackupStorages(guest.node);
  const name = choices.storage ?? suggestStorage(storages, preferredStorage)?.name;
  useEffect(() => onChange({ storage: name }), [name, onChange]);

  if (!query.data) return <QueryFallback query={query} needs="Datastore.Audit" />;
  if (storages.length === 0) return <NoBackups reason="noStorage" />;
  if (!name) return <NoBackups reason="noneActive" />;

  const { mode } = choices;
  const storage = storages.find((each) => each.name === name) ?? { name, active: false };
  const compressions = offeredCompressions(connection, storage);
  const compression = compressions.find((each) => each === choices.compression) ?? compressions[0];
  const plan = { guest, storage, mode, compression };
  const shortage = lackOfSpace(plan, earlier);
  const place = t('guests.detail.place', { guest: guestLabel(guest), node: guest.node });

  return (
    <>
      <Section title={t('backups.form.whatAndWhere')}>
        <RowGroup>
          <Row
            {...typeLooks[guest.type]}
            title={guest.name}
            subtitle={joinFacts(place, statusOf(guest))}
            onPress={() => onChange({ changingGuest: true })}
          />
          <StorageChoice
            storages={storages}
            chosen={storage}
            onChoose={(chosen) => onChange({ storage: chosen })}
          />
        </RowGroup>
      </Section>
      <StorageWarning plan={plan} shortage={shortage} />
      <ExplainedChoice
        setting="mode"
        values={BACKUP_MODES}
        value={mode}
        context={guest.status === 'stopped' ? 'stopped' : guest.type}
        onChange={(value) => onChange({ mode: value })}
      />
      <ExplainedChoice
        setting="compression"
        values={compressions}
        value={compression}
        note={compression && !compressions.includes('zstd') && t('backups.compression.noZstd')}
        onChange={(value) => onChange({ compression: value })}
      />
      <StartBackup plan={plan} shortage={shortage} />
    </>
  );
}
