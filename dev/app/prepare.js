/** A development build on a phone starts as a fresh install does: the demo is on loopback only. */
export function prepare() {}
