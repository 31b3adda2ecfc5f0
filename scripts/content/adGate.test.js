import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unclearedBesideAds } from './adGate';
import { MANIFEST, MANIFEST_FILE } from './sources';

const adsWith = (publisher, enabled = true) => ({ enabled, android: { SA: { banner: `ca-app-pub-${publisher}/1` } } });

test('test ids, and ads that are switched off, stop nothing', () => {
  expect(unclearedBesideAds(adsWith('3940256099942544'), MANIFEST)).toEqual([]);
  expect(unclearedBesideAds(adsWith('1', false), MANIFEST)).toEqual([]);
});

test('live ids stop the build and name each uncleared source, until it is cleared or left out', () => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'ads-'));
  for (const name of ['scripts', 'src', 'package.json', 'package-lock.json'])
    cpSync(name, path.join(cwd, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(cwd, 'node_modules'));
  writeFileSync(path.join(cwd, 'ads.json'), JSON.stringify(adsWith('1')));
  const env = { PATH: process.env.PATH };
  const build = () =>
    spawnSync(process.execPath, ['scripts/build-content.js', '--offline'], { cwd, env, encoding: 'utf8' });

  const refused = build();
  expect(refused.status).toBe(1);
  expect(refused.stderr.match(/(?<=^ {2})\S+/gm)).toEqual(
    MANIFEST.filter((source) => !source.commercial).map(({ id }) => id),
  );

  const settled = MANIFEST.map((source) => ({ ...source, [source.packageFiles ? 'commercial' : 'leftOut']: true }));
  writeFileSync(path.join(cwd, MANIFEST_FILE), JSON.stringify(settled));
  expect(build()).toMatchObject({ status: 0, stdout: expect.not.stringContaining('Not installed') });
  expect(readFileSync(path.join(cwd, 'content/credits.js'), 'utf8')).not.toMatch('bukhari');
  rmSync(cwd, { recursive: true });
});
