const KNOWN_TYPES = [
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'URIError',
  'NetworkError',
  'ProxmoxError',
  'ZodError',
];

// A frame of the app's own bundle, as Hermes writes it. The path before the file is dropped.
const BUNDLE_FRAME =
  /^ +at (.+?) \(.*?(index\.android\.bundle|main\.jsbundle):(\d{1,9}):(\d{1,9})\)$/;
const IDENTIFIER = /^[a-z_$][\w$]{0,63}$/i;

function framesOf({ stack, message }) {
  // The stack begins with the message, which could hold lines that look like frames.
  const lines = stack.replace(message, '').split('\n');
  return lines.flatMap((line) => {
    const [, name, file, row, column] = BUNDLE_FRAME.exec(line) ?? [];
    if (!file) return [];
    const caller = IDENTIFIER.test(name) ? name : 'anonymous';
    return [`    at ${caller} (${file}:${row}:${column})`];
  });
}

/**
 * A new error that tells only the type of `thrown` and where in the bundle it arose.
 * No pattern can recognise a password, so its message, cause and fields are never copied.
 */
export function scrubError(thrown) {
  const type = KNOWN_TYPES.find((name) => name === thrown?.name) ?? 'error';
  const hasStack = thrown instanceof Error && typeof thrown.stack === 'string';
  const scrubbed = new Error(`Unhandled ${type}`);
  scrubbed.stack = [String(scrubbed), ...(hasStack ? framesOf(thrown) : [])].join('\n');
  return scrubbed;
}
