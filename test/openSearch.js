import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePorts, startDaemon } from '../scripts/lib/daemons.js';

const PREFIX = path.resolve('.cache/opensearch');
const NOBODY = 65534;

/** Real OpenSearch on a free loopback port, with no data. */
export async function startOpenSearch() {
  if (!existsSync(PREFIX)) throw new Error(`Run: micromamba create -y -p ${PREFIX} -c conda-forge opensearch=3.5`);
  // It refuses to run as root, and another user may be unable to reach the checkout, so it runs from a copy.
  const root = mkdtempSync(path.join(tmpdir(), 'opensearch-'));
  const erase = () => rmSync(root, { recursive: true });
  const [home, java] = [path.join(root, 'home'), path.join(root, 'jvm')];
  cpSync(path.join(PREFIX, 'libexec/opensearch'), home, { recursive: true });
  cpSync(path.join(PREFIX, 'lib/jvm'), java, { recursive: true, verbatimSymlinks: true });
  ['plugins', 'logs', 'tmp'].forEach((name) => mkdirSync(path.join(home, name), { recursive: true }));

  const [port, transportPort] = await freePorts(2);
  const settings = {
    'discovery.type': 'single-node',
    'network.host': '127.0.0.1',
    'http.port': port,
    'transport.port': transportPort,
    'cluster.routing.allocation.disk.threshold_enabled': false,
  };
  writeFileSync(path.join(home, 'config/opensearch.yml'), JSON.stringify(settings));

  const command = [path.join(home, 'bin/opensearch')];
  if (process.getuid() === 0) {
    execFileSync('chown', ['-hR', `${NOBODY}:${NOBODY}`, root]);
    command.unshift('setpriv', `--reuid=${NOBODY}`, `--regid=${NOBODY}`, '--clear-groups');
  }
  const url = `http://127.0.0.1:${port}`;
  const env = {
    OPENSEARCH_JAVA_HOME: java,
    OPENSEARCH_TMPDIR: path.join(home, 'tmp'),
    OPENSEARCH_JAVA_OPTS: '-Xms512m -Xmx512m',
  };
  const daemon = await startDaemon(command, url, { cwd: home, env, killSignal: 'SIGKILL' }).catch((error) => {
    erase();
    throw error;
  });
  return { url, stop: () => daemon.stop().then(erase) };
}
