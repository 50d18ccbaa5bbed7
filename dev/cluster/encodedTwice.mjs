/** Real servers take each byte of a log or an error message for a character, and encode it again. */
export const encodedTwice = (text) => text && Buffer.from(text).toString('latin1');
