import app from '../../app.json';
import { createBookmarks } from './bookmarks/service';
import { createLog, logError, logged } from './core/log';
import { createQueryClient, refresh } from './core/queryClient';
import { isDiskFull } from './core/rules/diskFull';
import { createStore } from './core/store';
import { createStoredValue } from './core/storedValue';
import { stringsFor } from './core/strings/common';
import { DISK_FULL } from './core/strings/diskFull';
import { createUndo } from './core/undo';
import { deleteDocumentCopies } from './platform/documents';
import { watchForeground } from './platform/system';
import { movePlace, restoreReadingPlace } from './quran/rules/readingPlace';
import { createQuranText } from './quran/service';
import { digitsIn } from './settings/rules/region';
import { restoreSettings } from './settings/rules/settings';
import { createImportedSettings } from './storage/backup/importedSettings';
import { createContent } from './storage/content';
import { createUserData } from './storage/userData';

/**
 * What the services need from the device. Tests pass their own.
 * @typedef {object} Device
 * @property {import('./platform/sqlite')['sqlite']} sqlite
 * @property {Pick<import('@react-native-async-storage/async-storage').AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>} storage
 * @property {() => Promise<unknown>} loadFonts
 * @property {typeof import('./platform/instance').claimStorage} claimStorage Resolves once this copy of the app may use it.
 * @property {() => void} protectStorage
 * @property {() => string} country
 * @property {() => Date} now
 * @property {() => string} newId
 * @property {() => number} random
 */

/** @typedef {{ message: string, action?: { label: string, run: () => void } }} Notice */
/** @typedef {'starting' | import('./platform/instance').StorageProblem | 'failed' | 'ready'} LaunchStatus */
/** @typedef {ReturnType<typeof createServices>} Services */

/**
 * A feature's part in the work that spans the app. Its route registers it.
 * @typedef {object} Feature
 * @property {(services: Services) => unknown} [resume] Carries on with what the last launch left unfinished.
 * @property {(services: Services) => unknown} [clear] Forgets whatever it keeps outside the user's database.
 * @property {(services: Services) => unknown} [flush] Saves what is waiting, before an export or an import.
 * @property {(services: Services, tables: import('./storage/backup/sql').Tables) => void} [addUnsaved] Adds to an
 *   export what a full disk keeps out of the database.
 * @property {import('./storage/backup/rules/merge').MergeRules} [backup]
 */

/**
 * @param {Device} device
 * @param {Feature[]} features
 */
