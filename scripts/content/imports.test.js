import { readdirSync } from 'node:fs';
import { withImports } from './stamp.js';

test('the content build imports nothing that it writes, so it runs on a fresh clone', () => {
  const parts = readdirSync('scripts/content/parts').filter((file) => /^\w+\.js$/.test(file));
  const code = withImports(['scripts/build-content.js', ...parts.map((file) => `scripts/content/parts/${file}`)]);
  expect(code.length).toBeGreaterThan(parts.length + 1);
  expect(code.filter((file) => file.startsWith('content'))).toEqual([]);
});
