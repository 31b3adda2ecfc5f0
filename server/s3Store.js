import { AwsClient } from 'aws4fetch';
import { InputError } from '../scripts/lib/inputError.js';

/**
 * An S3-compatible bucket. Its keys come only from these settings.
 * @param {{ url: string, accessKeyId: string, secretAccessKey: string, region?: string }} settings
 * @returns {import('./store.js').Store}
 */
export function s3Store({ url, accessKeyId, secretAccessKey, region = 'us-east-1' }) {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 2 });

  /** @type {(method: string, key: string, tolerated: number[], init?: RequestInit) => Promise<Response>} */
  async function call(method, key, tolerated, init = { signal: AbortSignal.timeout(20_000) }) {
    const refuse = (/** @type {string} */ reason) => new InputError(`S3_URL: ${method} ${key} failed (${reason}).`);
    // A request that may be redirected keeps a copy of its whole body in memory.
    const response = await client
      .fetch(`${url.replace(/\/$/, '')}/${key}`, { method, redirect: 'error', window: null, ...init })
      .catch((error) => Promise.reject(refuse(error.cause?.code ?? error.message)));
    if (!response.ok) await response.body?.cancel();
    if (!response.ok && !tolerated.includes(response.status)) throw refuse(`HTTP ${response.status}`);
    return response;
  }

  return {
    async read(key) {
      const response = await call('GET', key, [404]);
      return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
    },
    async add(key, body) {
      if ((await call('HEAD', key, [404])).ok) return false;
      return (await call('PUT', key, [409, 412], { body, headers: { 'if-none-match': '*' } })).ok;
    },
    async replace(key, body) {
      await call('PUT', key, [], { body });
    },
  };
}
