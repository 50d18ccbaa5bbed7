import { startSlowLink } from '../../dev/bench/terminal/slowLink.mjs';
import { openShell } from './terminal.mjs';

const ROUND_TRIP_MS = 300;

/** Runs in the terminal's page, and notes every guess, however briefly it is drawn. */
function recordGuesses(layer) {
  const guesses = [];
  new MutationObserver(() => {
    const guess = layer.textContent.trim();
    const screen = layer.parentElement.querySelector('.xterm-rows').textContent;
    if (guess) guesses.push({ guess, screen });
  }).observe(layer, { childList: true });
  return guesses;
}

/** A fixture: a shell over a slow link, at an empty prompt that is known to echo. */
export async function slowShell({ page, startCluster, enter }, provide) {
  const cluster = await startCluster();
  const link = await startSlowLink(cluster.port, ROUND_TRIP_MS);
  await enter(cluster, 'root', { port: link.port });
  const terminal = await openShell(page);

  async function clear() {
    await terminal.type('clear');
    await terminal.shows(/# clear$/);
    await page.keyboard.press('Enter');
    await terminal.shows(/^root@atlas:~#$/);
  }
  await clear();

  const guess = terminal.frame.locator('.tab.active .guess');
  const record = await guess.evaluateHandle(recordGuesses);
  const takeGuesses = () => record.evaluate((guesses) => guesses.splice(0));
  await provide({ ...terminal, cluster, clear, guess, takeGuesses });
  link.close();
}
