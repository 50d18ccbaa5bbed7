import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

export const networkFailure = (kind, facts) => Object.assign(new Error(kind), { kind }, facts);

/** A socket to the server, handed over only once its certificate has passed. */
export async function connect({ protocol, hostname, port }, { pin, trustedRoots, signal }) {
  const secure = protocol === 'https:';
  const host = hostname.replace(/^\[|\]$/g, '');
  const address = { host, port: Number(port) || (secure ? 443 : 80) };
  // The checks below decide, so that a refusal can name the certificate that it saw.
  const socket = secure
    ? tls.connect({
        ...address,
        servername: net.isIP(host) ? undefined : host,
        ca: trustedRoots,
        rejectUnauthorized: false,
      })
    : net.connect(address);
  socket.setNoDelay(true);

  try {
    await once(socket, secure ? 'secureConnect' : 'connect', { signal });
    if (!secure) return socket;
    const fingerprint = socket.getPeerCertificate().fingerprint256;
    if (pin ? fingerprint === pin : socket.authorized) return socket;
    throw networkFailure(pin ? 'certificateChanged' : 'certificateUntrusted', { fingerprint });
  } catch (error) {
    socket.destroy();
    throw error;
  }
}
