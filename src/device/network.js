/**
 * The network contract, met by modules/pinned-network on phones and by dev/ in the preview.
 *
 * request({ url, method, headers, body, pin, maxBytes, signal, onProgress })
 *   → { status, reason, headers, body }
 *   Bodies are text and reply header names are lower case. Any HTTP status resolves.
 *   `onProgress` is called within a second of each part of a reply that is slow to arrive.
 *
 * openSocket({ url, headers, protocol, pin, signal }) → { send, read, close }
 *   `url` is http(s), and `signal` covers only the opening.
 *   send(base64) queues one binary frame.
 *   read() resolves with all that has gathered, as one base64 string, or with null once the link
 *   has ended. One read is outstanding at a time.
 *   close() ends the link.
 *
 * `pin` is null or the SHA-256 of the server's certificate as Proxmox writes it ("AB:CD:…").
 * With a pin only that certificate passes; without one, system trust and the name must both pass.
 * Nothing is redirected or cached, no write is sent twice, and no cookie is kept.
 *
 * Both reject with a NetworkError of one of these kinds:
 *   certificateUntrusted, certificateChanged   with the `fingerprint` seen; nothing was sent
 *   upgradeRefused                             with the HTTP `status` that came instead of 101
 *   unreachable, tooLarge, cancelled, noNetworkModule
 */
export class NetworkError extends Error {
  constructor(kind, { fingerprint, status } = {}) {
    // The platform's own text names the host, so only the kind is kept.
    super(kind);
    Object.assign(this, { name: 'NetworkError', kind, fingerprint, status });
  }
}
