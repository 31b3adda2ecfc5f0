import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sha256 } from './sha256.js';

/**
 * These modules and all that they import by a relative path.
 * @param {string[]} entries
 */
export function withImports(entries) {
  const found = new Set(entries.map((file) => path.normalize(file)));
  for (const file of found) {
    for (const [, relative] of readFileSync(file, 'utf8').matchAll(/ from '(\.[^']*)';$/gm)) {
      found.add(path.join(path.dirname(file), relative));
    }
  }
  return [...found];
}

/**
 * Runs `build` unless its inputs, and the files that it wrote last time, are unchanged.
 * @param {string} stampFile
 * @param {(string | Buffer)[]} inputs
 * @param {() => Promise<string[]>} build Resolves to the files that it wrote.
 */
export async function unlessFresh(stampFile, inputs, build) {
  const key = sha256(inputs.map(sha256).join());
  const stampOf = (/** @type {string[]} */ outputs) =>
    [sha256(key + outputs.map((file) => existsSync(file) && sha256(readFileSync(file)))), ...outputs].join('\n');

  const last = existsSync(stampFile) ? readFileSync(stampFile, 'utf8') : '';
  if (last === stampOf(last.split('\n').slice(1))) return;
  const outputs = await build();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, stampOf(outputs));
}
