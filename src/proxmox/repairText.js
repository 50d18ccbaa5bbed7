import { decode } from 'js-base64';

const UTF8_SEQUENCES =
  /(?:[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3})+/g;

/**
 * Proxmox encodes logs and error messages as UTF-8 twice, so "ü" arrives as "Ã¼".
 * Call this before trimming: the last byte of "à" looks like a space.
 */
export const repairText = (value) =>
  typeof value === 'string' ? value.replace(UTF8_SEQUENCES, (bytes) => decode(btoa(bytes))) : value;
