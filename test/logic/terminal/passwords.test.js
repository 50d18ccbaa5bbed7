import fc from 'fast-check';
import { ACCEPTED, atKnownPrompt, inEditor, PROMPT, READING } from '../../support/echoScreen';

const UP = '\x1b[A';
const NEXT_PROMPT = READING + PROMPT;

/** Each of these leaves the user typing a password. */
const SITUATIONS = {
  'before Enter is answered': (screen) => screen.type('su\r'),

  'when the link stalls after Enter'(screen) {
    screen.type('su\r');
    screen.wait(60_000);
  },

  'at its prompt': (screen) => screen.exchange('su\r', `su${ACCEPTED}Password: `),

  'after the kernel echoed its start, while the program was still starting'(screen) {
    screen.exchange('ssh b\r', `ssh b${ACCEPTED}`);
    [...'hunter'].forEach((key) => screen.exchange(key));
  },

  'after the kernel echoed its start in tmux, which keeps bracketed paste on'(screen) {
    screen.exchange('ssh b\r', 'ssh b\r\n==> Connecting... ');
    [...'hunter'].forEach((key) => screen.exchange(key));
  },

  'when it begins like the command'(screen) {
    screen.type('su\rsu');
    screen.wait(300);
    [...'su'].forEach(screen.output);
  },

  'when it begins like a command whose first keys are long overdue'(screen) {
    screen.exchange('w\r', `w${ACCEPTED}`);
    screen.type('s');
    screen.wait(5000);
    screen.output(NEXT_PROMPT);
    screen.type('u\rs');
    screen.output('s');
  },

  'when it is asked for on a line that begins like a prompt'(screen) {
    screen.exchange('git\r', 'git\r\n# Password for bob: ');
    screen.exchange('hunter');
  },

  'when it begins like a command from the history'(screen) {
    screen.type('w\r', UP, '\rsu');
    screen.wait(300);
    [`w${ACCEPTED}${NEXT_PROMPT}`, 's', 'u'].forEach(screen.output);
  },

  'when a command from the history looks like one that is typed after it'(screen) {
    screen.exchange('su\r', `su${ACCEPTED}Password: `);
    screen.type('pw\r', UP, '\rsu\r');
    [`\r\n${NEXT_PROMPT}`, 'su', ACCEPTED + NEXT_PROMPT].forEach(screen.output);
  },

  'when the prompt of an earlier command arrives'(screen) {
    screen.type('w\rsu\r');
    screen.wait(300);
    screen.output(`w${ACCEPTED}${NEXT_PROMPT}`);
  },

  'when the shell prompts again before it has had the command'(screen) {
    screen.type('su\r');
    screen.output(ACCEPTED + NEXT_PROMPT);
  },

  'when it begins with the star that masks it'(screen) {
    screen.exchange('unlock\r', `unlock${ACCEPTED}${READING}key@vault> `);
    screen.exchange('*');
    screen.exchange('\x7f', '\b \b');
  },

  'when Tab asks for it'(screen) {
    screen.exchange('scp b:');
    screen.exchange('\t', 'Kennwort: ');
  },

  'after a click on another pane': (screen) => screen.type('\x1b[<0;5;5M'),

  'at a copy of the prompt': (screen) => screen.exchange('git\r', `git${ACCEPTED}${PROMPT}`),

  'at a copy of the prompt that echoes at first'(screen) {
    screen.exchange('git\r', `git${ACCEPTED}${PROMPT}`);
    screen.exchange('hunter');
  },

  'at a new prompt that echoes at first'(screen) {
    screen.exchange('git\r', `git${ACCEPTED}admin@switch# `);
    screen.exchange('hunter');
  },

  'at an exact copy of the prompt, as read -es prints it'(screen) {
    screen.exchange('ask\r', `ask${ACCEPTED}${NEXT_PROMPT}`);
  },

  'at an exact copy of the prompt, from inside an everyday command'(screen) {
    screen.exchange('echo $(ask)\r', `echo $(ask)${ACCEPTED}${NEXT_PROMPT}`);
  },

  'at any prompt after stty -echo'(screen) {
    screen.exchange(UP, 'stty -echo');
    screen.exchange('\r', ACCEPTED + NEXT_PROMPT);
    screen.exchange('\r', `\x1b[?2004l\r${NEXT_PROMPT}`);
  },

  'after more keys than are remembered': (screen) => screen.type(`su\r${'x'.repeat(500)}`),

  'after pasted lines': (screen) => screen.type('\x1b[200~su\r\x1b[201~'),
};

test.each(Object.keys(SITUATIONS))('a password is not shown %s', (name) => {
  const screen = atKnownPrompt();
  SITUATIONS[name](screen);
  screen.type('SECRET');
  expect(screen.guessed()).not.toMatch(/[A-Z]/);
});

