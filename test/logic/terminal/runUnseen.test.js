import { runUnseen } from '@/src/console/terminal/runUnseen';
import { cpuTemperatureInHwmon } from '@/src/proxmox/sensors';

const PROMPT = 'Last login: today\r\nroot@pve1:~# ';
const RESULT = '<output>\r\n42\r\n</output>\r\n';
const LOGIN = { username: 'jo', password: 'secret' };

/** Runs against a node that prints the first of `answers`, and the next for each line typed. */
async function run(answers, login) {
  const typed = [];
  let shown = 0;
  let wake;
  const link = {
    async read() {
      while (shown > typed.length || shown === answers.length)
        await new Promise((resolve) => (wake = resolve));
      const answer = answers[shown++];
      return answer && btoa(answer);
    },
    write: (line) => typed.push(line) && wake?.(),
    close: jest.fn(),
  };
  const result = runUnseen(link, 'echo 42', login).catch(({ obstacle }) => obstacle);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(link.close).toHaveBeenCalled();
  return [await result, typed.length];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a stock prompt', [PROMPT, RESULT], undefined, ['42\r\n', 1]],
  ['a prompt of its own', ['\x1b[?2004h~ > ', RESULT], undefined, ['42\r\n', 1]],
  ['a saved login', ['pve1 login: ', 'jo\r\nPassword: ', PROMPT, RESULT], LOGIN, ['42\r\n', 3]],
  ['no saved login', ['pve1 login: '], undefined, ['needsLogin', 0]],
  [
    'a refused login',
    ['pve1 login: ', 'Password: ', 'Login incorrect\r\npve1 login: '],
    LOGIN,
    ['loginRefused', 2],
  ],
  ["SSH's password prompt", ["root@pve2's password: "], LOGIN, ['noPrompt', 0]],
  ['tmux', [`\x1b[?1049h${PROMPT}`], undefined, ['noPrompt', 0]],
  ['a question', ['Update now? [Y/n] '], undefined, ['noPrompt', 0]],
  [
    'a failing SSH',
    ['ssh: connect to host pve2 port 22: No route to host\r\n', null],
    undefined,
    ['ssh', 0],
  ],
  ['silence', [], undefined, ['noAnswer', 0]],
])('an unseen shell that meets %s', async (_, answers, login, expected) => {
  expect(await run(answers, login)).toEqual(expected);
});

test.each([
  [
    [
      '0/name:k10temp',
      '0/temp1_label:Tctl',
      '0/temp2_label:Tdie',
      '0/temp1_input:71500',
      '0/temp2_input:44500',
    ],
    44.5,
  ],
  [
    [
      '1/name:coretemp',
      '1/temp1_label:Package id 0',
      '1/temp1_input:50000',
      '12/name:coretemp',
      '12/temp1_label:Package id 1',
      '12/temp1_input:61000',
    ],
    61,
  ],
  [['0/name:cpu_thermal', '0/temp1_input:48312'], 48.312],
  [[], null],
])('the sensor files %j give %s °C', (lines, celsius) => {
  expect(
    cpuTemperatureInHwmon(lines.map((line) => `/sys/class/hwmon/hwmon${line}\r\n`).join('')),
  ).toBe(celsius);
});
