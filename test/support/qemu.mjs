import { spawn, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PROGRAM = 'qemu-system-x86_64';
const KEEP_ALIVE = '03000000000000010001';

export const hasQemu = () => !spawnSync(PROGRAM, ['--version']).error;

// A whole guest: it prints ">", then echoes each key to the screen and to QEMU's debug port.
const BOOT_CODE = [
  'b80300cd10', // text mode, cleared
  'b401b90726cd10', // no cursor, whose blinking would change the picture
  'b03e', // ">"
  'e6e9', // again: write to the debug port
  'b40ebb0700cd10', // write to the screen
  '31c0cd16', // wait for a key
  'ebf1', // go to again
].join('');

/** Real QEMU without a network, its VNC on loopback behind a password. */
export async function startQemu(folder) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'boot.img'), BOOT_CODE.padEnd(1020, '0') + '55aa', 'hex');
  const options = `-nodefaults -nic none -m 32 -vga std -display none -qmp stdio
    -drive file=boot.img,format=raw -debugcon file:typed -vnc 127.0.0.1:200,to=999,password=on`;
  const qemu = spawn(PROGRAM, options.split(/\s+/), {
    cwd: folder,
    stdio: ['pipe', 'pipe', 'inherit'],
  });

  const waiting = [];
  createInterface(qemu.stdout).on('line', (line) => {
    const reply = JSON.parse(line);
    if (reply.return) waiting.shift()(reply.return);
  });
  const ask = (execute, given = {}) =>
    new Promise((resolve) => {
      waiting.push(resolve);
      qemu.stdin.write(`${JSON.stringify({ execute, arguments: given })}\n`);
    });

  await ask('qmp_capabilities');
  const { service } = await ask('query-vnc');
  let lastHeard;
  let answeredKeepAlives = 0;

  return {
    typed: () => readFileSync(path.join(folder, 'typed'), 'latin1'),
    answeredKeepAlives: () => answeredKeepAlives,
    stop: () => qemu.kill(),

    /** As Proxmox does: a new password for each link, then a plain pipe. */
    async serveVnc(link, password) {
      await ask('set_password', { protocol: 'vnc', password });
      const socket = connect(Number(service), '127.0.0.1');
      socket.on('data', link.send).on('close', link.end).on('error', link.end);
      link.on('data', (bytes) => socket.write(bytes)).on('close', () => socket.destroy());
      link.on('data', (bytes) => (lastHeard = bytes.toString('hex')));
      socket.on('data', () => lastHeard === KEEP_ALIVE && (answeredKeepAlives += 1));
    },
  };
}