export function createServices(device, features) {
  const log = createLog(device);
  const launch = createStore(/** @type {LaunchStatus} */ ('starting'));
  const notice = createStore(/** @type {Notice | null} */ (null));
  /** @type {(error: unknown) => string} The error is logged. A full disk is named only where it is the cause. */
  function explainFailedSave(error) {
    logError('save', error);
    return isDiskFull(error) ? DISK_FULL.save : stringsFor(settings.get().digits).saveFailed;
  }
  /** @type {(error?: unknown, action?: Notice['action']) => void} */
  const reportFailedSave = (error, action) => notice.set({ message: explainFailedSave(error), action });
  const undo = createUndo(reportFailedSave);
  const settings = createStoredValue(
    device.storage,
    'settings',
    (stored) => restoreSettings(stored, device.country()),
    reportFailedSave,
  );
  const place = createStoredValue(device.storage, 'readingPlace', restoreReadingPlace, reportFailedSave);
  const lastInterstitial = createStoredValue(device.storage, 'lastInterstitial', (time) => Number(time) || 0);
  // Each release has its own shapes, so another's snapshot is dropped.
  const { version } = app.expo;
  const homeSnapshot = createStoredValue(
    device.storage,
    'homeSnapshot',
    (/** @type {any} */ stored) =>
      /** @type {import('./home/hooks').Snapshot} */ (stored?.version === version ? stored : { version }),
  );
  const content = createContent(device.sqlite, () => notice.set({ message: DISK_FULL.open }));
  const queries = createQueryClient();
  content.watch((name) => refresh(queries, [name]));
  const user = createUserData(device, reportFailedSave, (topics) => refresh(queries, topics));
  const importedSettings = createImportedSettings(device, { user, settings, place });
  const quran = createQuranText(content, queries);
  const bookmarks = createBookmarks(user, device);
  /** @type {Map<unknown, any>} */
  const made = new Map();

  /** @param {Promise<number | 'pages' | undefined>} [linkedText] */
  async function openStorage(linkedText) {
    await device.claimStorage((problem) => settings.load().then(() => launch.set(problem)));
    // A head start for the Reader, which asks again and shows any failure. Home waits for no database.
    linkedText?.then(quran.readAhead);
    await Promise.all([settings.load(), place.load(), homeSnapshot.load()]);
    // A database that cannot be opened must not keep the user from the Qur'an.
    await importedSettings.settle().catch(logged('finish an import'));
  }

  const services = {
    features,
    storage: device.storage,
    launch,
    log,
    notice,
    undo,
    settings,
    place,
    homeSnapshot,
    lastInterstitial,
    importedSettings,
    queries,
    content,
    user,
    quran,
    bookmarks,
    country: () => settings.get().country ?? device.country(),
    now: device.now,
    newId: device.newId,
    random: device.random,
    explainFailedSave,
    reportFailedSave,
    /** @type {(task: string, message: string) => (error: unknown) => void} A handler that logs a failure and shows it. */
    reportAs: (task, message) => (error) => {
      logError(task, error);
      notice.set({ message });
    },
    /** @param {Promise<number | 'pages' | undefined>} [linkedText] What the app was launched to show. */
    start: (linkedText) =>
      Promise.all([openStorage(linkedText), device.loadFonts()]).then(
        () => launch.set('ready'),
        (error) => {
          logError('launch', error);
          launch.set('failed');
        },
      ),
    /** @type {(ref: import('./quran/rules/quran').AyahRef, how?: Parameters<typeof movePlace>[3]) => Promise<void>} */
    savePlace(ref, how) {
      // Someone who only reads never writes to the database, which would ask for this.
      device.protectStorage();
      return place.save(movePlace(place.get(), ref, device.now().getTime(), how));
    },
    /** @param {Partial<import('./settings/rules/settings').Settings>} change */
    changeSettings: (change) => settings.save({ ...settings.get(), ...change }),
    /**
     * The digits follow the country, unless the user has chosen others.
     * @param {string | null} country null goes back to the device's.
     */
    changeCountry(country) {
      const old = settings.get();
      const isUsual = old.digits === digitsIn(old.country ?? device.country());
      return settings.save({ ...old, country, digits: isUsual ? digitsIn(country ?? device.country()) : old.digits });
    },
    /** @returns {void} */
    resume() {
      for (const feature of features) feature.resume?.(all);
      // A user frees disk space outside the app, so failed saves are tried again on return.
      watchForeground(() => [settings, place].forEach((kept) => kept.catchUp()));
    },
    /** @returns {Promise<void>} */
    async clearAllData() {
      for (const feature of features) await feature.clear?.(all);
      deleteDocumentCopies();
      // A waiting "undo" would bring a bookmark back.
      undo.forget();
      notice.set(null);
      await Promise.all([
        user.clear(),
        place.clear(),
        settings.clear(),
        homeSnapshot.clear(),
        lastInterstitial.clear(),
        importedSettings.clear(),
        log.clear(),
      ]);
      await bookmarks.load();
    },
  };

  /**
   * A feature's one service, made at its first use so that launch pays for none.
   * @template T
   * @param {(services: any) => T} create
   * @returns {T}
   */
  function get(create) {
    if (!made.has(create)) made.set(create, create(all));
    return made.get(create);
  }
  /** @type {<T>(create: (services: any) => T) => T | undefined} The same, only if it has been made. */
  const running = (create) => made.get(create);
  const all = { ...services, get, running };
  return all;
}
