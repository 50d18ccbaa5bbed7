import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ApiFailure } from '../ApiFailure.mjs';

// Inner shells note their process id while they live, so that those left in dtach can be ended.
const BASHRC = String.raw`
PS1='\[\e[32m\]root@'$DEMO_HOST'\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]# '
alias ls='ls --color=auto' grep='grep --color=auto'
if [ -n "$DEMO_INNER" ]; then
  : > "$DEMO_SHELLS/$$"
  trap 'rm -f "$DEMO_SHELLS/$$"' EXIT
fi
export DEMO_INNER=1
`;

const LOGIN = String.raw`
trap 'echo; exec bash -c "$BASH_EXECUTION_STRING"' INT
stty echo
while read -r -p "$DEMO_HOST login: " name && read -r -s -p 'Password: ' password; do
  echo
  [ "$name" = root ] && [ "$password" = "$DEMO_PASSWORD" ] && exec bash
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

function scratchFolder(world) {
  if (!world.scratch) {
    world.scratch = mkdtempSync(path.join(tmpdir(), 'quorate-'));
    const shells = path.join(world.scratch, 'shells');
    mkdirSync(shells);
    world.onStop(() => {
      for (const pid of readdirSync(shells)) {
        try {
          process.kill(Number(pid), 'SIGHUP');
        } catch {
          // It has just ended by itself.
        }
      }
      // A program may save one last file as it is hung up on, so the removal waits a moment.
      spawn('sh', ['-c', 'sleep 1; rm -rf -- "$0"', world.scratch], {
        detached: true,
        stdio: 'ignore',
      }).unref();
    });
  }
  return world.scratch;
}

/** A real pseudo-terminal that poses as a node or container, with a home folder of its own. */
export function startMachineTerminal(world, { host, password, tools = {} }) {
  const home = path.join(scratchFolder(world), host);
  const bin = path.join(home, '.bin');
  mkdirSync(bin, { recursive: true });
  if (!existsSync(path.join(home, '.bashrc'))) writeFileSync(path.join(home, '.bashrc'), BASHRC);
  for (const [command, output] of Object.entries(tools)) {
    writeFileSync(path.join(bin, command.split(' ')[0]), toolScript(command, output), {
      mode: 0o700,
    });
  }

  return loadPty().spawn('bash', password ? ['-c', LOGIN] : [], {
    name: 'xterm-256color',
    cols: 80,
    rows: 20,
    cwd: home,
    encoding: null,
    env: {
      HOME: home,
      PATH: bin + path.delimiter + process.env.PATH,
      SHELL: '/bin/bash',
      LANG: 'C.UTF-8',
      HISTFILE: '',
      DEMO_HOST: host,
      DEMO_SHELLS: path.join(world.scratch, 'shells'),
      ...(password && { DEMO_PASSWORD: password }),
    },
  });
}
