import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import xterm from '@xterm/headless';
import { buildSync } from 'esbuild';
import { nodeShellStarter } from '../../dev/cluster/consoles/access.mjs';
import { homeOf } from '../../dev/cluster/consoles/machines.mjs';
import { test as base, expect } from './browser.mjs';

// The app's shell and the page's drawing, without a browser, on the demo's real terminals.

const [bundle] = buildSync({
  stdin: {
    contents: `export { createShell } from '@/src/console/terminal/shell';
      export { createOutput } from '@/webviews/terminal/output';`,
    resolveDir: path.join(import.meta.dirname, '../..'),
  },
  bundle: true,
  globalName: 'parts',
  write: false,
}).outputFiles;
const { createShell, createOutput } = new Function(`${bundle.text}; return parts;`)();

export const eventually = (read) => expect.poll(read, { intervals: [10, 25, 50], timeout: 40_000 });

/** A link that a test can `close` now, or after `bytesIn` more have arrived or `bytesOut` have left. */
function linkTo(terminal) {
  const stream = new PassThrough();
  const chunks = stream[Symbol.asyncIterator]();
  const whileOpen = (action) => (value) => stream.writableEnded || action(value);
  const link = {
    user: 'root@pam',
    bytesIn: Infinity,
    bytesOut: Infinity,
    bytesRead: 0,
    async read() {
      const { value } = await chunks.next();
      if (!value) return null;
      if (link.bytesPerMs) await sleep(value.length / link.bytesPerMs);
      link.bytesRead += value.length;
      return value.toString('base64');
    },
    write: whileOpen((bytes) => {
      terminal.write(Buffer.from(bytes.slice(0, Math.max(0, link.bytesOut)), 'latin1'));
      // What did leave is given time to arrive.
      if ((link.bytesOut -= bytes.length) <= 0) setTimeout(link.close, 300);
    }),
    resize: whileOpen(({ cols, rows }) => terminal.resize(cols, rows)),
    keepAlive() {},
    close: whileOpen(() => stream.end() && terminal.kill('SIGHUP')),
    /** Ends only the phone's side, as when it changes network. */
    abandon: () => stream.end(),
  };
  terminal.onData(
    whileOpen((bytes) => {
      stream.write(bytes.subarray(0, link.bytesIn));
      if ((link.bytesIn -= bytes.length) <= 0) link.close();
    }),
  );
  terminal.onExit(() => stream.end());
  return link;
}

function openTab(world, node, { resumable = true, ...start }) {
  const size = { cols: 60, rows: 20 };
  const terminal = new xterm.Terminal({ ...size, scrollback: 10_000, allowProposedApi: true });
  const nothing = () => {};
  const page = createOutput(terminal, {
    skippedNote: nothing,
    onModes: nothing,
    onReplayEnd: nothing,
  });
  const tab = { terminal, links: 0, notes: [], online: true };

  async function openLink() {
    if (!tab.online) throw { kind: 'unreachable' };
    tab.links += 1;
    tab.link = linkTo(nodeShellStarter({ world, user: { id: 'root@pam' }, params: { node } })());
    return tab.link;
  }
  const shell = createShell({
    start,
    app: {
      openLink,
      probe: async () => tab.online,
      randomToken: () => crypto.randomUUID().slice(-12),
      wantsResumable: () => resumable,
      isOtherNode: () => node !== 'atlas',
      closeTab: () => (tab.closed = true),
      readLogin: nothing,
      rememberShell: nothing,
      forgetShell: nothing,
      noteCommand: nothing,
    },
    output(items) {
      tab.notes.push(...items.flatMap(({ note }) => note ?? []));
      page.write(items);
    },
    onChange: (view) => (tab.view = view),
  });

  let typing = false;
  terminal.onData((text) => {
    const bytes = Buffer.from(text).toString('latin1');
    if (typing || !page.isReplay()) shell.send('keys', { bytes, typed: typing });
  });
  const asUser = (method) => (text) => {
    typing = true;
    terminal.input(method(text));
    typing = false;
  };

  shell.send('resize', { size });
  shell.send('connect');
  return Object.assign(tab, shell, {
    type: asUser((text) => text),
    run: asUser((command) => `${command}\r`),
    paste: asUser((text) => {
      const lines = text.replaceAll('\n', '\r');
      return terminal.modes.bracketedPasteMode ? `\x1b[200~${lines}\x1b[201~` : lines;
    }),
    /** The scrollback and the screen. */
    text(buffer = terminal.buffer.active) {
      const line = (_, row) => buffer.getLine(row).translateToString().trimEnd();
      return Array.from({ length: buffer.length }, line).join('\n').trimEnd();
    },
    shows: (pattern) => eventually(() => tab.text().slice(-4000)).toMatch(pattern),
    is: (view) => eventually(() => tab.view).toMatchObject(view),
    async goOffline() {
      tab.online = false;
      tab.link.close();
      await tab.is({ status: 'resuming' });
    },
    async goOnline() {
      tab.online = true;
      shell.send('check');
      await tab.is({ attached: true });
    },
  });
}

export const test = base.extend({
  nodes: async ({ startCluster }, provide) => {
    const { world } = await startCluster();
    const tabs = [];
    const file = (name, node = 'atlas') => path.join(homeOf(world, node), name);
    const open = (node = 'atlas', start = {}) => tabs[tabs.push(openTab(world, node, start)) - 1];
    await provide({
      world,
      file,
      open,
      write: (name, text = '') => writeFileSync(file(name), text),
      async atPrompt(node) {
        const tab = open(node);
        await tab.is({ attached: true });
        await eventually(tab.isIdle).toBe(true);
        return tab;
      },
      /** What an app restart leaves of a tab: only the id of its shell. */
      async restart(tab, whileAway) {
        const { resumeId } = tab.view;
        tab.send('close');
        await whileAway?.();
        const next = open('atlas', { resumeId });
        await next.is({ attached: true });
        return next;
      },
    });
    tabs.forEach((tab) => tab.send('close'));
  },
});
