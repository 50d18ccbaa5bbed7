import { expect, tap, text } from './browser.mjs';

const APP_KEYS = ['Fn', 'Paste', 'Snippets', 'Compose', 'Ctrl+Alt+Del'];

const watchForKey = () => ({
  arrived: new Promise((resolve) =>
    window.addEventListener(
      'message',
      ({ data }) => /^(key|modifiers)/.test(data.type) && resolve(),
    ),
  ),
});

const watchForMark = () => ({
  arrived: new Promise((resolve) =>
    window.addEventListener('message', ({ data }) => data === '{"type":"mark"}' && resolve()),
  ),
});

/** Drives the terminal as a person does: by touch, the key bar and the soft keyboard. */
export async function terminalOf(page, title = 'Terminal') {
  const devTools = await page.context().newCDPSession(page);
  const frame = page.frameLocator(`iframe[title="${title}"]`);
  const screen = frame.locator('.tab.active .xterm-rows');
  const lines = async () =>
    (await screen.locator('> div').allTextContents()).map((line) =>
      line.replaceAll('\u00a0', ' ').trimEnd(),
    );

  // Touches carry their own times, so that a busy machine cannot turn a fling into a slow drag.
  let clock = Date.now() / 1000;
  const touch = (type, touchPoints, afterMs = 16) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (clock += afterMs / 1000),
    });

  async function move(paths, { fling = false } = {}) {
    const at = (share) =>
      paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      }));
    clock = Math.max(clock, Date.now() / 1000);
    await Promise.all([touch('touchStart', at(0)), touch('touchMove', at(0.25))]);
    for (const share of [0.5, 0.75, 1]) await touch('touchMove', at(share));
    await touch('touchEnd', [], fling ? 8 : 300);
  }

  const terminal = {
    frame,
    screen,
    lines,
    devTools,
    touch,
    move,
    shows: (wanted) =>
      expect.poll(async () => (await lines()).join('\n').trimEnd()).toMatch(wanted),
    atPrompt: () => terminal.shows(/root@[\w-]+:~#$/),
    type: (words) => page.keyboard.insertText(words),

    async run(command) {
      await terminal.type(command);
      await page.keyboard.press('Enter');
    },

    async keys(...names) {
      for (const name of names) {
        const next = await frame.locator('body').evaluateHandle(watchForKey);
        await page.getByRole('toolbar').getByLabel(name, { exact: true }).tap();
        // Typing goes straight to the page, and would otherwise overtake the app's message.
        if (!APP_KEYS.includes(name)) await next.evaluate(({ arrived }) => arrived);
      }
    },

    focused: () => expect(frame.locator('.keyboard-input')).toBeFocused(),

    async focus() {
      await terminal.keys('Keyboard');
      await terminal.focused();
    },

    /** Waits until the app has had all that was typed, for keys that show nothing. */
    async keysReachedApp() {
      const mark = await page.evaluateHandle(watchForMark);
      await frame.locator('body').evaluate(() => parent.postMessage('{"type":"mark"}', '*'));
      await mark.evaluate(({ arrived }) => arrived);
    },

    /** Waits until the screen fills its room, and the app has told the server so. */
    fitted: () =>
      expect(async () => {
        const { rows } = await terminal.size();
        const [room, box] = [
          await frame.locator('.stage').boundingBox(),
          await screen.boundingBox(),
        ];
        expect(await lines()).toHaveLength(rows);
        expect(Math.floor(room.height / (box.height / rows))).toBe(rows);
      }).toPass({ timeout: 20_000 }),

    /** The middle of the cell where `words` last begin, or of the one `offset` cells on. */
    async pointOf(words, offset = 0) {
      await terminal.shows(words);
      const [all, box, size] = await Promise.all([lines(), screen.boundingBox(), terminal.size()]);
      const row = all.findLastIndex((line) => line.includes(words));
      return {
        x: box.x + ((all[row].indexOf(words) + offset + 0.5) * box.width) / size.cols,
        y: box.y + ((row + 0.5) * box.height) / all.length,
      };
    },

    async size() {
      const [cols, rows] = /(\d+)×(\d+)/
        .exec(await text(page, /\d+×\d+/).innerText())
        .slice(1)
        .map(Number);
      return { cols, rows };
    },

    swipe: (distance, options) =>
      move(
        [
          [
            { x: 200, y: 400 - distance / 2 },
            { x: 200, y: 400 + distance / 2 },
          ],
        ],
        options,
      ),

    async hold(point) {
      await touch('touchStart', [point]);
      await expect(frame.locator('.handle').first()).toBeVisible();
      await touch('touchEnd', [], 600);
    },

    async paste(words) {
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), words);
      await terminal.keys('Paste');
    },
  };
  return terminal;
}

/** From the Dashboard to a focused prompt on atlas, in a resumable shell. */
export async function openShell(page) {
  await tap(page, 'Terminal on atlas');
  const terminal = await terminalOf(page);
  await terminal.atPrompt();
  await expect(text(page, 'Connected · resumable')).toBeVisible();
  await terminal.fitted();
  await terminal.focus();
  await terminal.atPrompt();
  return terminal;
}

/** The same, after turning resumable shells off in Settings. */
export async function openPlainShell(page) {
  await tap(page, 'Settings');
  await page.getByRole('button', { name: /^Resumable shells/ }).tap();
  await page.getByRole('dialog').getByRole('switch').tap();
  await tap(page.getByRole('dialog'), 'Close');
  await tap(page, 'Back');
  await tap(page, 'Terminal on atlas');
  const terminal = await terminalOf(page);
  await terminal.atPrompt();
  await terminal.focus();
  return terminal;
}

export const status = (page, words) =>
  expect(page.getByRole('status').filter({ hasText: new RegExp(`^${words}$`) })).toBeVisible();

export async function closeTab(page, answer) {
  await tap(page, 'More');
  await tap(page, 'Close tab');
  if (answer) await tap(page.getByRole('dialog', { name: 'Close this tab?' }), answer);
}
