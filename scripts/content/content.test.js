import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { readVerified, sha256, SOURCES } from './sources.js';

test('a source with another hash stops the build and is named', () => {
  expect(() => readVerified({ ...SOURCES.surahs, sha256: sha256('other') })).toThrow(SOURCES.surahs.file);
});

test('the database is the same bytes each time it is built', () => {
  const script = `Promise.all([import('./scripts/content/quran.js'), import('./scripts/content/database.js')]).then(
    async ([quran, database]) => process.stdout.write(database.buildDatabase(32768, (await quran.buildQuran()).write).bytes))`;
  const rebuilt = execFileSync(process.execPath, ['-e', script], { maxBuffer: 2 ** 24 });
  expect(sha256(rebuilt)).toBe(sha256(readFileSync('content/quran.db')));
});
