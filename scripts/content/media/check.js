import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isMarkup, isSameFile } from '../../../src/utils/storage/transfer/rules.js';
import { SAMPLES_FILE } from './samples.js';

/** @typedef {import('./samples.js').Sample} Sample */
/** @typedef {{ via?: string, patience?: number, log: (line: string) => void }} Options */

/**
 * Reads only the start of the file.
 * @type {(url: string, patience: number) => Promise<string | undefined>} What is wrong with it, if anything.
 */
async function faultOf(url, patience) {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(new Error(`nothing came for ${patience / 1000} s`)), patience);
  try {
    const headers = { range: 'bytes=0-1023', 'user-agent': 'muslim-quran-companion' };
    const response = await fetch(url, { headers, signal: request.signal });
    if (!response.ok) return `HTTP ${response.status}`;
    if (!isSameFile(url, response.url)) return `it leads to another file, ${response.url}`;
    const { value: start } = (await response.body?.getReader().read()) ?? {};
    if (!start) return 'it is empty';
    const isPage = /html/i.test(response.headers.get('content-type') ?? '') || isMarkup([...start.subarray(0, 64)]);
    return isPage ? 'it is a web page' : undefined;
  } catch (error) {
    const { cause, message } = /** @type {Error & { cause?: NodeJS.ErrnoException }} */ (error);
    return cause?.message || cause?.code || message;
  } finally {
    clearTimeout(timer);
    request.abort();
  }
}

/**
 * Asks for each of a built catalog's samples, and logs what it finds.
 * @param {string} folder The built content.
 * @param {Options} options With `via`, `https://HOST/PATH` is asked for as `via/HOST/PATH`.
 * @returns {Promise<{ dead: number, failed: string[] }>} A source fails if most of its sample on one host is dead.
 */
export async function checkMedia(folder, { via, patience = 20_000, log }) {
  /** @type {Sample[]} */
  const samples = JSON.parse(readFileSync(path.join(folder, SAMPLES_FILE), 'utf8'));
  const addressOf = (/** @type {string} */ url) =>
    via ? via.replace(/\/*$/, '/') + url.replace(/^\w+:\/\//, '') : url;
  const outcomes = await Promise.all(
    samples.map(async (sample) => {
      const faults = [];
      for (const url of sample.urls) {
        const fault = await faultOf(addressOf(url), patience);
        if (fault) faults.push(`  Dead: ${url} (${fault})`);
      }
      return { ...sample, faults };
    }),
  );
  for (const { source, host, isPictures, urls, faults } of outcomes) {
    log(
      `${source}, ${host}: ${urls.length - faults.length} of ${urls.length} ${isPictures ? 'pictures' : 'files'} answer`,
    );
    faults.forEach((fault) => log(fault));
  }
  // The app does without a picture.
  const failed = outcomes.filter(({ isPictures, urls, faults }) => !isPictures && 2 * faults.length > urls.length);
  return {
    dead: outcomes.flatMap(({ faults }) => faults).length,
    failed: [...new Set(failed.map(({ source }) => source))],
  };
}
