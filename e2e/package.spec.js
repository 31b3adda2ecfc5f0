import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mp3Of } from '../test/backend.js';
import { ayah, expect, test } from './app.js';

const LARGEST_INSTALL = 120e6;

let folder;
const env = { PATH: process.env.PATH, PORT: '0' };
const command = () => path.join(folder, 'package/server/cli.js');

/** Does what `npm install` would with no registry: unpacks the package, and copies its dependencies beside it. */
test.beforeAll(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'package-'));
  const pack = ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder];
  const archive = path.join(folder, execFileSync('npm', pack, { encoding: 'utf8' }).trim());
  execFileSync('tar', ['-xzf', archive, '-C', folder]);
  rmSync(archive);
  for (const [place, { dev }] of Object.entries(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)) {
    if (place && !dev) cpSync(place, path.join(folder, place), { recursive: true });
  }
});

test.afterAll(() => rmSync(folder, { recursive: true }));

test('the installed package is under 120 MB, publishes a pack, and serves it beside the app', async ({ page }) => {
  const sizes = readdirSync(folder, { recursive: true }).map((file) => statSync(path.join(folder, file)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(LARGEST_INSTALL);

  mkdirSync(path.join(folder, 'sermons'));
  writeFileSync(path.join(folder, 'sermons/1.mp3'), mp3Of(2));
  writeFileSync(path.join(folder, 'list.csv'), 'file,title,section,speaker\n1.mp3,الأولى,sermon,الخطيب');
  const options = { cwd: folder, env, encoding: 'utf8' };
  expect(execFileSync(process.execPath, [command(), 'publish', 'sermons', 'list.csv'], options)).toMatch(
    'Published pack 1.',
  );

  const server = spawn(process.execPath, [command()], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  try {
    const [port] = String(await once(server.stdout, 'data')).match(/(?<=:)\d+/);
    expect(await (await fetch(`http://127.0.0.1:${port}/catalog`)).json()).toMatchObject({ version: 1 });
    await page.goto(`http://localhost:${port}/quran/2/255`);
    await expect(ayah(page, '2:255')).toBeVisible();
  } finally {
    server.kill();
  }
});
