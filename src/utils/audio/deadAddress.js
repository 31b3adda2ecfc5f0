import { mediaAddress } from '../core/backend';
import { logged } from '../core/log';
import { withTimeout } from '../core/rules/withTimeout';

const TIMEOUT_MS = 10_000;

/**
 * A player's error does not say why a file would not load, so its host is asked. A host that is busy, silent or out of
 * reach proves nothing. It never rejects.
 * @param {string} url As the catalog gives it.
 */
export async function isDeadAddress(url) {
  /** @type {(mode: RequestMode, signal: AbortSignal) => Promise<Response>} */
  const ask = (mode, signal) => fetch(mediaAddress(url), { method: 'HEAD', mode, signal });
  // A browser hides a reply that has no CORS headers, as error pages seldom do. Then all that can be known is that the
  // host answers, and that what it sends does not play.
  const askTwice = (/** @type {AbortSignal} */ signal) => ask('cors', signal).catch(() => ask('no-cors', signal));
  const reply = await withTimeout(TIMEOUT_MS, askTwice).catch(logged('check an address', null));
  if (!reply) return false;
  const isPage = reply.status === 200 && /html/i.test(reply.headers.get('content-type') ?? '');
  return reply.status === 404 || reply.status === 410 || reply.type === 'opaque' || isPage;
}
