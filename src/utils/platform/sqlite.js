import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import { createQueue } from '../services/queue';

// In a browser, two calls that overlap SQLite's start-up both try to lock its files, and fail.
const inTurn = createQueue();

export const sqlite = {
  /** @type {(name: string) => Promise<import('../data/database').Database>} */
  open: (name) => inTurn(() => openDatabaseAsync(name)),
  /** @param {string} name */
  remove: (name) => inTurn(() => deleteDatabaseAsync(name)),
  /** @param {string} name */
  installQuran: (name) =>
    importDatabaseFromAssetAsync(name, { assetId: require('../../../content/quran.db'), forceOverwrite: true }),
};
