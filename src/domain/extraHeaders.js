import { encode } from 'js-base64';
import { z } from 'zod';
import { t } from '@/src/strings';
import { bareValue, plainText } from './plainText';

export const MOST_HEADERS = 5;
const NAME_LIMIT = 64;
const VALUE_LIMIT = 2000;

// Quorate or the phone's network stack writes these.
const RESERVED =
  /^(host|cookie|csrfpreventiontoken|connection|upgrade|te|expect|accept-encoding|transfer-encoding|(content|sec-websocket)-.*)$/i;

const problem = (key, limit) => ({ error: t(`gateway.problems.${key}`, { limit }), abort: true });

/** An API token travels in this header, so a gateway cannot have it too. */
export const clashesWithToken = ({ name }) => name.toLowerCase() === 'authorization';

/** A whole header as people copy it, from a gateway's settings or from a curl command. */
export function splitHeader(text) {
  const [, name, value] =
    /^([\w-]{1,64}):\s*(\S[^]*)$/.exec(bareValue(text.replace(/^\s*-H /, ''))) ?? [];
  return name ? { name, value } : { name: text };
}

const limited = (limit) => z.string().max(limit, problem('tooLong', limit));

/**
 * From what was typed in Add header to `{ name, value }`. `others` are the headers so far, and
 * `withToken` tells whether the connection signs in with an API token.
 */
export function headerSchema({ others, withToken }) {
  const isFree = (name) => others.every((other) => other.name.toLowerCase() !== name.toLowerCase());
  const usable = (text, nameOf) =>
    text
      .refine((typed) => !withToken || !clashesWithToken({ name: nameOf(typed) }), problem('token'))
      .refine((typed) => isFree(nameOf(typed)), problem('taken'));

  return z
    .discriminatedUnion('type', [
      z.object({
        type: z.literal('header'),
        name: usable(
          limited(NAME_LIMIT)
            .overwrite((name) => bareValue(name).replace(/:$/, ''))
            .regex(/^[a-z][\w-]*$/i, problem('name'))
            .refine((name) => !RESERVED.test(name), problem('reserved')),
          (name) => name,
        ),
        value: limited(VALUE_LIMIT)
          .overwrite(plainText)
          .min(1, problem('valueMissing'))
          .regex(/^.*$/, problem('lineBreak'))
          .regex(/^[ -~]*$/, problem('value')),
      }),
      z.object({
        type: z.literal('basic'),
        username: usable(
          limited(NAME_LIMIT)
            .trim()
            .regex(/^[^:\p{Cc}]+$/u, problem('username')),
          () => 'Authorization',
        ),
        password: limited(VALUE_LIMIT / 8).regex(/^.*$/, problem('lineBreak')),
      }),
    ])
    .transform(({ type, name, value, username, password }) =>
      type === 'basic'
        ? { name: 'Authorization', value: `Basic ${encode(`${username}:${password}`)}` }
        : { name, value },
    );
}
