import path from 'node:path';
import { generateSW } from 'workbox-build';
import { runExpo } from './expo.js';

const LARGEST_CACHED_FILE = 16 * 1024 * 1024;

/**
 * Exports a project for browsers, with a service worker that keeps every file for offline use.
 * @param {string} project
 */
export async function buildWeb(project) {
  runExpo(['export', '--platform', 'web'], project);
  const dist = path.join(project, 'dist');
  const { count, warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*'],
    // The default skips node_modules, a name that the exported fonts and SQLite keep in their paths.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: LARGEST_CACHED_FILE,
    swDest: path.join(dist, 'sw.js'),
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${count} files are cached for offline use`);
}
