import { lapsedAcknowledgements, summaryOf } from '@/src/domain/health/report';
import { replaceRecords, selectRecords, useHealthRecords } from '@/src/stores/healthRecords';

const SUMMARY_EVERY_MS = 60_000;

const recordsOf = (list, connectionId) =>
  selectRecords(list, connectionId)(useHealthRecords.getState());

// The checks work without their records, so a failed save is ignored.
const saveQuietly = (...change) => replaceRecords(...change).catch(() => {});

const isAmong = (items) => (record) => items.some(({ id }) => id === record.id);

export function acknowledge(connectionId, { id, check, node, severity, measures = [] }) {
  const added = [{ id, check, node, severity, measures }];
  return replaceRecords('acknowledgements', connectionId, isAmong(added), added);
}

export const unacknowledge = (connectionId, problem) =>
  replaceRecords('acknowledgements', connectionId, isAmong([problem]));

/** A problem that has cleared or got worse must be acknowledged again. */
export function dropLapsedAcknowledgements(connectionId, { results, facts }) {
  const lapsed = lapsedAcknowledgements(
    recordsOf('acknowledgements', connectionId),
    results,
    facts.nodes,
  );
  if (lapsed.length > 0) saveQuietly('acknowledgements', connectionId, isAmong(lapsed));
}

const lastChangeOf = ({ listedAt, disks }) =>
  [listedAt, ...disks.map(({ readAt }) => readAt)].join();

/** Saves those of `nodeDisks` that hold a newer list or verdict. */
export function rememberDisks(connectionId, nodeDisks) {
  const saved = new Map(
    recordsOf('nodeDisks', connectionId).map((each) => [each.node, lastChangeOf(each)]),
  );
  const changed = nodeDisks.filter((each) => saved.get(each.node) !== lastChangeOf(each));
  const isReplaced = (record) => changed.some(({ node }) => node === record.node);
  if (changed.length > 0) saveQuietly('nodeDisks', connectionId, isReplaced, changed);
}

/** Keeps a connection's health for the start screen: at once if it changed, else once a minute. */
export function rememberSummary(connectionId, report) {
  if (report.checking && report.problems.length === 0) return;
  const [health, at] = [summaryOf(report), report.facts.listedAt];
  const [saved] = recordsOf('summaries', connectionId);
  const same = Object.entries(health).every(([name, value]) => saved?.[name] === value);
  if (same && Math.abs(at - saved.at) < SUMMARY_EVERY_MS) return;
  saveQuietly('summaries', connectionId, () => true, [{ at, ...health }]);
}
