const GiB = 1024 ** 3;
const CHALLENGE = `PVE:!tfa!${encodeURIComponent('{"totp":true}')}:6B3FD775::half`;

export const PASSWORD = 'stand-in password';
export const CODE = '123456';
export const UPID = 'UPID:pve1:00001000:00002000:6B3FD775:qmstart:101:root@pam:';

const usage = {
  cpu: 0.25,
  maxcpu: 4,
  mem: 2 * GiB,
  maxmem: 8 * GiB,
  disk: 10 * GiB,
  maxdisk: 40 * GiB,
  uptime: 90_000,
};

/** `oncall@pve` is asked for a second factor; anyone else needs only the password. */
function signIn({ username, password }) {
  const full = { username, ticket: `PVE:${username}:6B3FD775::full`, CSRFPreventionToken: 'csrf' };
  if (password === `totp:${CODE}` || password === full.ticket) return full;
  if (password !== PASSWORD) throw { status: 401 };
  return username === 'oncall@pve' ? { ...full, ticket: CHALLENGE, NeedTFA: 1 } : full;
}

function cannedReplies() {
  let taskPolls = 0;
  const startedStatus = () => (taskPolls > 1 ? 'running' : 'stopped');
  return {
    'GET /version': { version: '9.1.9', release: '9.1' },
    'GET /access/domains': [{ realm: 'pam', type: 'pam' }],
    'POST /access/ticket': signIn,
    'GET /cluster/status': [
      { type: 'cluster', name: 'stand-in', quorate: 1, nodes: 1 },
      { type: 'node', name: 'pve1', online: 1, local: 1 },
    ],
    'GET /cluster/resources': () => [
      { type: 'node', node: 'pve1', status: 'online', ...usage },
      { type: 'lxc', node: 'pve1', vmid: 100, name: 'web', status: 'running', ...usage },
      {
        type: 'qemu',
        node: 'pve1',
        vmid: 101,
        name: 'db',
        status: startedStatus(),
        ...usage,
        disk: 0,
      },
      { type: 'storage', node: 'pve1', storage: 'local', status: 'available', ...usage },
    ],
    'GET /nodes/pve1/lxc': [{ vmid: '100', name: 'web', status: 'running' }],
    'GET /nodes/pve1/qemu': () => [{ vmid: 101, name: 'db', status: startedStatus() }],
    'GET /cluster/tasks': [],
    'GET /nodes/pve1/tasks': [],
    'POST /nodes/pve1/qemu/101/status/start': UPID,
    'GET /nodes/pve1/qemu/101/status/current': () => ({ status: startedStatus() }),
    [`GET /nodes/pve1/tasks/${UPID}/status`]: () =>
      (taskPolls += 1) > 1 ? { status: 'stopped', exitstatus: 'OK' } : { status: 'running' },
  };
}

/**
 * An axios adapter with canned replies, and the network service made of it.
 * A reply is data, or a function of the parameters that may throw `{ status, statusText, errors }`.
 */
export function createStandIn(moreReplies) {
  const replies = { ...cannedReplies(), ...moreReplies };
  const requests = [];

  async function adapter({ method, url, headers, data }) {
    const [path, query] = url.replace(/^.*\/api2\/json/, '').split('?');
    const line = `${method.toUpperCase()} ${decodeURIComponent(path)}`;
    const params = Object.fromEntries(new URLSearchParams(data || query));
    requests.push({ line, params, headers, url });
    try {
      if (!(line in replies)) throw { status: 501 };
      const answer =
        typeof replies[line] === 'function' ? await replies[line](params) : replies[line];
      return { status: 200, statusText: 'OK', headers: {}, data: { data: answer ?? null } };
    } catch ({ status, statusText = '', errors }) {
      return { status, statusText, headers: {}, data: { data: null, errors } };
    }
  }

  async function request({ body, signal, ...config }) {
    const aborted = new Promise((_, reject) => signal.addEventListener('abort', reject));
    const { statusText, data, ...reply } = await Promise.race([
      adapter({ ...config, data: body }),
      aborted,
    ]);
    return { ...reply, reason: statusText, body: JSON.stringify(data) };
  }

  return { replies, requests, network: { request } };
}