test('half a password is not shown at the prompt that follows a timeout', () => {
  const screen = atKnownPrompt();
  screen.exchange('sudo ls\r', `sudo ls${ACCEPTED}Password: `);
  screen.type('topSECRET');
  screen.output(`\r\n${NEXT_PROMPT}`);
  screen.type('to');
  expect(screen.guessed()).toBe('to');
  screen.output('t');
  expect(screen.guessed()).not.toMatch(/[A-Z]/);
});

test('a password is not shown when typed ahead for a command in vim', () => {
  const screen = inEditor();
  screen.type('b', '\x1b', ':w !sudo tee %\rb');
  screen.output('b');
  screen.type('SECRET');
  expect(screen.guessed()).toBe('');
});

test('a password is not shown on the screen of an editor whose ssh connection broke', () => {
  const screen = inEditor();
  screen.output(`\r\n${NEXT_PROMPT}`);
  screen.exchange('sudo ls\r', 'sudo ls\r\n');
  screen.type('SECRET');
  expect(screen.guessed()).toBe('');
  screen.output('\x1b[?2004l\r');
  screen.type('SECRET');
  expect(screen.guessed()).toBe('');
});

test('a password is not shown in the tmux pane above an editor', () => {
  const screen = inEditor();
  screen.output(`\x1b[4H${'─'.repeat(40)}\x1b[H➜ `);
  screen.exchange('su');
  screen.exchange('\r', '\r\n');
  screen.type('SECRET');
  expect(screen.guessed()).toBe('');
});

/** A shell whose commands take a step to start. Until then the kernel echoes, but not the secret. */
function createServer({ reading, accepted }) {
  let state = 'shell';
  let command = '';
  const unread = [];
  const prompt = reading + PROMPT;

  const steps = {
    shell(key = '') {
      if (key === '\r') {
        state = 'starting';
        return accepted;
      }
      const text = key === UP ? 'su' : key;
      command += text;
      return text;
    },
    starting() {
      state = command.startsWith('su') ? 'password' : 'shell';
      command = '';
      return state === 'shell' ? prompt : 'Kennwort: ';
    },
    password(key) {
      if (key !== '\r') return '';
      state = 'shell';
      return `\r\n${prompt}`;
    },
  };

  return {
    receive(key) {
      unread.push(key);
      return state === 'starting' ? key.replace(UP, '^[[').replace('\r', '\r\n').toLowerCase() : '';
    },
    step: () => steps[state](state === 'starting' ? undefined : unread.shift()),
  };
}

const passwordKeys = fc.stringMatching(/^[sudo]{0,3}[A-Z]{2,4}$/).map((text) => [...text, '\r']);
const commandKeys = fc.oneof(
  fc.constantFrom('\r', 'ls\r', 'du\r').map((text) => [...text]),
  fc
    .tuple(fc.constantFrom([...'su\r'], [...'sudo\r'], [UP, '\r']), passwordKeys)
    .map((parts) => parts.flat()),
);
const events = fc.array(
  fc.tuple(
    fc.constantFrom('press', 'press', 'arrive', 'run', 'draw', 'drawAll', 'wait', 'settle'),
    fc.integer({ min: 1, max: 6 }),
  ),
  { minLength: 60, maxLength: 120 },
);

test.each([
  ['bash', { reading: READING, accepted: ACCEPTED }],
  ['tmux', { reading: '', accepted: '\r\n' }],
])('in %s, no timing of keys, link and programs shows a password', (_, dialect) => {
  let guesses = 0;
  fc.assert(
    fc.property(fc.array(commandKeys, { minLength: 6 }), events, (commands, happenings) => {
      const screen = atKnownPrompt();
      const server = createServer(dialect);
      const [untyped, inFlight] = [commands.flat(), []];
      let output = '';

      function draw(length) {
        screen.output(output.slice(0, length));
        output = output.slice(length);
      }
      const act = {
        press() {
          const keys = untyped.splice(0, 1);
          screen.type(...keys);
          inFlight.push(...keys);
        },
        arrive: () => (output += inFlight.splice(0, 1).map(server.receive).join('')),
        run: () => (output += server.step()),
        draw: () => draw(1),
        drawAll: () => draw(output.length),
        wait: () => screen.wait(70),
        settle: () => ['wait', 'arrive', 'run', 'drawAll'].forEach((name) => act[name]()),
      };

      for (const [name, times] of happenings) {
        for (let count = 0; count < times; count += 1) {
          act[name]();
          const guessed = screen.guessed();
          if (/[A-Z]/.test(guessed)) return false;
          if (guessed) guesses += 1;
        }
      }
      return true;
    }),
    { seed: 14, numRuns: 400 },
  );
  expect(guesses).toBeGreaterThan(200);
});
