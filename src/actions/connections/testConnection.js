import { readHeaders } from '@/src/device/extraHeaders';
import { usesToken } from '@/src/domain/connection';
import { signInFailure } from '@/src/proxmox/access';
import { probeServer } from '@/src/proxmox/probe';
import { readSavedSecret } from './signIn';

/** A form's draft with its `headers` by name. Those without a value get the one that `source` has. */
export async function withHeaderValues(draft, source) {
  const saved = draft.headers.some(({ value }) => !value) ? await readHeaders(source) : {};
  const entries = draft.headers.map(({ name, value }) => [name, value ?? saved?.[name]]);
  if (entries.some(([, value]) => !value)) throw signInFailure('headersLost');
  return { ...draft, headers: Object.fromEntries(entries) };
}

/** What Test finds with a form's draft: probeServer's `result`, or an `error`. */
export async function testConnection(draft, source) {
  try {
    const { connection, tokenSecret, headers } = await withHeaderValues(draft, source);
    const secret = usesToken(connection) && (tokenSecret ?? (await readSavedSecret(connection)));
    return { result: await probeServer({ ...connection, headers }, secret) };
  } catch (error) {
    return { error };
  }
}
