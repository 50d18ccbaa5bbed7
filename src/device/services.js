import { phoneScreenLock } from './screenLock';

/**
 * The four services. An entry file installs them before anything runs; nothing else chooses them.
 *
 * - `network`: see network.js.
 * - `billing`: see billing.js. Absent where no store billing is plugged in.
 * - `reportError(error)`: takes unhandled errors, and never throws.
 * - `screenLock`: see screenLock.js. The phone's own, unless the preview asks for a stand-in.
 */
export const services = {};

export function installServices({ network, billing, reportError, screenLock = phoneScreenLock }) {
  Object.assign(services, { network, billing, reportError, screenLock });
}
