import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { AwsClient } from 'aws4fetch';
import { sha256 } from '../scripts/content/sha256.js';
import { freePorts, startDaemon, startNginx } from '../scripts/lib/daemons.js';
import { get, mp3Of, operator, query } from '../test/backend.js';
import { checkMediaContract } from '../test/mediaContract.js';
import { s3Store } from './s3Store.js';

const WEED = path.resolve('.cache/seaweedfs/bin/weed');
const KEYS = { accessKeyId: 'publisher', secretAccessKey: 'test-secret' };
const IDENTITIES = [
  {
    name: 'publisher',
    credentials: [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  },
  { name: 'anonymous', actions: ['Read:quran-media'] },
];

/** Several of nginx's slices long. */
const SOUND = mp3Of(200, 7);

async function startSeaweed(folder) {
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
  const ports = await freePorts(names.length);
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities: IDENTITIES }));
  const command = [
    ...[WEED, 'server', `-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
    ...['-master.volumeSizeLimitMB=100', '-volume.max=20', '-volume.minFreeSpace=100MiB'],
    ...names.map((name, at) => `-${name}=${ports[at]}`),
  ];
  const host = `127.0.0.1:${ports[0]}`;
  const env = { HOME: folder, AWS_EC2_METADATA_DISABLED: 'true' };
  return { host, ...(await startDaemon(command, `http://${host}`, { cwd: folder, env, killSignal: 'SIGKILL' })) };
}

test('media in an S3 bucket, behind nginx as server/nginx.conf sets it up', async (t) => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'storage-'));
  const running = [];
  t.after(async () => {
    await Promise.all(running.map((daemon) => daemon.stop()));
    rmSync(scratch, { recursive: true });
  });

  const seaweed = await startSeaweed(scratch);
  running.push(seaweed);
  const bucket = `http://${seaweed.host}/quran-media`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1' });
  assert.equal((await client.fetch(bucket, { method: 'PUT' })).status, 200);

  const [backendPort, port] = await freePorts(2);
  const env = { S3_URL: bucket, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey };
  const backend = `127.0.0.1:${backendPort}`;
  const serve = [process.execPath, 'server/cli.js', '--no-app'];
  running.push(await startDaemon(serve, `http://${backend}`, { env: { ...env, PORT: backendPort } }));
  const url = `http://127.0.0.1:${port}`;
  const site = readFileSync('server/nginx.conf', 'utf8')
    .replace('127.0.0.1:8787', backend)
    .replaceAll('127.0.0.1:8333', seaweed.host)
    .replace('127.0.0.1:8080', `127.0.0.1:${port}`)
    .replace('/var/cache/nginx-quran', path.join(scratch, 'cache'));
  running.push(await startNginx(scratch, site, url));

  const disk = operator(t, { 'a.mp3': SOUND });
  disk.list('a.mp3,الأولى,sermon,خطيب');
  const publish = (settings) =>
    spawnSync(process.execPath, ['server/cli.js', 'publish', disk.folder, disk.csv], {
      env: { ...env, ...settings },
      encoding: 'utf8',
    });
  let catalog, sermon;

  await t.test('a wrong secret publishes nothing', async () => {
    assert.match(publish({ S3_SECRET_ACCESS_KEY: 'wrong' }).stderr, /HTTP 403.*\nNothing was published/);
    assert.equal((await get(`http://${backend}/catalog`)).status, 204);
  });

  await t.test('a published pack arrives whole', async () => {
    const { stdout, stderr } = publish();
    assert.match(stdout + stderr, /^Published pack 1\./);
    assert.match(publish().stdout, /^Nothing has changed/);
    const { databases } = JSON.parse((await get(`${url}/catalog?since=0`)).body);
    const bodies = await Promise.all(databases.map(async ({ key }) => (await get(`${url}/media/${key}`)).body));
    assert.deepEqual(
      bodies.map(sha256),
      databases.map((file) => file.sha256),
    );
    [catalog] = bodies;
    [[sermon]] = query(catalog, "SELECT url FROM track WHERE id LIKE 'sermon:own:%'");
    assert.equal((await get(`${url}/catalog?since=1`)).status, 204);
    assert.equal((await get(`${url}/catalog?since=x`)).status, 400);
  });

  await t.test('Range, If-Range, ETag, HEAD and CORS work as on one machine', () =>
    checkMediaContract(url + sermon, SOUND),
  );

  await t.test("a publisher's file redirects until the bucket holds it", async () => {
    const [[folder]] = query(catalog, "SELECT folder_url FROM collection WHERE surahs LIKE '[1,%'");
    const key = `${folder.replace('https://', '')}001.mp3`;
    const { status, headers } = await get(`${url}/media/${key}`);
    assert.deepEqual(
      [status, headers.location, headers['access-control-allow-origin']],
      [302, `${folder}001.mp3`, '*'],
    );
    await s3Store({ url: bucket, ...KEYS }).add(key, new Blob([SOUND]));
    assert.ok((await get(`${url}/media/${key}`)).body.equals(SOUND));
  });

  await t.test('the bucket cannot be listed, queried or changed through nginx', async () => {
    for (const key of ['', '?list-type=2', 'files/', 'files', 'gone.mp3']) {
      assert.equal((await get(`${url}/media/${key}`)).status, 404, key);
    }
    assert.equal((await get(`${url}/media/catalog.json?acl`)).body.toString()[0], '{');
    for (const method of ['PUT', 'DELETE']) assert.equal((await get(url + sermon, {}, method)).status, 404);
  });

  await t.test('of several runs, one claims a version', async () => {
    const claims = [1, 2, 3].map(() => s3Store({ url: bucket, ...KEYS }).add('packs/9/claimed', new Blob([])));
    assert.equal((await Promise.all(claims)).filter(Boolean).length, 1);
  });

  await t.test('what has been heard still plays while the store is down', async () => {
    await seaweed.stop();
    assert.ok((await get(url + sermon, { range: 'bytes=2000000-' })).body.equals(SOUND.subarray(2_000_000)));
    assert.equal((await get(`http://${backend}/catalog`)).status, 500);
  });
});
