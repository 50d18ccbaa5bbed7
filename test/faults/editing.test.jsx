import { readSecret, saveSecret } from '@/src/device/secrets';
import { getConnection, useConnections } from '@/src/stores/connections';
import { connection } from '../support/device';
import { connectToDemo, launch, press, type } from './screens';

async function edit() {
  await press(/^Options for/);
  await press('Edit');
}

beforeEach(() => connectToDemo());

test('a username with an @ in it is split from its realm only once', async () => {
  await launch();
  await edit();
  await type('Username', 'jo@corp@ldap');
  await press('Save');
  await edit();
  await press('Save');
  expect(getConnection('lab')).toMatchObject({ username: 'jo@corp', realm: 'ldap' });
});

test('a token keeps its secret when its address is changed and changed back', async () => {
  await useConnections.save({
    connections: [{ ...connection, authMethod: 'token', tokenId: 'a@pve!b', hasSecret: true }],
  });
  await saveSecret('lab', 'tokenSecret', 'kept');
  await launch();
  await edit();
  await type('Host', 'other.test');
  await press(/saved secret/, 'switch');
  await type('Host', connection.host);
  await type('Name', 'Renamed');
  await press('Save');
  expect([getConnection('lab').name, await readSecret('lab', 'tokenSecret')]).toEqual([
    'Renamed',
    'kept',
  ]);
});

test('a realm with a dot is taken off the username once it is named', async () => {
  await launch();
  await edit();
  await type('Username', 'jo@corp.lan');
  await type('Realm', 'corp.lan');
  await press('Save');
  expect(getConnection('lab')).toMatchObject({ username: 'jo', realm: 'corp.lan' });
});
