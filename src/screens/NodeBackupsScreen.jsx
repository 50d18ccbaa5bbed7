import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackupList from '@/src/components/backups/BackupList';
import { SearchField } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import { joinFacts } from '@/src/domain/format';
import { useBackups } from '@/src/hooks/backups/useBackups';
import { useRefresh } from '@/src/hooks/server/useRefresh';

/** With a `storage` beside its `node`, it lists only that one's backups. */
export default function NodeBackupsScreen({ route }) {
  const { t } = useTranslation();
  const { node, storage } = route.params;
  const [search, setSearch] = useState('');
  const backups = useBackups(node, { storage });
  const refresh = useRefresh();
  const { files, storages, awaited } = backups;
  const subtitle = joinFacts(
    files.length > 0 && t('backups.list.files', { count: files.length }),
    awaited.length > 0
      ? t('backups.list.reading', { names: awaited.join(', ') })
      : (storage ??
          (storages.length > 0 && t('backups.list.storages', { count: storages.length }))),
  );

  return (
    <ServerScreen
      title={node}
      subtitle={subtitle}
      updatedAt={backups.updatedAt}
      onRefresh={refresh}
      pinned={
        <SearchField label={t('backups.list.search')} value={search} onChangeText={setSearch} />
      }
    >
      <BackupList
        node={node}
        storage={storage}
        backups={backups}
        search={search}
        onRefresh={refresh}
      />
    </ServerScreen>
  );
}
