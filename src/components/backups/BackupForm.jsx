import { useTranslation } from 'react-i18next';
import { typeLooks } from '@/src/components/guests/guestLooks';
import { describeStatus, guestLabel } from '@/src/components/guests/guestWords';
import { Row, RowGroup, Section } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import { BACKUP_MODES, chooseStorage } from '@/src/domain/backups';
import { joinFacts } from '@/src/domain/format';
import { useBackupStorages } from '@/src/hooks/backups/useBackupStorages';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { offeredCompressions } from '@/src/proxmox/vzdump';
import ExplainedChoice from './ExplainedChoice';
import NoBackups from './NoBackups';
import StartBackup from './StartBackup';
import StorageChoice from './StorageChoice';

/** `wanted` holds the user's choices. One that is not on offer gives way to the best that is. */
export default function BackupForm({ guest, wanted, onChange }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const { query, storages } = useBackupStorages(guest.node);
  if (!query.data) return <QueryFallback query={query} needs="Datastore.Audit" />;

  const storage = chooseStorage(storages, wanted.storage);
  if (!storage) return <NoBackups reason={storages.length > 0 ? 'noneActive' : 'noStorage'} />;

  const { mode } = wanted;
  const compressions = offeredCompressions(connection, storage);
  const compression = compressions.find((each) => each === wanted.compression) ?? compressions[0];
  const place = t('guests.detail.place', { guest: guestLabel(guest), node: guest.node });

  return (
    <>
      <Section title={t('backups.form.whatAndWhere')}>
        <RowGroup>
          <Row
            {...typeLooks[guest.type]}
            title={guest.name}
            subtitle={joinFacts(place, describeStatus(guest).label)}
            onPress={() => onChange({ vmid: null })}
          />
          <StorageChoice
            storages={storages}
            chosen={storage}
            onChoose={(name) => onChange({ storage: name })}
          />
        </RowGroup>
      </Section>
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
        onChange={(value) => onChange({ compression: value })}
      />
      <StartBackup plan={{ guest, storage, mode, compression }} />
    </>
  );
}
