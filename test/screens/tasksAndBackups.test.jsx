import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

const UPID = 'UPID:pve1:00001000:00002000:6B3FD775:vzdump:100:root@pam:';
const HOSTILE = '<b>$t(common.back) {{name}}</b>';

const replies = {
  'GET /nodes/pve1/tasks': [{ upid: UPID, status: 'WARNINGS: 1', endtime: 0x6b3fd775 + 75 }],
  [`GET /nodes/pve1/tasks/${UPID}/status`]: { status: 'stopped', exitstatus: 'WARNINGS: 1' },
  [`GET /nodes/pve1/tasks/${UPID}/log`]: [{ n: 1, t: `WARN: ${HOSTILE}` }],
  'GET /nodes/pve1/storage': [{ storage: 'local', type: 'dir', content: 'iso,backup', active: 1 }],
  'GET /nodes/pve1/storage/local/content': [
    { volid: 'local:backup/vzdump-lxc-100-2019_03_09-02_30_05.tar', notes: HOSTILE },
  ],
  'POST /nodes/pve1/vzdump': UPID,
};

async function openTab(name) {
  const standIn = await renderApp({ replies });
  await press(/^Lab/);
  await press(/^pve1/);
  await press(name, 'tab');
  return standIn;
}

test("a node's task opens to its duration and log", async () => {
  await openTab('Tasks');
  await press(/^Backup of web/);
  expect(await screen.findByText(`WARN: ${HOSTILE}`)).toBeOnTheScreen();
  expect(await screen.findByText('1 min 15 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'First warning' })).toBeOnTheScreen();
});

test('backups are listed, and one is made without compression', async () => {
  const { requests } = await openTab('Backups');
  expect(await screen.findByText(HOSTILE)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|undefined|null/)).toBeNull();

  await press('Back up now');
  await press(/^web, Container 100/);
  await press('None', 'radio');
  await press('Back up now');
  await screen.findByText('1 min 15 s');
  expect(
    requests.filter(({ line }) => line.endsWith('vzdump')).map(({ params }) => params),
  ).toEqual([{ vmid: '100', storage: 'local', mode: 'snapshot', compress: '0', remove: '0' }]);
});
