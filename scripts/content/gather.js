import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../lib/inputError.js';
import { sha256 } from './sha256.js';
import { verify } from './sources.js';

/**
 * @typedef {import('./sources.js').Source} Source
 * @typedef {import('./sources.js').SourceFile} SourceFile
 *
 * @typedef {object} Options
 * @property {string} cache The folder that downloads are kept in.
 * @property {string} [mirror] A folder to read instead of the cache and the network.
 * @property {boolean} [offline] Take only what is cached.
 * @property {boolean} [release] Take live lists afresh, and refuse a missing source.
 * @property {number} [patience] How long a download may go without a byte, in ms.
 * @property {(line: string) => void} log
 */

const PROGRESS_STEP = 20;

/** @type {(file: string, content: string | Buffer) => void} A build that is killed leaves no half in the cache. */
export function writeWhole(file, content) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.part`, content);
  renameSync(`${file}.part`, file);
}

/**
 * @param {string} url
 * @param {number} patience
 */
async function download(url, patience) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`nothing came for ${patience / 1000} s`)), patience);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const chunks = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      timer.refresh();
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

/**
 * @param {SourceFile} entry
 * @param {string} mirror
 */
function readMirrored(entry, mirror) {
  const file = path.join(mirror, entry.file);
  if (!existsSync(file)) throw new Error(`${file} does not exist`);
  return verify(readFileSync(file), entry, `Replace the copy in ${mirror}.`);
}

/**
 * @param {SourceFile} entry
 * @param {Options} options
 */
function readCached(entry, { cache, release }) {
  const file = path.join(cache, entry.file);
  if (!existsSync(file)) return undefined;
  const bytes = readFileSync(file);
  return (entry.live ? !release : sha256(bytes) === entry.sha256) ? bytes : undefined;
}

/**
 * @param {SourceFile} entry
 * @param {string} url
 * @param {Options} options
 */
async function downloadToCache(entry, url, { cache, patience = 20_000 }) {
  const bytes = await download(url, patience).catch((error) => {
    throw new Error(`${url}: ${error.cause?.message || error.cause?.code || error.message}`);
  });
  // No hash guards a live list, and a network's sign-in page also answers 200.
  if (entry.live) JSON.parse(bytes.toString());
  else verify(bytes, entry, `It came from ${url}.`);
  writeWhole(path.join(cache, entry.file), bytes);
  return bytes;
}

/**
 * @param {Source} source
 * @param {Options} options
 */
async function gatherSource({ id, folder, files = [] }, options) {
  /** @type {[string, Buffer][]} */
  const gathered = [];
  for (const [index, entry] of files.entries()) {
    let bytes = options.mirror ? readMirrored(entry, options.mirror) : readCached(entry, options);
    if (!bytes) {
      if (options.offline) throw new Error(`${entry.file} is not downloaded, and this build is offline`);
      if (index % PROGRESS_STEP === 0) options.log(`Downloading ${id}: file ${index + 1} of ${files.length}`);
      bytes = await downloadToCache(entry, entry.url ?? folder + path.basename(entry.file), options);
    }
    gathered.push([entry.file, bytes]);
  }
  return gathered;
}

/**
 * The verified files of every source that can be had whole.
 * @param {Source[]} sources
 * @param {Options} options
 */
export async function gather(sources, options) {
  /** @type {Source[]} */
  const missing = [];
  const gathered = await Promise.all(
    sources.map((source) =>
      gatherSource(source, options).catch((error) => {
        if (error instanceof InputError) throw error;
        options.log(`Not installed: ${source.id} (${error.message})`);
        missing.push(source);
        return [];
      }),
    ),
  );
  if (options.release && missing.length > 0) {
    throw new InputError(`A release needs every source. Missing: ${missing.map(({ id }) => id).join(', ')}.`);
  }
  return { files: new Map(gathered.flat()), missing };
}
