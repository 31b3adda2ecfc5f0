// What real OpenSearch cannot show: keys, a busy service and a lost reply. search/openSearch.services.js has the rest.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { refusal, replyWith, SEARCH_KEY, startSearchStandIn } from '../test/searchStandIn.js';
import { rebuild } from './search/rebuild.js';
import { connect } from './search/service.js';

const READER = {
  cluster: [],
  indices: [{ names: ['companion'], privileges: ['read'], allow_restricted_indices: false }],
  applications: [],
  run_as: [],
  metadata: {},
  transient_metadata: { enabled: true },
};
const GUARD = ['server/search/guard.js'];

async function standInFor(t, answer, key) {
  const standIn = await startSearchStandIn(answer, key);
  t.after(standIn.close);
  return standIn;
}

const withRoles =
  (roles, searched = [200, replyWith([])]) =>
  ({ url }) =>
    url === '/_security/api_key?id=search-id'
      ? [200, { api_keys: [{ id: 'search-id', role_descriptors: roles }] }]
      : searched;

const run = (args, { searchUrl = '', searchKey = '' }) =>
  new Promise((resolve) => {
    const settings = { EXPO_PUBLIC_SEARCH_URL: searchUrl, EXPO_PUBLIC_SEARCH_KEY: searchKey };
    execFile(process.execPath, args, { env: { ...process.env, ...settings } }, (error, stdout, stderr) =>
      resolve({ passed: !error, output: stdout + stderr }),
    );
  });

async function assertStops(args, config, reason) {
  const { passed, output } = await run(args, config);
  assert.equal(passed, false);
  assert.match(output, reason);
  assert.ok(!output.includes(SEARCH_KEY) && !output.includes('not-a-secret'), output);
}

test('Metro takes a key that can only read the alias', async (t) => {
  const standIn = await standInFor(t, withRoles({ reader: READER }));
  assert.deepEqual(await run(['metro.config.cjs'], standIn.config), { passed: true, output: '' });
  assert.deepEqual(
    standIn.requests.map(({ url }) => url),
    ['/_security/api_key?id=search-id', '/companion/_search'],
  );
});

test("no build takes another's key from Metro's cache", async (t) => {
  const { config } = await standInFor(t, withRoles({ reader: READER }));
  const args = ['-p', "require('./metro.config.cjs').cacheVersion"];
  const [keyed, keyless] = [await run(args, config), await run(args, { searchUrl: config.searchUrl })];
  assert.ok(keyed.passed && keyless.passed);
  assert.notEqual(keyed.output, keyless.output);
});

test('with no key, the build asks nothing', async (t) => {
  const standIn = await standInFor(t, withRoles({}));
  assert.equal((await run(['metro.config.cjs'], { searchUrl: standIn.config.searchUrl })).passed, true);
  assert.deepEqual(standIn.requests, []);
});

test("Expo's export stops at a key that can write", async (t) => {
  const writer = { indices: [{ names: ['companion'], privileges: ['read', 'write'] }] };
  const { config } = await standInFor(t, withRoles({ writer }));
  const args = ['scripts/expo.js', 'export', '--platform', 'web', '--output-dir', '.cache/refused'];
  await assertStops(args, config, /more than read companion: write on companion\./);
});

const alsoOn = (name) => ({ ...READER, indices: [{ names: ['companion', name], privileges: ['read'] }] });
for (const [name, roles, reason] of [
  ["has its owner's rights", {}, /no role of its own/],
  ['has roles that the service does not show', undefined, /no role of its own/],
  ['reads another index', { a: alsoOn('orders') }, /read on orders/],
  ['reads a pattern', { a: alsoOn('companion*') }, /read on companion\*/],
  ['has a cluster privilege', { a: { ...READER, cluster: ['monitor'] } }, /cluster \["monitor"\]/],
  ['runs as another user', { a: { ...READER, run_as: ['elastic'] } }, /run_as/],
  ['has a second role', { a: READER, b: { indices: [{ names: ['*'], privileges: ['all'] }] } }, /all on \*/],
  ['has a kind of right that is new', { a: { ...READER, global: { profile: {} } } }, /global/],
]) {
  test(`the guard stops a key that ${name}`, async (t) =>
    assertStops(GUARD, (await standInFor(t, withRoles(roles))).config, reason));
}

test('the guard stops when it cannot be sure, or the key cannot search', async (t) => {
  const standIn = await standInFor(t, withRoles({ reader: READER }, refusal(404, 'no such index')));
  const { config } = standIn;
  await assertStops(GUARD, config, /404: no such index/);
  await assertStops(GUARD, { ...config, searchKey: btoa('search-id:revoked') }, /HTTP 401/);
  await assertStops(GUARD, { ...config, searchKey: 'search-id:not-a-secret' }, /"encoded"/);
  await assertStops(GUARD, { searchKey: SEARCH_KEY }, /EXPO_PUBLIC_SEARCH_URL must/);
  await assertStops(GUARD, { searchUrl: config.searchUrl.replace('//', '//admin:not-a-secret@') }, /no user, password/);
  standIn.answer = () => [200, '<html>'];
  await assertStops(GUARD, config, /HTTP 200/);
  standIn.close();
  await assertStops(GUARD, config, /did not answer/);
});

test('an address must name one alias, over https', () => {
  assert.equal(connect('https://search.invalid/companion/').alias, 'companion');
  for (const end of ['', '/', '/a,b', '/*', '/_all', '/companion?key=1']) {
    assert.throws(() => connect(`https://search.invalid${end}`), /EXPO_PUBLIC_SEARCH_URL/);
  }
  assert.throws(() => connect('http://search.invalid/companion'), /https/);
});

/** Indexes one document. `answers` holds what each endpoint says first, before it starts to agree. */
async function rebuildWith(t, answers) {
  const agreeing = [200, { acknowledged: true, items: [{ index: { status: 201 } }], count: 1 }];
  const standIn = await standInFor(t, ({ url }) =>
    url === '/_alias/companion' ? refusal(404, 'missing') : (answers[url.split('/').pop()]?.shift() ?? agreeing),
  );
  const service = connect(standIn.config.searchUrl, SEARCH_KEY);
  const outcome = await rebuild(service, [{ type: 'video', id: '1', title: '', body: '' }]).catch((error) => error);
  const steps = standIn.requests.map(({ method, url }) => /_\w+/.exec(url)?.[0] ?? method);
  return { outcome, steps: steps.join(' ') };
}

test('a batch that a busy service turns away is sent again', async (t) => {
  const { outcome, steps } = await rebuildWith(t, {
    _bulk: [refusal(429, 'busy'), [200, { errors: true, items: [{ index: { status: 429 } }] }]],
  });
  assert.equal(outcome.total, 1);
  assert.equal(steps, 'PUT _bulk _bulk _bulk _refresh _count _alias _aliases');
});

test('a refused swap removes the new index, and a swap that may have happened keeps it', async (t) => {
  const refused = await rebuildWith(t, { _aliases: [refusal(403, 'unauthorized')] });
  assert.match(refused.outcome.message, /companion is as it was/);
  assert.match(refused.steps, /_aliases DELETE$/);
  const lost = await rebuildWith(t, { _aliases: [[504, '']] });
  assert.match(lost.outcome.message, /is whole and was kept/);
  assert.match(lost.steps, /_aliases$/);
});
