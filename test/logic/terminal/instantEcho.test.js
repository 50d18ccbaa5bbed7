import {
  ACCEPTED,
  atKnownPrompt,
  echoScreen,
  inEditor,
  PROMPT,
  READING,
} from '../../support/echoScreen';

const [LEFT, RIGHT, UP, BACKSPACE] = ['\x1b[D', '\x1b[C', '\x1b[A', '\x7f'];

describe('at a shell prompt', () => {
  test('the first prompt waits for one echo, and later ones for none, in any directory', () => {
    const screen = echoScreen();
    screen.output(READING + PROMPT);
    screen.type('c');
    expect(screen.guessed()).toBe('');
    screen.wait(300);
    screen.output('c');
    screen.type('d /');
    expect(screen.row()).toBe('root@pve:~# cd /|');

    screen.exchange('\r', `d /${ACCEPTED}${READING}root@pve:/# `);
    screen.type('ls');
    expect(screen.row()).toBe('root@pve:/# ls|');
  });

  test('it does not matter where the link cuts the output', () => {
    const screen = atKnownPrompt();
    screen.type('ls\r');
    screen.wait(300);
    [...`ls${ACCEPTED}a b\r\n${READING}${PROMPT}`].forEach(screen.output);
    screen.type('df');
    expect(screen.guessed()).toBe('df');
  });

  test('after an unknown program, the prompt waits for one echo again', () => {
    const screen = atKnownPrompt();
    screen.exchange('./fix\r', `./fix${ACCEPTED}${READING}${PROMPT}`);
    screen.type('f');
    expect(screen.guessed()).toBe('');
    screen.wait(300);
    screen.output('f');
    screen.type('ree');
    expect(screen.guessed()).toBe('ree');
  });

  test('a guess gives way to the echo key by key, and never enters the buffer', () => {
    const screen = atKnownPrompt();
    screen.type('größe');
    expect(screen.terminal.buffer.active.getLine(1).translateToString(true)).toBe(PROMPT);
    screen.wait(300);
    screen.output('gr');
    expect([screen.row(), screen.guessed()]).toEqual(['root@pve:~# größe|', 'öße']);
    screen.output('öße');
    expect(screen.predictor.guess()).toBeUndefined();
  });

  test('Backspace and the arrows edit the line, and stop at its ends', () => {
    const screen = atKnownPrompt();
    screen.exchange('qm lst');
    screen.type(LEFT, LEFT, 'i');
    expect(screen.row()).toBe('root@pve:~# qm li|st');
    screen.type(RIGHT, RIGHT, RIGHT);
    expect(screen.row()).toBe('root@pve:~# qm list|');
    screen.type(LEFT, BACKSPACE.repeat(20), 'pc');
    expect(screen.row()).toBe('root@pve:~# pc|t');
  });

  test('a long command is guessed across the end of the row', () => {
    const screen = atKnownPrompt({ cols: 16 });
    screen.type('pvecm');
    expect(screen.row()).toBe('m|');
    screen.wait(300);
    screen.output('pvec \rm');
    screen.type(BACKSPACE, BACKSPACE, 's');
    expect(screen.guessed()).toBe('s');
  });

  test.each([
    ['Tab', '\t', 'ecm '],
    ['Up', UP, '\b\bpvecm '],
  ])('keys wait for the answer to %s, and not after it', (_, key, answer) => {
    const screen = atKnownPrompt();
    screen.exchange('pv');
    screen.type(key, 's');
    expect(screen.guessed()).toBe('');
    screen.output(answer);
    screen.type('t');
    expect(screen.row()).toBe('root@pve:~# pvecm  t|');
  });

  test('the key that ended a pager takes no room at the next prompt', () => {
    const screen = atKnownPrompt();
    screen.exchange('less\r', `less${ACCEPTED}:`);
    screen.exchange('q', `\r${READING}${PROMPT}`);
    screen.wait(500);
    screen.type('qm');
    expect(screen.row()).toBe('root@pve:~# qm|');
  });

  test('a shell without bracketed paste is guessed from its second line, after one echo', () => {
    const screen = echoScreen();
    screen.output('~ # ');
    screen.exchange('w');
    screen.exchange('\r', '\r\n~ # ');
    screen.exchange('l');
    screen.type('s');
    expect(screen.row()).toBe('~ # ls|');
  });
});

test.each(['-- VISUAL --', '-- TERMINAL --'])('nothing is guessed under "%s"', (lastRow) => {
  const screen = atKnownPrompt();
  screen.exchange('vi\r', `vi${ACCEPTED}\x1b[?1049h${READING}\x1b[6H${lastRow}\x1b[H`);
  screen.type('a');
  expect(screen.row()).not.toContain('a');
});

describe.each(['-- INSERT --', '^X Exit'])('in the editor that shows "%s"', (lastRow) => {
  test('the first key is guessed', () => {
    const screen = atKnownPrompt();
    screen.exchange('vi\r', `vi${ACCEPTED}\x1b[?1049h${READING}\x1b[6H${lastRow}\x1b[H`);
    screen.type('a');
    expect(screen.row()).toBe('a|');
  });

  test('guessing goes on once Enter is answered', () => {
    const screen = inEditor(lastRow);
    screen.exchange('\r', '\x1b[2H');
    screen.type('# b');
    expect(screen.row()).toBe('# b|');
  });

  test('a guess outlasts the redrawing of the status line', () => {
    const screen = inEditor(lastRow);
    screen.type('bc');
    screen.output('b\x1b[?25l\x1b[6;20H1,3');
    screen.output('\x1b[1;3H\x1b[?25h');
    expect(screen.row()).toBe('abc|');
  });

  test('commands after Esc are not guessed', () => {
    const screen = inEditor(lastRow);
    screen.type('\x1b', 'dd');
    expect(screen.guessed()).toBe('');
  });
});

describe('nothing is drawn', () => {
  test('on a fast link', () => {
    const screen = atKnownPrompt({ roundTripMs: 20 });
    screen.type('ls');
    expect(screen.guessed()).toBe('');
  });

  test('once the server has answered something else', () => {
    const screen = atKnownPrompt();
    screen.exchange('ls', 'L');
    screen.type('x');
    expect(screen.row()).toBe('root@pve:~# L|');
  });

  test('once the answer is overdue', () => {
    const screen = atKnownPrompt();
    screen.type('ls');
    const { forMs } = screen.predictor.guess();
    expect(forMs).toBeLessThan(400);
    screen.wait(forMs);
    screen.type('x');
    expect(screen.guessed()).toBe('');
  });

  test('while keys are not being sent, nor after that until one is echoed', () => {
    const screen = atKnownPrompt();
    screen.type('a');
    screen.predictor.setLive(false);
    screen.type('b');
    expect(screen.guessed()).toBe('');
    screen.predictor.setLive(true);
    screen.type('c');
    expect(screen.guessed()).toBe('');
    screen.wait(300);
    screen.output('c');
    screen.type('d');
    expect(screen.row()).toBe('root@pve:~# cd|');
  });

  test('over a wide character', () => {
    const screen = atKnownPrompt();
    screen.exchange('日');
    screen.type(BACKSPACE);
    expect(screen.predictor.guess().cells).toEqual([]);
  });
});
