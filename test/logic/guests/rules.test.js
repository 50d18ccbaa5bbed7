import { describeStatus } from '@/src/components/guests/guestWords';
import { findGuests, indexGuests, renewInPlace } from '@/src/domain/guestList';
import { offeredActions, suitsStatus } from '@/src/domain/guestPower';

const guests = [
  { vmid: 100, name: 'web-10', type: 'qemu', status: 'running', cpu: 0, mem: 9, tags: ['Prod'] },
  { vmid: 101, name: 'Web-2', type: 'lxc', status: 'stopped', cpu: null, mem: null, tags: [] },
  { vmid: 204, name: 'db (old)', type: 'qemu', status: 'paused', cpu: 0.5, mem: 1, tags: ['prod'] },
].map((guest) => ({ ...guest, node: 'pve1' }));

const find = ({ sort = 'id', filter = 'all', search = '' }) =>
  findGuests(indexGuests(guests, sort, filter), search).map(({ vmid }) => vmid);

test.each([
  [{ search: '  WEB ' }, [100, 101]],
  [{ search: 'prod web' }, [100]],
  [{ search: '20' }, [204]],
  [{ search: 'VM 204' }, [204]],
  [{ search: 'ct:101' }, [101]],
  [{ search: '#101' }, [101]],
  [{ search: '100 (web-10)' }, [100]],
  [{ search: 'CT101' }, [101]],
  [{ search: 'VM 204:' }, [204]],
  [{ search: '“web\u201110”\u200B' }, [100]],
  [{ search: 'web-2. ' }, [101]],
  [{ search: '.*' }, []],
  [{ filter: 'vms' }, [100, 204]],
  [{ filter: 'containers' }, [101]],
  [{ filter: 'running' }, [100, 204]],
  [{ filter: 'stopped' }, [101]],
  [{ sort: 'name' }, [204, 101, 100]],
  [{ sort: 'cpu' }, [204, 100, 101]],
  [{ sort: 'ram' }, [100, 204, 101]],
])('the view %j lists %j', (view, vmids) => {
  expect(find(view)).toEqual(vmids);
});

test('renewed rows keep their places, the deleted too, and newcomers come last', () => {
  const [newcomer, noLongerFound, kept] = guests;
  const rows = [{ vmid: 204 }, { vmid: 999 }, { vmid: 101 }];
  expect(renewInPlace(rows, guests, [newcomer, kept])).toMatchObject([
    kept,
    { vmid: 999, status: 'gone', cpu: null },
    noLongerFound,
    newcomer,
  ]);
});

test.each([
  ['qemu', 'stopped', ['start']],
  ['qemu', 'running', ['shutdown', 'reboot', 'stop', 'reset']],
  ['lxc', 'running', ['shutdown', 'reboot', 'stop']],
  ['qemu', 'paused', ['resume', 'stop', 'reset']],
  ['qemu', 'io-error', ['resume', 'stop', 'reset']],
  ['qemu', 'guest-panicked', ['stop', 'reset']],
  ['qemu', 'unknown', []],
])('a %s guest that is %s allows %j', (type, status, allowed) => {
  const offered = offeredActions({ type, status }, { canReboot: true });
  expect(offered.filter((action) => suitsStatus(action, status))).toEqual(allowed);
});

test.each([
  [{ status: 'stopped', lock: 'suspended' }, 'Hibernated'],
  [{ status: 'inmigrate' }, 'inmigrate'],
  [{ status: 'constructor' }, 'constructor'],
  [{ status: '$t(common.back)' }, '$t(common.back)'],
])('%j reads as %s', (guest, label) => {
  expect(describeStatus(guest).label).toBe(label);
});
