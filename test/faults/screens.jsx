import '@/src/strings';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { queryClient } from '@/src/proxmox/queryClient';
import App from '@/src/root/App';
import ClusterNavigator from '@/src/root/ClusterNavigator';
import Providers from '@/src/root/Providers';
import { connection, setUpDevice } from '../support/device';
import { createDemoServer } from './demoServer';

const nodeOf = ({ nodes }) => nodes[0].name;
const tab = (name) => (world) => ['Node', { node: nodeOf(world), screen: name }];

/** Every screen that reads from a server, as its route in a demo world. */
const routes = {
  Dashboard: () => ['Dashboard'],
  Summary: tab('NodeSummary'),
  Guests: tab('NodeGuests'),
  Storage: tab('NodeStorage'),
  Tasks: tab('NodeTasks'),
  Backups: tab('NodeBackups'),
  VM: () => ['Guest', { vmid: 104 }],
  Container: () => ['Guest', { vmid: 106 }],
  "A stopped VM's console": () => ['Console', { vmid: 107 }],
  Task: ({ tasks }) => ['Task', { upid: tasks.findLast(({ type }) => type === 'vzdump').upid }],
  Disk: (world) => ['Disk', { node: nodeOf(world), devpath: '/dev/sdc' }],
  Pool: (world) => ['Pool', { node: nodeOf(world), name: 'tank' }],
  'Back up now': (world) => ['BackUpNow', { node: nodeOf(world), vmid: 104 }],
};

export const SCREENS = Object.keys(routes);

/** A signed-in phone whose network is a demo cluster, on a clock that only `settle` moves. */
export async function connectToDemo(options) {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  const server = createDemoServer(options);
  const { network } = await setUpDevice();
  network.request = server.request;
  return server;
}

/** Lets time pass, and then lets each reply lead to the requests that follow from it. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 8; round += 1) await act(() => jest.advanceTimersByTimeAsync(4));
}

export async function launch() {
  render(<App />);
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle(1000);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle();
}

export async function openScreen(title, { world }) {
  const [name, params] = routes[title](world);
  render(
    <Providers>
      <NavigationContainer initialState={{ routes: [{ name, params }] }}>
        <ClusterNavigator route={{ params: { connectionId: connection.id } }} />
      </NavigationContainer>
    </Providers>,
  );
  await settle();
}

export async function readAgain(ms) {
  act(() => void queryClient.refetchQueries({ type: 'active' }));
  await settle(ms);
}

export async function readAfresh(ms) {
  act(() => void queryClient.resetQueries());
  await settle(ms);
}

function wordsOf(node) {
  if (typeof node === 'string') return node;
  const { props, children } = node;
  const { width } = StyleSheet.flatten(props.style) ?? {};
  return [props['aria-label'] ?? props.accessibilityLabel, props.d, width]
    .filter((part) => part !== undefined)
    .concat((children ?? []).flatMap(wordsOf));
}

/** All that is written or spoken, with the figures behind each bar and chart. One to a line. */
export const shown = () => [screen.toJSON()].flat().flatMap(wordsOf).join('\n');

export const nonsense = () =>
  shown().match(/.*(NaN|undefined|\bnull\b|Infinity|\[object|Invalid date|went wrong).*/g);
