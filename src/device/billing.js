import { services } from './services';

/**
 * The Billing contract. A build that sells Pro passes an implementation over its store's billing
 * to `launch({ billing })`. All three calls reject when the store fails or cannot be reached.
 * They need no timeout: the app stops waiting after 30 s, and still takes a later answer.
 *
 * getStatus() → { pro, price }
 *   Asked at launch and on each return to the app, so it must never prompt. `pro: false` means that
 *   the store has said so, and ends Pro at once. `price` is the store's own wording, such as
 *   "£14.99" or "£9.99 a year", or null.
 *
 * buy() → 'purchased', 'cancelled' or 'pending'
 *   Shows the store's payment sheet, and finishes or acknowledges the purchase before resolving.
 *   A pending one awaits approval or payment, and shows in a later getStatus().
 *
 * restore() → { pro }
 *   Asks the store for the account's earlier purchases, and may prompt for its sign-in.
 *
 * Without an implementation this gives undefined: nothing is for sale and nobody has Pro.
 */
export const getBilling = () => services.billing;
