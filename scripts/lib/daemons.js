import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from './webServer.js';

/** Debian keeps nginx in /usr/sbin, and CI unpacks it into the cache. */
export const DAEMON_PATH = `${process.env.PATH}:/usr/sbin:${path.resolve('.cache/nginx/usr/sbin')}`;

/** @param {number} count */
export async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer());
  const urls = await Promise.all(servers.map((server) => listenOnLoopback(server)));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return urls.map((url) => Number(new URL(url).port));
}

/**
 * Starts a server program, and waits until it answers.
 * @param {string[]} command
 * @param {string} url
 * @param {{ cwd?: string, env?: Record<string, string>, killSignal?: NodeJS.Signals }} [options]
 */
export async function startDaemon([program, ...args], url, { cwd, env, killSignal } = {}) {
  // It inherits no proxy and no cloud keys.
  const child = spawn(program, args, {
    cwd,
    env: {
      NODE_ENV: 'production',
      PATH: DAEMON_PATH,
      ...env,
    },
  });
  await once(child, 'spawn').catch(() =>
    Promise.reject(new Error(`${program} is not installed: see docs/development.md.`)),
  );
  let output = '';
  [child.stdout, child.stderr].forEach((stream) =>
    stream.on('data', (chunk) => (output = (output + chunk).slice(-2000))),
  );
  const closed = once(child, 'close');
  async function stop() {
    child.kill(killSignal);
    await closed;
  }

  for (let tries = 0; tries < 600 && child.exitCode === null; tries += 1) {
    if (await fetch(url, { method: 'HEAD' }).catch(() => null)) return { pid: child.pid, stop };
    await sleep(100);
  }
  await stop();
  throw new Error(`${program} did not start:\n${output}`);
}

/**
 * Runs nginx with one worker.
 * @param {string} folder For all of its files.
 * @param {string} http What goes in its http block.
 * @param {string} url Where that listens.
 */
export function startNginx(folder, http, url) {
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${folder}/${name};`,
  );
  const file = path.join(folder, 'nginx.conf');
  // Started by root, workers would run as a user that cannot read the folder.
  const user = process.getuid?.() === 0 ? 'user root;' : '';
  writeFileSync(
    file,
    `${user} daemon off; pid ${folder}/nginx.pid; events { worker_connections 1024; }
    http { access_log off; ${temporary.join(' ')}\n${http}\n}`,
  );
  return startDaemon(['nginx', '-e', 'stderr', '-c', file], url);
}
