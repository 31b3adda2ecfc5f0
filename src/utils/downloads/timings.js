import { readJson } from '../storage/transfer/jsonFile';

/** @typedef {import('./rules').Download} Download */

/** @param {Download} download */
const nameOf = ({ file }) => `${file}.timings`;

/**
 * The file beside a downloaded recitation that holds its publisher's list of ayah timings. An empty list records that
 * there are none, so a download with no such file has yet to get an answer.
 * @param {import('../platform/folder').Folder} folder
 * @param {ReturnType<typeof import('../storage/transfer/service').createTransfer>} transfer
 */
export function createDownloadTimings(folder, transfer) {
  /** @type {(download: Download) => Promise<unknown[] | null>} A server may say "busy" with status 200. */
  async function read(download) {
    const reply = await readJson(folder, nameOf(download));
    return Array.isArray(reply) ? reply : null;
  }

  return {
    read,
    /** @type {(download: Download, fileNames: Set<string>) => boolean} */
    areMissing: (download, fileNames) => Boolean(download.track.timingsUrl) && !fileNames.has(nameOf(download)),
    /** @type {(download: Download, job: { signal: AbortSignal, silenceMs?: number }) => Promise<void>} */
    async fetch(download, job) {
      const url = download.track.timingsUrl;
      if (!url || (await read(download))) return;
      const name = nameOf(download);
      await transfer({ ...job, folder, name, url }).catch((error) =>
        error.problem === 'notFound' ? folder.writeText(name, '[]') : Promise.reject(error),
      );
      if (await read(download)) return;
      await folder.remove(name);
      throw new Error('The timings are not a list');
    },
  };
}
