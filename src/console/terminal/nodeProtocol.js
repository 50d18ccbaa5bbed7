// What the app and resumableShell.sh say to each other. Bytes are strings of one character each.

export const RESUME_ID = /^[\da-f]{8}$/;

// No UTF-8 text has this byte.
const MARK = '\xff';

/** As `printf %b` reads it, on one line, and safe between single quotes. */
const escapeBytes = (bytes) =>
  bytes.replace(
    /[\0-\x1f\x7f\\']/g,
    (byte) => `\\x${byte.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );

/**
 * What is typed at a prompt to `start` or `resume` a shell, or to get a `plain` one that takes UTF-8.
 * The line means the same to bash, zsh, fish and dash. The script follows as comments, so it is
 * harmless if anything else reads it.
 */
export function attachCommand({ action, id, token, offset, size, greeting = '' }) {
  if (!RESUME_ID.test(id)) throw new Error('Not the id of a resumable shell');
  const source = require('@/webviews/built/resumableShell.json');
  const script = btoa(`greeting='${escapeBytes(greeting)}'\n${source}`).replace(
    /.{1,500}/g,
    '#$&\n',
  );
  const run = `exec bash --norc -c 'eval "$(head -c ${script.length} | tr -d "#\\r\\n" | base64 --decode)"'`;
  const values = [id, token, action, offset, size.cols, size.rows].join(' ');
  // Emptying bash's history in memory keeps this line out of the history file.
  return ` test -n "$BASH" && history -c; ${run} quorate-link ${values}\r${script}`;
}

export const toNode = {
  keys: (bytes) => `k${escapeBytes(bytes)}\n`,
  limit: (offset) => `l${offset}\n`,
  skip: (bytesKept) => `s${bytesKept}\n`,
  resize: ({ cols, rows }) => `r${cols} ${rows}\n`,
  status: (serial) => `q${serial}\n`,
  end: () => 'e\n',
};

function parseSize(text) {
  const [offset, cols, rows] = text.split(',').map(Number);
  return { offset, cols, rows };
}

const FROM_NODE = {
  ready: (length, ...sizes) => ({
    length: Number(length),
    sizes: sizes.map(parseSize).filter(({ cols, rows }) => cols > 0 && rows > 0),
  }),
  at: (offset) => ({ offset: Number(offset) }),
  skipped: (modes = '') => ({ modes }),
  status: (serial, ...name) => ({ serial: Number(serial), command: name.join(' ') }),
  unrecorded: () => ({}),
  exited: () => ({}),
  gone: () => ({}),
  plain: () => ({}),
};

/**
 * Gives a function that turns each chunk of a link, in base64, into events: `output`, and the
 * script's messages. These carry the link's random `token`, so no output can be mistaken for one.
 */
export function createLinkReader(token) {
  const opening = MARK + token;
  let unfinished = '';

  function unfinishedFrom(bytes) {
    const opened = bytes.indexOf(opening);
    if (opened >= 0) return opened;
    const end = bytes.slice(-opening.length);
    const last = end.slice(Math.max(0, end.lastIndexOf(MARK)));
    return bytes.length - (opening.startsWith(last) ? last.length : 0);
  }

  return (chunk) => {
    const events = [];
    const addOutput = (bytes) => bytes && events.push({ type: 'output', bytes });
    let rest = unfinished + atob(chunk);
    for (;;) {
      const from = unfinishedFrom(rest);
      const to = rest.indexOf(MARK, from + opening.length);
      addOutput(rest.slice(0, from));
      if (to < 0) {
        unfinished = rest.slice(from);
        return events;
      }
      const [type, ...words] = rest.slice(from + opening.length, to).split(' ');
      if (Object.hasOwn(FROM_NODE, type)) events.push({ type, ...FROM_NODE[type](...words) });
      rest = rest.slice(to + 1);
    }
  };
}
