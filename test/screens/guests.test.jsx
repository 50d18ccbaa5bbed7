import { act, screen } from '@testing-library/react-native';
import Row from '@/src/components/kit/Row';
import { queryClient } from '@/src/proxmox/queryClient';
import { press, renderApp } from '../support/renderApp';

jest.mock('@/src/components/kit/Row', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('@/src/components/kit/Row').default),
}));

async function openGuestList(replies) {
  const standIn = await renderApp({ replies });
  await press(/^Lab/);
  await press('Search guests');
  return standIn;
}

const poll = () => act(() => queryClient.refetchQueries({ type: 'active' }));

const makeGuests = (count) =>
  Array.from({ length: count }, (_, index) => ({
    type: 'qemu',
    node: 'pve1',
    vmid: 1000 + index,
    name: `guest-${index}`,
    status: 'running',
    cpu: 0.1,
    mem: 2 ** 30,
    uptime: 60,
  }));

test('a guest is opened from the list and started', async () => {
  const { requests } = await openGuestList({
    'GET /nodes/pve1/qemu/101/config': { ostype: 'l26', description: '<b>$t(common.back)</b>' },
  });
  await press(/^db, VM 101, Stopped/);
  expect(await screen.findByText('Linux')).toBeOnTheScreen();
  expect(screen.getByText('<b>$t(common.back)</b>')).toBeOnTheScreen();

  await press('Start');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await screen.findByRole('button', { name: 'Shutdown', disabled: false });
  expect(requests.filter(({ line }) => line.startsWith('POST /nodes'))).toHaveLength(1);

  await press('Reset');
  expect(await screen.findByText('Reset db?')).toBeOnTheScreen();
});

test('a refresh redraws only the visible rows that changed', async () => {
  const guests = makeGuests(5000);
  await openGuestList({ 'GET /cluster/resources': guests });
  await screen.findByText('guest-3');
  // FlashList draws the rows beyond the screen's edge a moment later.
  await poll();

  guests.forEach((guest) => Object.assign(guest, { uptime: 70, cpu: 0.101 }));
  guests[3].cpu = 0.77;
  guests[4000].cpu = 0.88;
  const drawnBefore = new Set(Row.mock.calls.map(([{ title }]) => title));
  Row.mockClear();
  await poll();
  await screen.findByText('77%');

  const drawn = Row.mock.calls.map(([{ title }]) => title);
  expect(drawn.filter((title) => drawnBefore.has(title))).toEqual(['guest-3']);
  expect(drawnBefore.size + drawn.length).toBeLessThan(60);
});

test('a guest of which nothing is known shows no broken figure', async () => {
  await openGuestList({
    'GET /cluster/resources': [
      { type: 'lxc', node: 'pve1', vmid: '300', status: 'running', cpu: 'x' },
    ],
    'GET /nodes/pve1/lxc/300/config': {},
  });
  await press(/^CT 300/);
  await screen.findByText('Start at boot');
  expect(screen.queryByText(/NaN|undefined|null/)).toBeNull();
});
