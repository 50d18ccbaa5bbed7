import { focusManager, hashKey, onlineManager, QueriesObserver } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { serverQuery } from '@/src/actions/server/serverQuery';
import {
  ageOf,
  HOUR_MS,
  isOutdated,
  MINUTE_MS,
  mostOverdue,
  TURN_MS,
} from '@/src/domain/health/readSchedule';
import { failsWholeNode, isConnectionLost, isPermanent, ProxmoxError } from '@/src/proxmox/errors';
import { fullKey, queryClient } from '@/src/proxmox/queryClient';
import { serverNow } from '@/src/stores/serverClocks';

// Enough to read three nodes at once. One slow kind of request cannot use every slot.
const LANES = 24;
const LANES_PER_SOURCE = 6;

// A large cluster sends hundreds of replies, so they are handled in batches.
const batchMs = (readCount) => Math.min(500, Math.floor(readCount / 100) * 100);

const periodOf = ({ everyMs }, data) =>
  typeof everyMs === 'function' ? (data === undefined ? MINUTE_MS : everyMs(data)) : everyMs;

/** A description with what the cache holds for it. */
function readOf(connectionId, description, now, bootTimes) {
  const hash = hashKey(fullKey(connectionId, description.key));
  const state = queryClient.getQueryCache().get(hash)?.state ?? {};
  const { data, error, dataUpdatedAt: readAt, errorUpdatedAt } = state;
  // A 404 comes from a proxy, and says nothing about the server's version.
  const isUnsupported = error?.kind === 'unsupported' && error.status !== 404;
  const isAsked = description.enabled !== false;
  return {
    description,
    hash,
    node: description.node,
    everyMs: periodOf(description, data),
    data,
    error: isAsked && !isUnsupported ? error : null,
    readAt,
    ageMs: ageOf(Math.max(readAt, errorUpdatedAt), now),
    predatesBoot: !error && readAt > 0 && readAt < bootTimes.get(description.node),
    isUnsupported,
    isPending: isAsked && data === undefined && !error,
    isFetching: state.fetchStatus === 'fetching',
    isRenewable: isAsked && !(data === undefined && isPermanent(error)),
  };
}

const bootTimesOf = ({ resources, listedAt }) =>
  new Map(
    resources.nodes
      .filter(({ uptime }) => uptime > 0)
      .map(({ name, uptime }) => [name, Math.min(listedAt, Date.now()) - uptime * 1000]),
  );

/** What a failed read shares with others: a lost connection, or a node that did not answer. */
const outageOf = ({ error, node }) =>
  isConnectionLost(error) ? 'connection' : failsWholeNode(error) && `node ${node}`;

/** The reads that do not wait for a turn: their node has rebooted, or their outage has ended. */
function dueAtOnce(reads, failedReads) {
  const failedBefore = new Map(failedReads.map((read) => [read.hash, read]));
  const ended = new Set(
    reads
      .filter(({ hash, readAt }) => readAt > failedBefore.get(hash)?.readAt)
      .map(({ hash }) => outageOf(failedBefore.get(hash))),
  );
  return reads.filter(
    (read) =>
      read.isRenewable && !read.isFetching && (read.predatesBoot || ended.has(outageOf(read))),
  );
}

/**
 * Keeps the facts of `sources` (see sources.js) up to date, and gives `onFacts` each new
 * `{ facts, reads, rechecking, outdated }`. `update(given)` sets what the sources start from.
 * Nothing is read until `start()`, which returns a clean-up function.
 *
 * All reads go out at the start. After that they take turns, the most overdue first, so that the
 * cost of a resting screen does not grow with the cluster.
 */
export function watchFacts(connectionId, sources, onFacts) {
  const observer = new QueriesObserver(queryClient, []);
  const inLane = pLimit(LANES);
  const sourceLanes = Object.keys(sources).map(() => pLimit(LANES_PER_SOURCE));
  let given;
  let allReads = [];
  let failedReads = [];
  let watched;
  let batch = null;
  let turnsOwed = 0;

  const optionsOf = ({ node, everyMs, requests, read, ...description }, inSourceLane) =>
    serverQuery(connectionId, {
      staleTime: ({ state }) => periodOf({ everyMs }, state.data) ?? 0,
      // Returning after a long time in a shell must not restart every check.
      gcTime: HOUR_MS,
      ...description,
      read(client, context) {
        const { signal } = context;
        return inSourceLane(inLane, () => {
          if (signal.aborted) throw new ProxmoxError('cancelled');
          return read(client, context);
        });
      },
    });

  const readAgain = ({ description: { key } }) =>
    queryClient.refetchQueries(
      { queryKey: fullKey(connectionId, key), exact: true },
      { cancelRefetch: false },
    );

  function gather() {
    batch = null;
    const now = Date.now();
    const facts = { ...given, now, serverTime: serverNow(connectionId) / 1000 };
    const bootTimes = bootTimesOf(given);
    const reads = {};
    for (const [name, source] of Object.entries(sources)) {
      reads[name] = [];
      facts[name] = source(facts, (description) => {
        reads[name].push(readOf(connectionId, description, now, bootTimes));
        return reads[name].at(-1);
      });
    }
    allReads = Object.values(reads).flat();

    const wanted = allReads.map(({ hash, description }) => hash + description.enabled).join();
    if (wanted !== watched) {
      watched = wanted;
      observer.setQueries(
        Object.values(reads).flatMap((own, index) =>
          own.map(({ description }) => optionsOf(description, sourceLanes[index])),
        ),
      );
    }
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      dueAtOnce(allReads, failedReads).forEach(readAgain);
      // A read without data forgets its error while it is tried again.
      const retrying = new Set(allReads.filter((read) => read.isPending).map(({ hash }) => hash));
      failedReads = [
        ...failedReads.filter(({ hash }) => retrying.has(hash)),
        ...allReads.filter(outageOf),
      ];
    }
    onFacts({
      facts,
      reads,
      rechecking: allReads.some((read) => read.isFetching && (!read.everyMs || isOutdated(read))),
      outdated: allReads.some(isOutdated),
    });
  }

  function gatherSoon() {
    if (given && observer.hasListeners()) batch ??= setTimeout(gather, batchMs(allReads.length));
  }

  function takeTurn() {
    if (!given || !focusManager.isFocused()) return;
    clearTimeout(batch);
    gather();
    turnsOwed = Math.max(0, turnsOwed - 1);
    const due = turnsOwed === 0 && onlineManager.isOnline() && mostOverdue(allReads);
    if (!due) return;
    turnsOwed = due.description.requests ?? 1;
    readAgain(due);
  }

  return {
    update(next) {
      given = next;
      gatherSoon();
    },
    start() {
      const unsubscribe = observer.subscribe(gatherSoon);
      const turns = setInterval(takeTurn, TURN_MS);
      gatherSoon();
      return () => {
        unsubscribe();
        clearInterval(turns);
        clearTimeout(batch);
        batch = null;
      };
    },
  };
}
