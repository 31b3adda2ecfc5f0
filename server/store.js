import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/**
 * Where packs and media are kept. A reader sees a file whole or not at all.
 * @typedef {object} Store
 * @property {string} [folder] Set where this machine holds the files.
 * @property {(key: string) => Promise<Buffer | null>} read
 * @property {(key: string, body: Blob) => Promise<boolean>} add False, and no change, if the key is taken.
 * @property {(key: string, body: Blob) => Promise<void>} replace
 */

/** @type {(code: string) => (error: NodeJS.ErrnoException) => null} */
const nullOn = (code) => (error) => {
  if (error.code !== code) throw error;
  return null;
};

/**
 * @param {string} folder
 * @returns {Store}
 */
export function folderStore(folder) {
  /** @type {(key: string, body: Blob, putInPlace: typeof rename) => Promise<void>} */
  async function write(key, body, putInPlace) {
    const file = path.join(folder, key);
    // A name that starts with a dot is never served.
    const draft = path.join(path.dirname(file), `.${randomUUID()}`);
    await mkdir(path.dirname(file), { recursive: true });
    try {
      await pipeline(body.stream(), createWriteStream(draft, { flush: true }));
      await putInPlace(draft, file);
    } finally {
      await rm(draft, { force: true });
    }
  }

  return {
    folder: path.resolve(folder),
    read: (key) => readFile(path.join(folder, key)).catch(nullOn('ENOENT')),
    add: async (key, body) =>
      !existsSync(path.join(folder, key)) && (await write(key, body, link).catch(nullOn('EEXIST'))) !== null,
    replace: (key, body) => write(key, body, rename),
  };
}
