import { buildSync } from 'esbuild';

/** What writes the index of items, and the keys of tracks and videos. */
const MODULES = ['./scripts/content/searchIndex.js', './src/utils/core/rules/searchKey.js'];

/**
 * The code that decides what a search index holds, without its comments, its layout or what it never calls. An app
 * would search wrongly in an index made by other rules, so this goes into an edition's schema.
 * @param {string} [root] The checkout.
 */
export const readSearchRules = (root = process.cwd()) =>
  buildSync({
    stdin: { contents: MODULES.map((file) => `export * from '${file}';`).join(''), resolveDir: root },
    bundle: true,
    minify: true,
    format: 'esm',
    packages: 'external',
    platform: 'node',
    write: false,
  }).outputFiles[0].text;
