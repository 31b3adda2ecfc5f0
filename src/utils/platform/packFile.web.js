import { deserializeDatabaseAsync } from 'expo-sqlite';

const bytesAt = async (/** @type {string} */ address) => new Uint8Array(await (await fetch(address)).arrayBuffer());

/** @type {typeof import('./packFile').sha256OfFile} */
export async function sha256OfFile(address) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await bytesAt(address)));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** @type {typeof import('./packFile').openDatabaseFile} In memory, since SQLite reads only its own pool of files. */
export const openDatabaseFile = async (address) => deserializeDatabaseAsync(await bytesAt(address));
