import { InputError } from '../../scripts/lib/inputError.js';

/** @typedef {ReturnType<typeof connect>} Service */

const TIMEOUT_MS = 60_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const ALIAS = /^[a-z\d][a-z\d_.-]*$/;

/** The service answered, and did not do what was asked. */
export class Refusal extends InputError {
  /** @param {number} status @param {string} message */
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

/**
 * Never quotes the address, which may hold a password.
 * @param {string | undefined} address
 */
function parseAddress(address = '') {
  const url = URL.canParse(address) ? new URL(address) : null;
  const alias = url?.pathname.replace(/\/$/, '').split('/').pop() ?? '';
  if (!url || !ALIAS.test(alias)) {
    throw new InputError('EXPO_PUBLIC_SEARCH_URL must end in the name of one alias, as in https://HOST/companion.');
  }
  if (url.username || url.password || /[?#]/.test(address)) {
    throw new InputError('EXPO_PUBLIC_SEARCH_URL goes into the app, so it may hold no user, password or query.');
  }
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && LOOPBACK.includes(url.hostname))) {
    throw new InputError('EXPO_PUBLIC_SEARCH_URL must use https, unless the service is on this machine.');
  }
  return { alias, root: url.href.replace(/[^/]+\/?$/, '') };
}

/**
 * @param {string | undefined} address The alias's.
 * @param {string} [key]
 */
export function connect(address, key) {
  const { alias, root } = parseAddress(address);
  if (key && !/^[\w+/-]+=*$/.test(key)) throw new InputError('A key must be the "encoded" value of an API key.');
  return {
    alias,
    /** @type {(method: string, path: string, body?: object | string) => Promise<any>} A string is sent as NDJSON. */
    async call(method, path, body) {
      const isLines = typeof body === 'string';
      const response = await fetch(root + path, {
        method,
        headers: {
          'Content-Type': isLines ? 'application/x-ndjson' : 'application/json',
          ...(key && { Authorization: `ApiKey ${key}` }),
        },
        body: isLines ? body : JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch((error) => {
        throw new InputError(`${root} did not answer: ${error.cause?.message ?? error.message}`);
      });
      const reply = await response.json().catch(() => null);
      if (response.ok && reply) return reply;
      const reason = reply?.error?.reason ?? 'no reason given';
      throw new Refusal(response.status, `${method} /${path} got HTTP ${response.status}: ${reason}`);
    },
  };
}
