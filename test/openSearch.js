import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PREFIX = path.resolve('.cache/opensearch');
const NOBODY = 65534;
const START_LIMIT_MS = 180_000;

const SETTINGS = {
  'discovery.type': 'single-node',
  'network.host': '127.0.0.1',
  'http.port': 0,
  'transport.port': 0,
  'node.portsfile': true,
  'cluster.routing.allocation.disk.threshold_enabled': false,
};

/** Real OpenSearch on a free loopback port, with no data. */
export async function startOpenSearch() {
  if (!existsSync(PREFIX)) throw new Error(`Run: micromamba create -y -p ${PREFIX} -c conda-forge opensearch=3.5`);
  // It refuses to run as root, and another user may be unable to reach the checkout, so it runs from a copy.
  const root = mkdtempSync(path.join(tmpdir(), 'opensearch-'));
  const [home, java] = [path.join(root, 'home'), path.join(root, 'lib/jvm')];
  cpSync(path.join(PREFIX, 'libexec/opensearch'), home, { recursive: true });
  cpSync(path.join(PREFIX, 'lib/jvm'), java, { recursive: true, verbatimSymlinks: true });
  ['plugins', 'logs', 'tmp'].forEach((name) => mkdirSync(path.join(home, name), { recursive: true }));
  writeFileSync(path.join(home, 'config/opensearch.yml'), JSON.stringify(SETTINGS));
  const user = process.getuid() === 0 && { uid: NOBODY, gid: NOBODY };
  if (user) execFileSync('chown', ['-hR', `${NOBODY}:${NOBODY}`, root]);

  const child = spawn(path.join(home, 'bin/opensearch'), {
    ...user,
    cwd: home,
    env: {
      PATH: process.env.PATH,
      OPENSEARCH_JAVA_HOME: java,
      OPENSEARCH_TMPDIR: path.join(home, 'tmp'),
      OPENSEARCH_JAVA_OPTS: '-Xms512m -Xmx512m',
    },
  });
  let log = '';
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (text) => (log += text)));
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    rmSync(root, { recursive: true });
  }

  for (const end = Date.now() + START_LIMIT_MS; child.exitCode === null && Date.now() < end; await sleep(200)) {
    if (log.includes('recovered [0] indices') && log.includes('] started')) {
      return { url: `http://${readFileSync(path.join(home, 'logs/http.ports'), 'utf8').trim()}`, stop };
    }
  }
  await stop();
  throw new Error(`OpenSearch did not start:\n${log}`);
}
