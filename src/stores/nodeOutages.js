import { create } from 'zustand';
import { advanceOutage, isSilence, withNodeOffline } from '@/src/domain/nodeOutage';
import { onServerLeft } from './connections';
import { queryClient } from './queryClient';

/**
 * The nodes that were told to go down and are not back yet, in memory only. Each outage is
 * `{ connectionId, node, action, phase, sentAt, answered, uptime, carriesLink }`.
 */
export const useNodeOutages = create(() => ({ outages: [] }));

const isOf = (connectionId, node) => (outage) =>
  outage.connectionId === connectionId && outage.node === node;

export const selectOutage = (connectionId, node) => (state) =>
  state.outages.find(isOf(connectionId, node));

/** Passes each of a connection's outages through `revise`, which ends one by giving nothing. */
function reviseOutages(connectionId, revise) {
  const { outages } = useNodeOutages.getState();
  if (outages.length === 0) return;
  useNodeOutages.setState({
    outages: outages
      .map((outage) => (outage.connectionId === connectionId ? revise(outage) : outage))
      .filter(Boolean),
  });
}

export const forgetOutage = ({ connectionId, node }) =>
  reviseOutages(connectionId, (outage) => outage.node !== node && outage);

export function beginOutage(facts) {
  forgetOutage(facts);
  const outage = { ...facts, phase: 'leaving', sentAt: Date.now() };
  useNodeOutages.setState(({ outages }) => ({ outages: [...outages, outage] }));
}

/** The node that carried the link cannot report its own absence, so its silence has to. */
function noteSilence(query, outage) {
  const mayCarryLink = outage.carriesLink !== false && outage.phase === 'leaving';
  if (!mayCarryLink || !isSilence(query.state.error)) return outage;
  query.setState({ data: withNodeOffline(query.state.data, outage.node) });
  return { ...outage, phase: 'silent' };
}

function noteReading({ state }, outage) {
  const node = state.data.nodes.find(({ name }) => name === outage.node);
  return advanceOutage(outage, node, Date.now());
}

queryClient.getQueryCache().subscribe(({ action, query }) => {
  const [connectionId, subject] = query.queryKey;
  if (subject !== 'resources' || !query.state.data || action?.manual) return;
  const note = { success: noteReading, error: noteSilence }[action?.type];
  if (note) reviseOutages(connectionId, (outage) => note(query, outage));
});

onServerLeft((connectionId) => reviseOutages(connectionId, () => undefined));
