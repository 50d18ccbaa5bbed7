import { connectToDemo, openScreen, press, settle } from './screens';

test.each(['Shutdown', 'Reboot', 'Stop', 'Reset'])(
  '%s is sent only once it is confirmed',
  async (action) => {
    const server = await connectToDemo();
    const writes = [];
    server.fault = (_, line) => void (line.startsWith('GET') || writes.push(line.split('/').pop()));
    await openScreen('VM', server);

    await press(action);
    await press('Cancel');
    await settle(5000);
    expect(writes).toEqual([]);

    await press(action);
    await press(action);
    expect(writes).toEqual([action.toLowerCase()]);
  },
);
