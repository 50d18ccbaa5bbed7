// iPhones run the console pages in WebKit. These tests play the app's side of each page.

import { test as base, expect } from '@playwright/test';
import { builtPage, eventually, startWebKit } from './webKit.mjs';

const test = base.extend({
  webKit: async ({}, provide) => {
    const webKit = await startWebKit();
    await provide(webKit);
    const errors = await webKit.posted('error').finally(webKit.stop);
    expect(errors).toEqual([]);
  },
});

const theme = { background: '#040F24', foreground: '#FFFFFF', cursor: '#8CCBF5' };

async function openTerminal(webKit, page) {
  await webKit.load(page);
  await webKit.send({ type: 'look', look: { theme, fontSize: 13, minimumContrastRatio: 1 } });
  await webKit.send({ type: 'open', id: 1, history: [], modes: [] });
  await webKit.send({ type: 'show', id: 1 });
  await webKit.send({ type: 'keyboard', show: true, label: 'Keyboard' });

  const textOf = (selector) =>
    webKit.evaluate((wanted) => document.querySelector(wanted).textContent, selector);
  async function write(output, shown = output) {
    await webKit.send({ type: 'write', id: 1, items: [Buffer.from(output).toString('base64')] });
    await expect.poll(() => textOf('.active .xterm-rows')).toContain(shown);
  }
  await write('größe 日本\r\n\x1b[?2004hroot@pve:~# ', 'root@pve:~#');
  const { cols } = (await webKit.posted('size')).at(-1);
  const width = await webKit.evaluate(() => innerWidth);
  // A monospace character is about 0.6 of the font's size wide.
  expect(width / cols / 13).toBeCloseTo(0.6, 1);
  return { write, textOf };
}

const fontStates = () => [...document.fonts].map(({ status }) => status);

test('the terminal draws, takes keys, guesses their echo and finds text', async ({ webKit }) => {
  const { write } = await openTerminal(webKit, builtPage('terminal'));
  expect(await webKit.evaluate(fontStates)).toEqual(['loaded', 'loaded']);

  await webKit.type('qm');
  expect((await webKit.posted('input')).map(({ text }) => text)).toEqual(['q', 'm']);
  // The link's delay.
  await new Promise((resolve) => setTimeout(resolve, 300));
  await write('qm');
  const guess = await webKit.evaluate(async () => {
    await window.receiveFromApp({ type: 'key', key: 'x' });
    return document.querySelector('.active .guess').textContent.trim();
  });
  expect(guess).toBe('x');

  await webKit.send({ type: 'find', text: 'GRÖßE 日' });
  expect((await webKit.posted('found')).at(-1)).toMatchObject({ index: 0, count: 1 });
});

test('the terminal starts where web fonts are refused', async ({ webKit }) => {
  await openTerminal(webKit, builtPage('terminal').replace('font-src data:', "font-src 'none'"));
  expect(await webKit.evaluate(fontStates)).not.toContain('loaded');
});

test("a VM's screen signs in, draws and takes keys", async ({ webKit }) => {
  await webKit.load(builtPage('vnc'));
  await webKit.send({ type: 'open', id: 1, password: 'ticket' });
  const serverSays = {
    version: Buffer.from('RFB 003.008\n').toString('hex'),
    passwordOnly: '01 02',
    challenge: '00'.repeat(16),
    accepted: '00000000',
    screenOfOnePixel: '0001 0001 20180001 00ff00ff00ff 100800 000000 00000000',
    greenPixel: '0000 0001 0000 0000 0001 0001 00000000 00ff0000',
  };
  for (const hex of Object.values(serverSays)) {
    const data = Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64');
    await webKit.send({ type: 'receive', data });
  }
  await eventually(async () => {
    const pixel = await webKit.evaluate(() => [
      ...document.querySelector('canvas').getContext('2d').getImageData(0, 0, 1, 1).data,
    ]);
    expect(pixel).toEqual([0, 255, 0, 255]);
  });

  await webKit.send({ type: 'live', live: true });
  await webKit.send({ type: 'keyboard', show: true, label: 'Keyboard' });
  await webKit.type('a');
  const sent = async () =>
    (await webKit.posted('send')).map(({ data }) => Buffer.from(data, 'base64').toString('hex'));
  const pressOfA = '0401000000000061';
  await expect.poll(async () => (await sent()).join('')).toContain(pressOfA);
});
