import { backupDatabaseAsync, deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import { createQueue } from '../core/queue';

const BUNDLED = {
  quran: () => require('../../../content/quran.db'),
  catalog: () => require('../../../content/catalog.db'),
  library: () => require('../../../content/library.db'),
  study: () => require('../../../content/study.db'),
  cities: () => require('../../../content/cities.db'),
};

// In a browser, two opens that overlap pass their results through one variable, and can both get the same database.
const inTurn = createQueue();

export const sqlite = {
  /** @type {(name: string) => Promise<import('../storage/sql/database').Database>} */
  open: (name) => inTurn(() => openDatabaseAsync(name)),
  /** @param {string} name */
  remove: (name) => inTurn(() => deleteDatabaseAsync(name)),
  /** @param {keyof typeof BUNDLED} name */
  install: (name, file = `${name}.db`) =>
    importDatabaseFromAssetAsync(file, { assetId: BUNDLED[name](), forceOverwrite: true }),
  /** @type {(sourceDatabase: any, destDatabase: any) => Promise<void>} Both open. It is one transaction. */
  copy: (sourceDatabase, destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }),
};
