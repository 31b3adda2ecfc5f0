import { openDatabaseAsync } from 'expo-sqlite';
import BlobUtil from 'react-native-blob-util';

/** @type {(address: string) => Promise<string>} Native code reads and hashes the file, on a thread of its own. */
export const sha256OfFile = (address) => BlobUtil.fs.hash(decodeURI(address.replace('file://', '')), 'sha256');

/** @type {(address: string) => Promise<import('../storage/sql/database').Database>} Opens a downloaded database where it lies. */
export function openDatabaseFile(address) {
  const slash = address.lastIndexOf('/');
  return openDatabaseAsync(address.slice(slash + 1), { useNewConnection: true }, address.slice(0, slash));
}
