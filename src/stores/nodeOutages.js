import { create } from 'zustand';
import { advanceOutage } from '@/src/domain/nodeOutage';

/**
 * The nodes that were told to go down and are not back yet, in memory only. Each outage is
 * `{ connectionId, node, action, phase, sentAt, answered, uptime, isEntryNode }`.
 */
export const useNodeOutages = create(() => ({ outages: [] }));

const isOf = (connectionId, node) => (outage) =>
  outage.connectionId === connectionId && outage.node === node;

export const selectOutage = (connectionId, node) => (state) =>
  state.outages.find(isOf(connectionId, node));

export const selectSilentNodes = (connectionId) => (state) =>
  state.outages
    .filter((outage) => outage.connectionId === connectionId && outage.phase === 'silent')
    .map(({ node }) => node);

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

/** The connected node cannot report that it is down, so its silence counts as that report. */
export const noteClusterSilent = (connectionId) =>
  reviseOutages(connectionId, (outage) =>
    outage.isEntryNode !== false && outage.phase === 'leaving'
      ? { ...outage, phase: 'silent' }
      : outage,
  );

export const advanceOutages = (connectionId, nodes) =>
  reviseOutages(connectionId, (outage) => {
    const node = nodes.find(({ name }) => name === outage.node);
    return advanceOutage(outage, node, Date.now());
  });

export const forgetOutages = (connectionId) => reviseOutages(connectionId, () => undefined);
