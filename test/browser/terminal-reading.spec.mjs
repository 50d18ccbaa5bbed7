import { enterCluster } from '../../dev/drive.mjs';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { openShell } from '../support/terminal.mjs';

let terminal;
test.beforeEach(async ({ page, startCluster, enter }) => {
  await enter(await startCluster());
  terminal = await openShell(page);
});

const topLine = async () => Number((await terminal.lines())[0]);
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const choose = (page, name) => page.getByRole('menuitem', { name }).tap();

/** The menu follows the selection, and a tap made as it moves would be lost. */
async function copyAll(page) {
  const place = () => page.getByRole('menu').boundingBox();
  const before = await place();
  await choose(page, 'Select all');
  await expect.poll(place).not.toEqual(before);
  await choose(page, 'Copy');
}

test('the scrollback glides, holds still under new output, and jumps back', async ({ page }) => {
  await terminal.run(
    'seq 9000; printf idle; until [ -e go ]; do sleep 0.1; done; seq 9001 9500; touch done',
  );
  await terminal.shows(/9000\nidle$/);
  const bottom = await topLine();
  await terminal.swipe(300);
  await expect.poll(topLine).toBeLessThan(bottom - 15);
  const held = await topLine();

  await tap(page, 'New shell');
  await tap(page, 'atlas');
  await terminal.atPrompt();
  await terminal.focus();
  await terminal.run('touch go; until [ -e done ]; do sleep 0.1; done; echo fin$((1))');
  await terminal.shows('fin1');
  await page.getByRole('tab', { name: 'atlas', exact: true }).tap();
  await expect.poll(topLine).toBe(held);

  await terminal.swipe(300, { fling: true });
  await expect.poll(topLine).toBeLessThan(held - 80);
  await tap(page, 'Jump to bottom');
  await terminal.shows('9500');
  await expect(button(page, 'Jump to bottom')).toBeHidden();
});

test('a swipe scrolls less and htop, and a tap clicks', async ({ page }) => {
  await terminal.run('seq 500 | less');
  await expect.poll(topLine).toBe(1);
  await terminal.swipe(-300);
  await expect.poll(topLine).toBeGreaterThan(15);
  await terminal.type('q');
  await terminal.atPrompt();

  await terminal.run(
    '(for i in $(seq 150); do sleep 600 & done; htop -p $(jobs -p | paste -sd,); kill $(jobs -p))',
  );
  const firstPid = async () =>
    parseInt(
      (await terminal.lines()).find((line) => /^ *\d+ \S+ +\d+ +-?\d+ /.test(line)),
      10,
    );
  await expect.poll(firstPid).toBeGreaterThan(0);
  const before = await firstPid();
  await terminal.swipe(-300);
  await expect.poll(firstPid).not.toBe(before);
  const { x, y } = await terminal.pointOf('Help');
  await page.touchscreen.tap(x, y);
  await terminal.shows('CPU usage bar');
});

test('a long press selects a word, and its handle widens the selection', async ({ page }) => {
  await terminal.run('clear; echo "full: /mnt/pve/backup-nfs 97% used"');
  await terminal.shows(/^full.*\nroot@atlas/);
  await terminal.hold(await terminal.pointOf('backup'));
  await choose(page, 'Copy');
  await expect.poll(() => clipboard(page)).toBe('/mnt/pve/backup-nfs');

  await terminal.hold(await terminal.pointOf('backup'));
  const handle = await terminal.frame.locator('.handle').last().boundingBox();
  const from = { x: handle.x + 22, y: handle.y + 22 };
  const shift = (await terminal.pointOf('%')).x - (await terminal.pointOf('nfs', 2)).x;
  await terminal.move([[from, { ...from, x: from.x + shift }]]);
  await choose(page, 'Copy');
  await expect.poll(() => clipboard(page)).toBe('/mnt/pve/backup-nfs 97%');

  await terminal.hold(await terminal.pointOf('used'));
  await copyAll(page);
  await expect.poll(() => clipboard(page)).toMatch(/^full: .* used\nroot@atlas/);
});

test('Find starts at the newest match and steps both ways', async ({ page }) => {
  await terminal.run('clear; for i in 1 2 3; do echo fault-$i; seq 100; done');
  await terminal.shows(/100\nroot/);
  await tap(page, 'More');
  await tap(page, 'Find');
  await page.getByRole('textbox', { name: 'Find' }).fill('FAULT');
  await expect(text(page, '3 of 3')).toBeVisible();
  await terminal.shows('fault-3');
  await tap(page, 'Previous');
  await terminal.shows('fault-2');
  await tap(page, 'Next');
  await terminal.shows('fault-3');
  await page.getByRole('textbox', { name: 'Find' }).fill('absent');
  await expect(text(page, 'No match')).toBeVisible();
});

