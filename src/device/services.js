/**
 * The three seams. An entry file installs them before anything runs; nothing else chooses them.
 *
 * - `network`: see network.js.
 * - `billing`: see billing.js. Absent where no store billing is plugged in.
 * - `reportError(error)`: takes unhandled errors, and never throws.
 */
export const services = {};

export function installServices({ network, billing, reportError }) {
  Object.assign(services, { network, billing, reportError });
}
