const RUST_BUFFER = 4096;
const PERL_LARGEST_MESSAGE = 16 * 1024;

const HEADER = /^(?:0:(\d+):|1:(\d+):(\d+):)/;
const UNFINISHED_HEADER = /^(?:0:?\d*|1:?\d*:?\d*)$/;

/**
 * Reads termproxy's input with the real one's faults. The Rust one loses a message whose header
 * straddles two reads of its buffer; the Perl one dies of a long message.
 */
export function createInputParser({ flavour, onData, onResize, onFatal }) {
  let unread = '';
  let bodyLeft = 0;

  /** Returns how many bytes it has used up, or 0 to wait for more. */
  function step() {
    if (bodyLeft > 0) {
      const body = unread.slice(0, bodyLeft);
      bodyLeft -= body.length;
      onData(Buffer.from(body, 'latin1'));
      return body.length;
    }
    const [header, length, cols, rows] = HEADER.exec(unread) ?? [];
    if (!header) {
      if (!UNFINISHED_HEADER.test(unread)) return 1;
      return flavour === 'rust' && unread.length >= 2 ? 2 : 0;
    }
    if (cols) onResize(Number(cols), Number(rows));
    else if (flavour === 'perl' && length > PERL_LARGEST_MESSAGE) onFatal();
    else bodyLeft = Number(length);
    return header.length;
  }

  return (bytes) => {
    for (let offset = 0; offset < bytes.length; offset += RUST_BUFFER) {
      unread += bytes.toString('latin1', offset, offset + RUST_BUFFER);
      for (let used; unread && (used = step());) unread = unread.slice(used);
    }
  };
}
