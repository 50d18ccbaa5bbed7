import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { listenOnLoopback } from '../../dev/loopback.mjs';

// Stands in for the phone's web view, and keeps what the page posts or throws.
const BRIDGE = `<script>
window.posted = [];
window.ReactNativeWebView = { postMessage: (text) => posted.push(JSON.parse(text)) };
onerror = (message) => posted.push({ type: 'error', message });
onunhandledrejection = ({ reason }) => onerror(String(reason));
</script>`;

export const eventually = (check) => expect(check).toPass({ timeout: 30_000 });

export const builtPage = (name) =>
  JSON.parse(readFileSync(new URL(`../../webviews/built/${name}.json`, import.meta.url), 'utf8'));

/** WebKitGTK on a virtual screen, driven by WebDriver. */
export async function startWebKit() {
  const unused = await listenOnLoopback(createServer());
  unused.close();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${unused.port}`], {
    detached: true,
    stdio: 'ignore',
  });
  await once(driver, 'spawn');
  let html;
  const site = await listenOnLoopback(
    createServer((_, response) => response.setHeader('Content-Type', 'text/html').end(html)),
  );
  function stop() {
    site.close();
    process.kill(-driver.pid);
  }

  let url = `http://127.0.0.1:${unused.port}/session`;
  async function command(path, body) {
    const reply = await fetch(url + path, { method: 'POST', body: JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  try {
    await eventually(async () => {
      const { sessionId } = await command('', { capabilities: {} });
      url += `/${sessionId}`;
    });
  } catch (error) {
    stop();
    throw error;
  }

  const evaluate = (run, ...args) =>
    command('/execute/sync', { script: `return (${run})(...arguments)`, args });
  const posted = async (wanted) =>
    (await evaluate(() => window.posted)).filter(({ type }) => type === wanted);

  return {
    stop,
    evaluate,
    posted,
    send: (message) => evaluate((sent) => void window.receiveFromApp(sent), message),

    async load(page) {
      html = page.replace('<body>', `<body>${BRIDGE}`);
      await command('/url', { url: `http://127.0.0.1:${site.port}/` });
      await eventually(async () => expect(await posted('ready')).toHaveLength(1));
    },

    type(text) {
      const actions = [...text].flatMap((value) => [
        { type: 'keyDown', value },
        { type: 'keyUp', value },
      ]);
      return command('/actions', { actions: [{ type: 'key', id: 'keyboard', actions }] });
    },
  };
}
