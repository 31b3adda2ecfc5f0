// Metro runs this before it bundles the search settings, which anyone can read out of the app.
import { InputError } from '../../scripts/lib/inputError.js';
import { connect } from './service.js';

/** Parts of a role that grant nothing. Any other part, even one that Elasticsearch adds later, must be empty. */
const HARMLESS = ['description', 'metadata', 'transient_metadata'];

/** @type {(role: Record<string, any>, alias: string) => string[]} */
function excessOf({ indices = [], ...others }, alias) {
  const grants = /** @type {{ names: string[], privileges: string[] }[]} */ (indices).flatMap(({ names, privileges }) =>
    names.flatMap((name) => privileges.map((privilege) => `${privilege} on ${name}`)),
  );
  return [
    ...grants.filter((grant) => grant !== `read on ${alias}`),
    ...Object.entries(others)
      .filter(([part, value]) => !HARMLESS.includes(part) && !(Array.isArray(value) && value.length === 0))
      .map(([part, value]) => `${part} ${JSON.stringify(value)}`),
  ];
}

/**
 * Reads the key's own roles, as any key may. `_has_privileges` could not show that it has no others.
 * @param {string | undefined} address
 * @param {string | undefined} key
 */
async function check(address, key) {
  const { alias, call } = connect(address, key);
  if (!key) return;
  const id = /^([\w-]+):./.exec(Buffer.from(key, 'base64').toString())?.[1];
  if (!id) throw new InputError('EXPO_PUBLIC_SEARCH_KEY must be the "encoded" value of an API key.');

  /** @type {{ api_keys?: { id: string, role_descriptors?: Record<string, object> }[] }} */
  const { api_keys: keys } = await call('GET', `_security/api_key?id=${id}`);
  const roles = Object.values(keys?.find((found) => found.id === id)?.role_descriptors ?? {});
  if (roles.length === 0)
    throw new InputError("The key shows no role of its own, so it may have all its owner's rights.");
  const excess = roles.flatMap((role) => excessOf(role, alias));
  if (excess.length > 0) throw new InputError(`The key may do more than read ${alias}: ${excess.join(', ')}.`);
  await call('POST', `${alias}/_search`, { size: 0 });
}

await check(process.env.EXPO_PUBLIC_SEARCH_URL, process.env.EXPO_PUBLIC_SEARCH_KEY).catch((error) => {
  console.error(`${error.message}\nOnly a search-only key may be bundled. See docs/backend.md.`);
  process.exitCode = 1;
});
