import { encode } from 'js-base64';

/** Text as UTF-8, in a string of one character for each byte. */
export const utf8Bytes = (text) => atob(encode(text));
