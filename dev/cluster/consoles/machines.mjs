import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ApiFailure } from '../ApiFailure.mjs';

const BASHRC = String.raw`
PS1='\[\e[32m\]root@'$DEMO_HOST'\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]# '
alias ls='ls --color=auto' grep='grep --color=auto'
`;

// /etc/profile has just replaced the PATH that leads to the demo's tools.
const PROFILE = `
PATH=$HOME/.bin:$PATH
[ -z "$BASH" ] || . ~/.bashrc
`;

const LOGIN = String.raw`
trap 'echo; exec bash -c "$BASH_EXECUTION_STRING"' INT
stty echo
while read -r -p "$DEMO_HOST login: " name && read -r -s -p 'Password: ' password; do
  echo
  [ "$name" = root ] && [ "$password" = "$DEMO_PASSWORD" ] && exec "$SHELL"
  printf '\nLogin incorrect\n'
done`;

const toolScript = (command, output) => `#!/bin/sh
[ "$1" = ${command.split(' ')[1]} ] || { echo 'The demo knows only "${command}".' >&2; exit 1; }
cat <<'OUTPUT'
${output}
OUTPUT
`;

/** node-pty is optional, because on Linux it has to be compiled. */
export function loadPty() {
  try {
    return createRequire(import.meta.url)('node-pty');
  } catch {
    throw new ApiFailure(
      500,
      'Demo shells need node-pty. Install python3, make and g++, then run npm ci.',
    );
  }
}

/** They are made to outlive whatever started them, so they are found by their sockets. */
function endResumableShells(scratch) {
  const { stdout } = spawnSync('pgrep', ['-f', `^dtach -[cn] ${scratch}/`], { encoding: 'utf8' });
  for (const pid of stdout?.match(/\d+/g) ?? []) {
    try {
      process.kill(Number(pid), 'SIGKILL');
    } catch {
      // It has just ended by itself.
    }
  }
}

function scratchFolder(world) {
  if (!world.scratch) {
    world.scratch = mkdtempSync(path.join(tmpdir(), 'quorate-'));
    world.onStop(() => {
      endResumableShells(world.scratch);
      // A program may save one last file as it is hung up on, so the removal waits a moment.
      spawn('sh', ['-c', 'sleep 1; rm -rf -- "$0"', world.scratch], {
        detached: true,
        stdio: 'ignore',
      }).unref();
    });
  }
  return world.scratch;
}

/** Each node and container has a home folder of its own. */
export function homeOf(world, host) {
  const home = path.join(scratchFolder(world), host);
  mkdirSync(path.join(home, '.bin'), { recursive: true });
  for (const [name, text] of Object.entries({ '.bashrc': BASHRC, '.profile': PROFILE }))
    if (!existsSync(path.join(home, name))) writeFileSync(path.join(home, name), text);
  return home;
}

/** A real pseudo-terminal that poses as a node or container. It runs `script`, a login or `shell`. */
export function startMachineTerminal(world, machine) {
  const {
    host,
    password,
    script = password && LOGIN,
    shell = '/bin/bash',
    tools = {},
    env,
  } = machine;
  const home = homeOf(world, host);
  const bin = path.join(home, '.bin');
  for (const [command, output] of Object.entries(tools)) {
    writeFileSync(path.join(bin, command.split(' ')[0]), toolScript(command, output), {
      mode: 0o700,
    });
  }

  return loadPty().spawn(script ? 'bash' : shell, script ? ['-c', script] : [], {
    name: 'xterm-256color',
    cols: 80,
    rows: 20,
    cwd: home,
    encoding: null,
    env: {
      HOME: home,
      PATH: bin + path.delimiter + process.env.PATH,
      SHELL: shell,
      LANG: 'C.UTF-8',
      HISTFILE: '',
      DEMO_HOST: host,
      ...env,
      ...(password && { DEMO_PASSWORD: password }),
    },
  });
}