test('Find counts a line of 450 KB, and follows live output', async ({ page }) => {
  await terminal.run(
    "clear; yes 123456789Z | head -45000 | tr -d '\\n'; while sleep 0.2; do printf Q; done",
  );
  await terminal.shows(/Q\n?Q/);
  await tap(page, 'More');
  await tap(page, 'Find');
  const field = page.getByRole('textbox', { name: 'Find' });
  await field.fill('9z');
  await expect(text(page, '999+')).toBeVisible();

  await field.fill('q');
  const tally = async () =>
    (await text(page, /^\d{1,3} of \d{1,3}$/).innerText()).split(' of ').map(Number);
  const [current, count] = await tally();
  await expect.poll(async () => (await tally())[1]).toBeGreaterThan(count);
  expect((await tally())[0]).toBe(current);
  expect(current).toBeGreaterThan(0);
  await expect(terminal.frame.locator('.matches .current')).toHaveCount(1);
});

test('the shell goes on after endless accents and huge repeat counts', async () => {
  await terminal.run(
    String.raw`printf e; yes $'\u0301' | head -100000 | tr -d '\n'; printf 'x\e[2000000000%s' b S L; echo; echo fin$((1))`,
  );
  await terminal.shows(/fin1\nroot@atlas:~#$/);
});

test('rotating and pinching tell the server, and the size of type is remembered', async ({
  page,
}) => {
  // A turn or a pinch passes through several sizes, so the server is asked over and over.
  await terminal.run('while sleep 0.2; do printf "\\e[H\\e[J%s" "$(stty size)"; done');
  const serverAgrees = () =>
    expect(async () => {
      const { cols, rows } = await terminal.size();
      expect((await terminal.lines())[0]).toBe(`${rows} ${cols}`);
    }).toPass({ timeout: 20_000 });
  const columns = async () => (await terminal.size()).cols;
  const upright = await columns();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(columns).toBeGreaterThan(100);
  await serverAgrees();
  const topOf = async (key) => (await button(page, key).boundingBox()).y;
  await expect.poll(async () => (await topOf('Esc')) - (await topOf('Tab'))).toBe(0);

  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(columns).toBe(upright);
  await terminal.move(
    [-1, 1].map((side) => [60, 90].map((reach) => ({ x: 195 + side * reach, y: 400 }))),
  );
  await expect.poll(columns).toBeLessThan(upright * 0.72);
  await expect.poll(() => page.evaluate(() => localStorage['quorate.terminal'])).toBeDefined();
  await serverAgrees();

  const enlarged = await columns();
  await page.reload();
  await enterCluster(page, 'Home lab');
  await tap(page, 'Terminal on atlas');
  await expect.poll(columns).toBe(enlarged);
});

test('a link shows where it really leads before it opens', async ({ page }) => {
  await terminal.run(
    String.raw`clear; printf '\e]8;;https://real.test/\ahttps://shown\e]8;;\a\nhttps://plain.test/a?b=1\n'`,
  );
  await terminal.shows(/^https:..shown/);
  for (const [words, address] of [
    ['shown', 'https://real.test/'],
    ['plain', 'https://plain.test/a?b=1'],
  ]) {
    const { x, y } = await terminal.pointOf(words);
    await page.touchscreen.tap(x, y);
    await expect(page.getByRole('dialog', { name: 'Open this link?' })).toContainText(address);
    await tap(page, 'Cancel');
    await expect(page.locator('[role=dialog]')).toHaveCount(0);
  }
  expect(page.context().pages()).toHaveLength(1);
});

test('output can neither read nor replace the clipboard', async ({ page }) => {
  await page.evaluate(() => navigator.clipboard.writeText('secret'));
  // The cursor report that follows shows that the terminal does answer harmless questions.
  await terminal.run(
    String.raw`clear; read -rsdR -p $'\e]52;c;?\a\e]52;c;ZXZpbA==\a\e[6n' a; printf '<%q>\n' "$a"`,
  );
  await terminal.shows(String.raw`<$'\E[1;1'>`);
  expect(await clipboard(page)).toBe('secret');
});

test('true colour shows, and CJK and emoji take two cells', async () => {
  await terminal.run(
    String.raw`clear; IFS=';' read -rsdR -p $'\e[38;2;250;128;14m日😀┼\e[0m\e[6n' _ c; echo " column $c"`,
  );
  await terminal.shows('column 6');
  await expect(terminal.screen.getByText('┼')).toHaveCSS('color', 'rgb(250, 128, 14)');
});

test('Ctrl+C ends a flood, and a long listing keeps its last 10,000 lines', async ({ page }) => {
  await terminal.run('yes');
  await terminal.shows(/^y\ny\n/);
  await page.keyboard.press('Control+c');
  await terminal.atPrompt();

  await terminal.run('seq 300000');
  await terminal.shows(/300000\nroot/);
  await terminal.hold(await terminal.pointOf('299990'));
  await copyAll(page);
  const last = Array.from({ length: 10_000 }, (_, index) => 290_001 + index).join('\n');
  await expect.poll(async () => (await clipboard(page)).includes(last)).toBe(true);
});

test('half of a split screen keeps the tabs, the menu and room to compose', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await terminal.fitted();
  await expect(button(page, 'More')).toBeInViewport({ ratio: 1 });
  await tap(page, 'More');
  await tap(page, 'Compose');
  const field = await page.getByRole('textbox', { name: 'Compose' }).boundingBox();
  expect(field.width).toBeGreaterThan(150);
});
