import { Terminal } from '@xterm/headless';
import fc from 'fast-check';
import {
  editDraft,
  EMPTY_DRAFT,
  insertInDraft,
  selectionOf,
  withSelection,
} from '@/src/console/shared/draft';
import {
  KEY_CHOICES,
  keyLayout,
  keyNamed,
  ON_A_VM,
  ON_A_VNC_SHELL,
} from '@/src/console/shared/keyLayouts';
import { snippetFields } from '@/src/domain/snippet';
import { encodeKey } from '@/webviews/terminal/keyCodes';
import { lastOutput } from '@/webviews/terminal/lastOutput';
import { lineAt } from '@/webviews/terminal/wordAt';
import { hasKey } from '@/webviews/vnc/keysyms';

const CHOICES = Object.values(KEY_CHOICES).flat();

async function showing(text) {
  const terminal = new Terminal({ cols: 20, rows: 5, scrollback: 10_000, allowProposedApi: true });
  await new Promise((resolve) => terminal.write(text.replaceAll('\n', '\r\n'), resolve));
  return terminal;
}

describe('the key bar', () => {
  test('every key on offer has a code, in a terminal and on a screen', () => {
    const presses = CHOICES.map((name) => keyNamed(name).press).filter(Boolean);
    expect(presses.filter((press) => /^\w\w/.test(encodeKey(press)) || !hasKey(press.key))).toEqual(
      [],
    );
  });

  test('no change takes Esc, Ctrl+C, Tab, Ctrl or Fn off a page', () => {
    const places = keyLayout({})
      .flat(2)
      .map(({ place }) => [place, { tap: '=' }]);
    for (const page of keyLayout(Object.fromEntries(places))) {
      const left = page
        .flat()
        .map(({ tap }) => tap)
        .filter((name) => name !== '=');
      expect(left).toEqual(['Escape', 'Ctrl+C', 'Tab', 'ctrl', 'nextPage', 'keyboard']);
    }
  });

  test.each([ON_A_VM, ON_A_VNC_SHELL])(
    "a screen gets none of the terminal's tools",
    (substitutes) => {
      const names = keyLayout({ '0.0.2': { tap: 'copyOutput', swipe: 'snippets' } }, substitutes)
        .flat(2)
        .flatMap(({ tap, swipe }) => [tap, swipe]);
      expect(names.filter((name) => KEY_CHOICES.tools.includes(name))).toEqual(['paste']);
    },
  );
});

describe('a draft', () => {
  const typed = (text) => insertInDraft(EMPTY_DRAFT, text);

  test('takes symbols and moves, and leaves the other keys to the shell', () => {
    const keys = ['Home', '/', 'Delete', 'End', 'ArrowLeft', '|'];
    expect(keys.reduce(editDraft, typed('abc')).text).toBe('/b|c');
    expect(editDraft(typed('abc'), 'Escape')).toBeUndefined();
    expect(editDraft(EMPTY_DRAFT, 'ArrowLeft')).toBeUndefined();
  });

  test.each([
    ['-', 'a-d'],
    ['Delete', 'ad'],
  ])('%s replaces its selection', (key, text) => {
    expect(editDraft(withSelection(typed('abcd'), { start: 1, end: 3 }), key).text).toBe(text);
  });

  test('never has its cursor inside an emoji', () => {
    const key = fc.constantFrom('ArrowLeft', 'ArrowRight', 'Home', 'Backspace', 'Delete', '-');
    fc.assert(
      fc.property(fc.array(key), (keys) => {
        const draft = keys.reduce((now, each) => editDraft(now, each) ?? now, typed('😀a😀😀'));
        expect(draft.text.slice(selectionOf(draft).end).isWellFormed()).toBe(true);
      }),
      { seed: 14 },
    );
  });
});

test.each([
  ['qm unlock ', 'qm unlock '],
  ['  qm unlock   \n', 'qm unlock '],
  ['uptime\n ', 'uptime'],
  ['   ', undefined],
])('the snippet %j is saved as %j', (command, saved) => {
  expect(snippetFields.safeParse({ name: 'Any', command }).data?.command).toBe(saved);
});

const P = 'root@pve:~# ';

test.each([
  ['a finished command', `${P}a\nold\n${P}b\n one\n\ntwo\n${P}`, 'b', ' one\n\ntwo'],
  ['empty and cancelled lines', `${P}a\none\n${P}\n${P}rm^C\n${P}`, 'a', 'one'],
  ['a half-typed next command', `${P}a\none\n${P}qm unlock a-long-name`, 'a', 'one'],
  [
    'a running command',
    `${P}a\nold\n${P}apt upgrade\nContinue? y\n45% `,
    'apt upgrade',
    'Continue? y\n45%',
  ],
  ['a silent running command', `${P}a\nold\n${P}sleep 9\n`, 'sleep 9', ''],
  ['no final line break', `${P}curl\n{"a":1}${P}`, 'curl', '{"a":1}'],
  ['a prompt after such output', `${P}a\ndone${P}b\none${P}`, 'b', 'one'],
  ['a wrapped line', `${P}a\n${'word '.repeat(30)}end\n${P}`, 'a', `${'word '.repeat(30)}end`],
  ['a new folder', `${P}cd /etc; a\none\nroot@pve:/etc# `, 'cd /etc; a', 'one'],
  [
    'comments and users',
    `${P}a\n# one\nroot@pam: cost 5 $ a day\nroot@pam # two\n${P}`,
    'a',
    '# one\nroot@pam: cost 5 $ a day\nroot@pam # two',
  ],
  ['an NFS mount', `${P}df\nnas:/backup 1T 97% /mnt\n${P}`, 'df', 'nas:/backup 1T 97% /mnt'],
  ['an SSHFS mount', `${P}df\njo@nas:/iso 1T 97% /mnt\n${P}`, 'df', 'jo@nas:/iso 1T 97% /mnt'],
  ['a virtual environment', `(venv) ${P}a\none\n(venv) ${P}`, 'a', 'one'],
  ['Rocky Linux', '[jo@ct etc]$ a\none\n[jo@ct etc]$ ', 'a', 'one'],
  ['Alpine', 'ct:~# a\none\nct:~# ', 'a', 'one'],
  ['zsh', 'jo@pve ~ % a\none\njo@pve ~ % ', 'a', 'one'],
  ['no command yet', `Linux pve\n${P}`, undefined, undefined],
])('the last output, with %s', async (_, screen, command, output) => {
  const { buffer } = await showing(screen);
  expect({ ...lastOutput(buffer.normal) }).toEqual({ command, output });
});

test('a line runs over its wrapped rows, and ends at its last character', async () => {
  expect(lineAt(await showing(`one\n${'x'.repeat(44)}日\ntwo`), 45)).toEqual([20, 65]);
});
