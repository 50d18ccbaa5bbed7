import { ProxmoxError } from './errors';

function segment(value) {
  const text = String(value ?? '');
  // URL parsers resolve these even when they are percent-encoded.
  if (['', '.', '..'].includes(text)) throw new ProxmoxError('badRequest');
  return encodeURIComponent(text);
}

/** Tags a path so that each value stays one segment: apiPath`/nodes/${node}/status`. */
export const apiPath = (literals, ...values) =>
  String.raw({ raw: literals }, ...values.map(segment));
