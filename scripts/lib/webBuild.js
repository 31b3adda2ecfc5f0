import path from 'node:path';
import { generateSW } from 'workbox-build';
import { runExpo } from './expo.js';

const LARGEST_CACHED_FILE = 48 * 1024 * 1024;

/**
 * Exports the app for browsers, with a service worker that keeps every file for offline use.
 * @param {string} dist
 * @param {Record<string, string>} [settings] Environment variables.
 * @param {string[]} [flags] For `expo export`.
 */
export async function buildWeb(dist, settings, flags = []) {
  runExpo(['export', '--platform', 'web', '--output-dir', dist, ...flags], settings);
  const { count, warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*'],
    // The default skips node_modules, a name that the exported fonts and SQLite keep in their paths.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: LARGEST_CACHED_FILE,
    swDest: path.join(dist, 'sw.js'),
    // Chromium keeps a script fully compiled only if it is cached under its own address.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${count} files are cached for offline use`);
}
