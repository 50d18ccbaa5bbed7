import { slowShell } from '../support/guesses.mjs';
import { test as base, expect } from '../support/screenshots.mjs';

const test = base.extend({ shell: slowShell });

test('keys that the server has yet to confirm', async ({ shell, shoot }) => {
  await shell.run('pvecm status');
  await shell.shows(/Quorate[^]*#$/);
  await shell.type('qm sta');
  await shell.shows(/qm sta$/);

  // Holds the page at this moment: its clock stops and no more output reaches it.
  await shell.guess.evaluate(() => {
    const moment = performance.now();
    performance.now = () => moment;
    window.receiveFromApp = undefined;
  });
  await shell.type('rt 100');
  await expect(shell.guess).toContainText('100');
  await shoot('terminal-instant-echo');
});
