import { X509Certificate } from 'node:crypto';
import selfsigned from 'selfsigned';

const KEY = { keyType: 'ec', algorithm: 'sha256' };
const LOOPBACK = [
  { type: 2, value: 'localhost' },
  { type: 7, ip: '127.0.0.1' },
  { type: 7, ip: '::1' },
];

const generate = (commonName, options) =>
  selfsigned.generate([{ name: 'commonName', value: commonName }], { ...KEY, ...options });

/** A private certificate authority, like the one that every Proxmox cluster makes for itself. */
export async function createAuthority() {
  const root = await generate('Quorate demo cluster CA', {
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  return {
    cert: root.cert,
    /** A server certificate for loopback, or only for `dnsName`. */
    async issue(dnsName) {
      const altNames = dnsName ? [{ type: 2, value: dnsName }] : LOOPBACK;
      const leaf = await generate(dnsName ?? 'localhost', {
        ca: { key: root.private, cert: root.cert },
        extensions: [
          { name: 'basicConstraints', cA: false },
          { name: 'subjectAltName', altNames },
        ],
      });
      return {
        key: leaf.private,
        cert: leaf.cert,
        fingerprint: new X509Certificate(leaf.cert).fingerprint256,
      };
    },
  };
}
