// A line of JSON, then a bulky string left unescaped, as a phone's bridge would pass it.

export const encodeFrame = (header, payload) => `${JSON.stringify(header)}\n${payload ?? ''}`;

export function decodeFrame(text) {
  const split = text.indexOf('\n');
  return { ...JSON.parse(text.slice(0, split)), payload: text.slice(split + 1) };
}
