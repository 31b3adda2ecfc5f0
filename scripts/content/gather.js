import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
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
 * @property {(file: string, bytes: Buffer) => void} check Throws if the build cannot use a file that has no hash.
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

/** @type {(bytes: Buffer, entry: SourceFile, options: Options) => string | undefined} Why a file with no hash is refused. */
function misfitOf(bytes, { file }, { check }) {
  try {
    return void check(file, bytes);
  } catch (error) {
    return /** @type {Error} */ (error).message;
  }
}

/** @type {(bytes: Buffer, entry: SourceFile, options: Options, advice: string) => Buffer} */
function accept(bytes, entry, options, advice) {
  if (entry.sha256) return verify(bytes, entry, advice);
  const misfit = misfitOf(bytes, entry, options);
  if (misfit) throw new InputError(`${entry.file} cannot be used: ${misfit}. ${advice}`);
  return bytes;
}

/** @type {(entry: SourceFile, mirror: string, options: Options) => Buffer} */
function readMirrored(entry, mirror, options) {
  const file = path.join(mirror, entry.file);
  if (!existsSync(file)) throw new Error(`${file} does not exist`);
  return accept(readFileSync(file), entry, options, `Replace the copy in ${mirror}.`);
}

/** @type {(url: string, options: Options) => Promise<Buffer>} */
async function fetchBytes(url, { offline, patience = 20_000 }) {
  if (offline) throw new Error(`${url} is not downloaded, and this build is offline`);
  return download(url, patience).catch((error) => {
    throw new Error(`${url}: ${error.cause?.message || error.cause?.code || error.message}`);
  });
}

/** @type {(entry: SourceFile, url: string, options: Options, onDownload: () => void) => Promise<Buffer>} */
async function gatherPinned(entry, url, options, onDownload) {
  const file = path.join(options.cache, entry.file);
  const cached = existsSync(file) && readFileSync(file);
  if (cached && (entry.sha256 ? sha256(cached) === entry.sha256 : !misfitOf(cached, entry, options))) return cached;
  onDownload();
  const bytes = accept(await fetchBytes(url, options), entry, options, `It came from ${url}.`);
  writeWhole(file, bytes);
  return bytes;
}

/**
 * No hash guards a live list, and a busy server or a network's sign-in page also answers 200. So a reply is used and
 * kept only once it has passed the check.
 * @type {(entry: SourceFile, options: Options) => Promise<Buffer | undefined>} The latest good reply, if there is one.
 */
async function gatherLive({ file: name, liveUrl }, options) {
  if (!liveUrl) return undefined;
  const file = path.join(options.cache, 'live', name);
  /** @type {(reading: Promise<Buffer>, outcome: string) => Promise<Buffer | undefined>} */
  async function ifUsable(reading, outcome) {
    try {
      const bytes = await reading;
      options.check(name, bytes);
      return bytes;
    } catch (error) {
      options.log(`${name}: ${outcome} (${/** @type {Error} */ (error).message})`);
      return undefined;
    }
  }

  const kept = existsSync(file) ? await ifUsable(readFile(file), 'the kept list cannot be used') : undefined;
  if (options.offline || (kept && !options.release)) return kept;
  const fallback = kept ? 'the last good one' : 'the pinned recording';
  const fresh = await ifUsable(fetchBytes(liveUrl, options), `the live list failed, so the build takes ${fallback}`);
  if (fresh) writeWhole(file, fresh);
  return fresh ?? kept;
}

/**
 * @param {Source} source
 * @param {Options} options
 */
async function gatherSource({ id, folder, files = [] }, options) {
  /** @type {[string, Buffer][]} */
  const gathered = [];
  for (const [index, entry] of files.entries()) {
    function showProgress() {
      if (options.offline || index % PROGRESS_STEP !== 0) return;
      options.log(`Downloading ${id}: file ${index + 1} of ${files.length}`);
    }
    const url = entry.url ?? folder + path.basename(entry.file);
    const bytes = options.mirror
      ? readMirrored(entry, options.mirror, options)
      : ((await gatherLive(entry, options)) ?? (await gatherPinned(entry, url, options, showProgress)));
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
        // A cache that cannot be written is not a source that cannot be had.
        if (error instanceof InputError || error.syscall) throw error;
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
