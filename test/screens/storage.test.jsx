import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';
import { storageReplies } from '../support/storageReplies';

async function expectOnScreen(...facts) {
  for (const fact of facts) expect(await screen.findByText(fact)).toBeOnTheScreen();
}

test('the Storage tab leads to a pool, and its member to the disk', async () => {
  await renderApp({ replies: storageReplies });
  await press(/^Lab/);
  await press(/^pve1/);
  await press('Storage', 'tab');
  await expectOnScreen(
    '1 disk · 1 pool',
    'Fast SSD · SSD · 500 GB',
    '33 °C',
    '99% allocated',
    'Metadata of pve/data is 95% full',
    '/dev/sda needs watching',
  );

  await press(/^Pool tank needs watching/);
  await expectOnScreen('About 5 min left', 'Checksum 2');

  await press('/dev/sda3');
  await expectOnScreen('SSD Life Left', 'Warning', 'S1');
});
