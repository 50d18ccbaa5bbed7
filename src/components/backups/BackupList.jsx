import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ListBody, Skeleton, useSheet } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import { findBackups, groupByGuest, latestOf, ownerOf } from '@/src/domain/backups';
import { useBackupOwners } from '@/src/hooks/backups/useBackupOwners';
import { useFormatTime, useToday } from '@/src/hooks/server/useFormatTime';
import BackupGroupHeading from './BackupGroupHeading';
import BackupListHeader from './BackupListHeader';
import BackupRow from './BackupRow';
import BackupSheet from './BackupSheet';
import { absenceOf, backupTitle } from './backupWords';
import NoBackups from './NoBackups';

// In points: enough for a fast fling to outlast a few slow frames.
const DRAWN_AHEAD = 750;

const keyOf = ({ file }) => file.volid;
const kindOf = ({ heading }) => (heading ? 'first' : 'later');

/** One row for each file on show. The first of a group carries its `heading`. */
function rowsOf(group, open, searching) {
  const latest = latestOf(group.files);
  const heading = { group, open, canToggle: !searching && latest.length < group.files.length };
  const files = open || searching ? group.files : latest;
  return files.map((file, index) => ({ file, heading: index === 0 && heading }));
}

/** `backups` is what useBackups gives. */
export default function BackupList({ node, storage, backups, search, onRefresh }) {
  const { files, loading, paused, storagesQuery } = backups;
  const guests = useBackupOwners();
  const today = useToday();
  const formatTime = useFormatTime();
  const { subject: opened, show, props: sheet } = useSheet();
  const [openGroups, setOpenGroups] = useState({});
  const toggle = useCallback((id) => setOpenGroups((open) => ({ ...open, [id]: !open[id] })), []);

  const found = useMemo(() => findBackups(files, search, guests), [files, search, guests]);
  const searching = found !== files;
  const rows = useMemo(
    () =>
      groupByGuest(found).flatMap((group) =>
        rowsOf(group, openGroups[group.id] === true, searching),
      ),
    [found, openGroups, searching],
  );

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop();
  }, [search, storage]);

  const renderRow = useCallback(
    ({ file, heading }) => {
      const owner = ownerOf(file, guests);
      return (
        <>
          {heading && (
            <BackupGroupHeading
              group={heading.group}
              owner={owner}
              today={today}
              searching={searching}
              open={heading.open}
              onToggle={heading.canToggle && toggle}
            />
          )}
          <BackupRow
            file={file}
            title={backupTitle(file, owner)}
            formatTime={formatTime}
            onOpen={show}
          />
        </>
      );
    },
    [guests, today, searching, toggle, formatTime, show],
  );

  return (
    <>
      <ListBody
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        drawDistance={DRAWN_AHEAD}
        renderRow={renderRow}
        onRefresh={onRefresh}
        header={<BackupListHeader node={node} storage={storage} backups={backups} />}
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
      {opened && <BackupSheet {...sheet} file={opened} owner={ownerOf(opened, guests)} />}
    </>
  );
}
