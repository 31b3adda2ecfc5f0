// Hashing bytes or sending them to a worker copies them, which would freeze the page. So workers read the file.
import { deserializeDatabaseAsync } from 'expo-sqlite';

/** @type {typeof import('./packFile').sha256OfFile} */
export async function sha256OfFile(address) {
  const worker = new Worker(new URL('./hashWorker', window.location.href));
  const digest = await new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.postMessage(address);
  }).finally(() => worker.terminate());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** @type {typeof import('./packFile').openDatabaseFile} In memory, since SQLite reads only its own pool of files. */
// @ts-expect-error sqliteRepairs.web.js lets the worker take an address in place of bytes.
export const openDatabaseFile = (address) => deserializeDatabaseAsync(address);
