// Each try leaves a task in the server's log, so the pauses grow quickly.
const DELAYS_MS = [0, 250, 1000, 2000, 4000, 8000];
const LONGEST_DELAY_MS = 15_000;
const STEADY_AFTER_MS = 5000;

/** The pause before a console next tries to open a link. */
export const retryDelay = (retries) => DELAYS_MS[retries] ?? LONGEST_DELAY_MS;

export const hasRetriedEnough = (retries) => retries >= DELAYS_MS.length;

/** Only a link that lasted starts the count again, so one that keeps dropping is not hammered. */
export const wasSteady = (connectedAt, now) => now - connectedAt > STEADY_AFTER_MS;
