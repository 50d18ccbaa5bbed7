import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getConnection, patchConnection, useConnections } from '@/src/stores/connections';
import { rememberResumable, useResumableShells } from '@/src/stores/resumableShells';
import { connection, signIn } from '../support/device';
import { keychain, setItemAsync } from '../support/secureStore';
import { connectToDemo, launch, press, settle, shown, type } from './screens';

let server;
beforeEach(async () => {
  server = await connectToDemo();
});

describe('late replies of one cluster never show as those of', () => {
  let release;

  beforeEach(async () => {
    await useConnections.save({
      connections: [
        connection,
        { ...connection, id: 'office', name: 'Office', host: 'office.test' },
      ],
    });
    signIn('office');
    await launch();
    const held = new Promise((resolve) => (release = resolve));
    server.fault = (answer) => Promise.all([answer(), held]).then(([reply]) => reply);
    await press(/^Lab/);
    server.fault = null;
    server.world.name = 'elsewhere';
    server.world.guests.length = 2;
  });

  test.each([
    ['the next connection', () => press('Back').then(() => press(/^Office/))],
    [
      'the same connection at a new address',
      async () => {
        await act(() => patchConnection('lab', { host: 'office.test' }));
        expect(shown()).toContain('Remember password');
        await act(async () => signIn('lab'));
      },
    ],
  ])('%s', async (_, moveOn) => {
    await moveOn();
    release();
    await settle(1000);
    expect(shown()).toContain('elsewhere');
    expect(screen.getByText('2/2 guests running')).toBeOnTheScreen();
    expect(shown()).not.toContain('homelab');
  });
});

test('deleting a connection warns of the shells that it leaves running', async () => {
  ['atlas', 'atlas', 'cygnus'].forEach((node, index) =>
    rememberResumable({ id: `0000000${index}`, connectionId: 'lab', node }),
  );
  rememberResumable({ id: '0a1b2c3d', connectionId: 'office', node: 'borealis' });
  await launch();
  await press(/^Options for/);
  await press('Delete');
  expect(shown()).toContain('3 resumable shells will keep running on atlas, cygnus.');

  await press('Delete');
  expect(getConnection('lab')).toBeUndefined();
  expect(useResumableShells.getState().running).toMatchObject([{ node: 'borealis' }]);
});

test('a token that the secure store refuses stays in the form, and is saved once', async () => {
  await launch();
  await press('Add');
  const typed = { Name: 'Office', Host: 'office.test', Username: 'root@pam!phone=ab-12' };
  for (const [label, text] of Object.entries(typed)) await type(label, text);
  setItemAsync.mockRejectedValueOnce(new Error('locked'));
  await press('Save');
  expect(shown()).toContain('Not saved');

  await press('Save');
  expect(useConnections.getState().connections).toMatchObject([
    { name: 'Lab' },
    { name: 'Office' },
  ]);
  expect([...keychain.values()]).toContain('ab-12');
});

test('stored data that cannot be read is reported at each launch until it is dismissed', async () => {
  await AsyncStorage.setItem('quorate.snippets', '{"format":1,"da');
  await launch();
  expect(shown()).toContain('Some saved data could not be read');
  expect(shown()).toContain('pve.test:8006');

  screen.unmount();
  await launch();
  await press('Dismiss');
  expect(shown()).not.toContain('could not be read');
  screen.unmount();
  await launch();
  expect(shown()).not.toContain('could not be read');
  expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat()).toContain(
    '{"format":1,"da',
  );
});
