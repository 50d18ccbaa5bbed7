const USER_AT_HOST = String.raw`[\w.-]{1,32}@[\w.-]{1,64}`;
// It stops at a column of figures, such as the "97%" after a remote folder in df.
const FOLDER = String.raw`[~/](?:(?! \d+%)[^#$%]){0,200}`;
// Debian's "root@pve:~# " and zsh's "jo@pve ~ % ", Red Hat's "[root@ct etc]# ", Alpine's "ct:~# ".
// A prompt stands in mid-line after output that did not end in a line break.
const PROMPT = new RegExp(
  String.raw`(?:(${USER_AT_HOST})[: ]${FOLDER}|\[${USER_AT_HOST} [^\]]{1,200}\]|^[\w.-]{1,64}:[~/][^#$% ]{0,200})[#$%](?: |$)`,
);

/** The lines down to the cursor's, with wrapped rows joined. */
function linesOf(buffer) {
  const cursorRow = buffer.baseY + buffer.cursorY;
  const lines = [];
  for (let row = 0; row <= cursorRow || buffer.getLine(row)?.isWrapped; row += 1) {
    const line = buffer.getLine(row);
    const start = line.isWrapped ? (lines.pop() ?? '') : '';
    lines.push(start + line.translateToString(true));
  }
  return lines;
}

const commandAfter = (prompt) => prompt.input.slice(prompt.index + prompt[0].length).trim();

/** In "doneroot@pve:~#", only another prompt tells where the user's name begins. */
function outputBefore(prompt, prompts) {
  const user = prompt[1] ?? '';
  const shortest = prompts.reduce(
    (best, other) => (other?.[1] && best.endsWith(other[1]) ? other[1] : best),
    user,
  );
  const text = prompt.input.slice(0, prompt.index + user.length - shortest.length);
  // "(venv) " belongs to the prompt.
  return text.replace(/\([\w.-]{1,64}\) ?$/, '');
}

/**
 * The last `command` and its `output` so far, or nothing if no prompt shows one.
 * A stock shell marks neither, so they are found by the prompts around them.
 */
export function lastOutput(buffer) {
  const lines = linesOf(buffer);
  const prompts = lines.map((line) => PROMPT.exec(line));
  // A command on the cursor's line is still being typed.
  const start = prompts
    .slice(0, -1)
    .findLastIndex((prompt) => prompt && !/^$|\^C$/.test(commandAfter(prompt)));
  if (start < 0) return undefined;

  const end = prompts.findIndex((prompt, index) => prompt && index > start);
  const output =
    end < 0
      ? lines.slice(start + 1)
      : [...lines.slice(start + 1, end), outputBefore(prompts[end], prompts)];
  return {
    command: commandAfter(prompts[start]),
    output: output
      .map((line) => line.trimEnd())
      .join('\n')
      .trimEnd(),
  };
}
