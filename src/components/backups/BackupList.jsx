import { useCallback, useEffect, useMemo, useRef } from 'react';
import { ListBody, Skeleton, useSheet } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import { findBackups } from '@/src/domain/backups';
import { useGuestNames } from '@/src/hooks/guests/useGuestNames';
import BackupListHeader from './BackupListHeader';
import BackupRow from './BackupRow';
import BackupSheet from './BackupSheet';
import { absenceOf, backupTitle } from './backupWords';
import NoBackups from './NoBackups';

// In points: enough for a fast fling to outlast a few slow frames.
const DRAWN_AHEAD = 750;

const keyOf = ({ volid }) => volid;

/** `backups` is what useBackups gives. */
export default function BackupList({ node, storage, backups, search, onRefresh }) {
  const { files, loading, paused, storagesQuery } = backups;
  const guestNames = useGuestNames();
  const rows = useMemo(() => findBackups(files, search, guestNames), [files, search, guestNames]);
  const { subject: opened, show, props: sheet } = useSheet();

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop();
  }, [search, storage]);

  const renderRow = useCallback(
    (file) => <BackupRow file={file} title={backupTitle(file, guestNames)} onOpen={show} />,
    [guestNames, show],
  );

  return (
    <>
      <ListBody
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        drawDistance={DRAWN_AHEAD}
        renderRow={renderRow}
        onRefresh={onRefresh}
        header={
          <BackupListHeader
            node={node}
            storage={storage}
            backups={backups}
            guestNames={guestNames}
          />
        }
        empty={
          loading ? (
            <QueryFallback
              query={paused ? { isPaused: true } : storagesQuery}
              needs="Datastore.Audit"
              skeleton={<Skeleton rows={7} />}
            />
          ) : (
            <NoBackups
              reason={files.length > 0 ? 'noMatch' : absenceOf(backups)}
              context={storage && 'storage'}
            />
          )
        }
      />
      {opened && <BackupSheet {...sheet} file={opened} guestNames={guestNames} />}
    </>
  );
}
