import { shellAdvice } from '@/src/components/console/shellAdvice';
import { ProxmoxError } from '@/src/proxmox/errors';

const failed = (kind) => ({ status: 'failed', error: new ProxmoxError(kind) });

test.each([
  ['No answer to that key', { status: 'connected', silent: true }, {}, []],
  ["Can't reach the server", failed('unreachable'), {}, ['retry', 'close']],
  ['You are offline', failed('unreachable'), { online: false }, ['retry', 'close']],
  ['Signed out', failed('unauthorized'), { signedIn: false }, ['signIn', 'close']],
  ['You are signed in again', failed('unauthorized'), {}, ['retry', 'close']],
])('a shell says "%s"', (title, shell, phone, actions) => {
  expect(
    shellAdvice({ target: { node: 'pve1' }, ...shell }, { online: true, signedIn: true, ...phone }),
  ).toMatchObject({ title, actions });
});
