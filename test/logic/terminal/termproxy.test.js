import fc from 'fast-check';
import { createInputParser } from '@/dev/cluster/consoles/inputParser.mjs';
import { utf8Bytes } from '@/src/domain/utf8Bytes';
import { openTermproxy } from '@/src/proxmox/termproxy';
import { versionAtLeast } from '@/src/proxmox/version';
import { cutAt } from '../../support/cutAt';
import { readReference, referenceDir } from '../../support/reference.mjs';

const GRANT = { port: '5900', ticket: 'PVEVNC:a+b/c=', user: 'root@pam' };

async function open({ incoming, version = '9.1.9', grant = GRANT, size }) {
  const sent = [];
  const socket = {
    send: (frame) => sent.push(Buffer.from(frame, 'base64')),
    read: async () => incoming.shift() ?? null,
    close() {},
  };
  const client = {
    post: async () => grant,
    openSocket: async () => socket,
    since: (wanted) => versionAtLeast(version, wanted),
  };
  return { sent, link: await openTermproxy(client, { node: 'pve1' }, () => size) };
}

async function readAll(link) {
  const chunks = [];
  for (let chunk; (chunk = await link.read()) !== null;) chunks.push(Buffer.from(chunk, 'base64'));
  return Buffer.concat(chunks).toString();
}

function received(flavour, frames) {
  const data = [];
  const parse = createInputParser({
    flavour,
    onData: (bytes) => data.push(bytes),
    onResize() {},
    onFatal: () => data.push(Buffer.from('[died]')),
  });
  frames.forEach(parse);
  return Buffer.concat(data).toString();
}

const anyText = fc
  .tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.constantFrom(1, 300, 3000))
  .map(([text, count]) => text.repeat(count));
const cuts = fc.array(fc.oneof(fc.nat(4), fc.nat()));

test('output cut at any bytes arrives whole, without the OK', async () => {
  await fc.assert(
    fc.asyncProperty(anyText, cuts, async (text, places) => {
      const { link } = await open({
        incoming: cutAt(utf8Bytes(`OK${text}`), places).map((piece) => btoa(piece)),
      });
      expect(await readAll(link)).toBe(text);
    }),
    { seed: 3 },
  );
});

test.each([
  ['rust', '9.1.9'],
  ['perl', '5.4-15'],
])(
  'input cut at any bytes that the %s termproxy can bear arrives whole',
  async (flavour, version) => {
    await fc.assert(
      fc.asyncProperty(anyText, cuts, async (text, places) => {
        const { link, sent } = await open({ incoming: [btoa('OK')], version });
        link.write(utf8Bytes(text));
        const stream = Buffer.concat(sent.slice(1)).toString('latin1');
        const header = flavour === 'rust' ? /^0:\d+:/.exec(stream)[0] : '';
        const reads = [header, ...cutAt(stream.slice(header.length), places)];
        expect(
          received(
            flavour,
            reads.map((read) => Buffer.from(read, 'latin1')),
          ),
        ).toBe(text);
        expect(Math.max(...sent.map((frame) => frame.length))).toBeLessThanOrEqual(16 * 1024);
      }),
      { seed: 5 },
    );
  },
);

test('6.2, which may run either termproxy, gets a paste that both can read', async () => {
  const { link, sent } = await open({ incoming: [btoa('OK')], version: '6.2-4' });
  const text = '0:1:'.repeat(50_000);
  link.write(text);
  expect(['rust', 'perl'].map((flavour) => received(flavour, sent.slice(1)))).toEqual([text, text]);
});

test('the size travels with the auth line, and a silent hang-up is a refusal', async () => {
  const { sent } = await open({ incoming: [btoa('OK')], size: { cols: 52, rows: 34 } });
  expect(sent.map(String)).toEqual(['root@pam:PVEVNC:a+b/c=\n1:52:34:']);
  await expect(open({ incoming: [] })).rejects.toMatchObject({ kind: 'consoleRefused' });
});

(referenceDir ? describe : describe.skip)('recordings of the real termproxy', () => {
  const payloads = ({ frames }, wanted) =>
    frames
      .filter(({ direction, opcode }) => direction === wanted && opcode <= 2)
      .map(({ payload }) => payload);

  test('the client sends the recorded frames and reads the recorded output', async () => {
    const recording = readReference('transcripts/node-shell.json');
    const { link, sent } = await open({
      incoming: payloads(recording, 'server-to-client'),
      grant: recording.response,
    });
    link.resize({ cols: 45, rows: 30 });
    link.write(utf8Bytes('stty size; echo é日😀\r'));
    link.write("printf '\\xe6\\x97'; sleep .1; printf '\\xa5\\n'\r");
    link.keepAlive();
    link.write('exit\r');
    link.write('\r');
    expect(sent.map((frame) => frame.toString('base64'))).toEqual(
      payloads(recording, 'client-to-server'),
    );
    expect(await readAll(link)).toMatch(
      /^\x1b\[\?2004hroot@pve1:~# [^]*30 45\r\né日😀\r\n[^]*\r日\r\n[^]*exit\r\n$/,
    );
  });

  test('the demo server loses exactly what the real one lost', () => {
    const recording = readReference('transcripts/split-and-merged.json');
    const decoded = (direction) =>
      payloads(recording, direction).map((payload) => Buffer.from(payload, 'base64'));
    expect(received('rust', decoded('client-to-server').slice(1))).toBe(
      decoded('server-to-client').slice(2).join(''),
    );
  });
});
