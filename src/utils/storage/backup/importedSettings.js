import { joinSettings } from './rules/settings';

const KEY = 'importedSettings';

/**
 * A backup's settings and reading place go to key-value storage, which no transaction covers. So they are stored under
 * a key of their own first, with a stamp that the import's transaction also puts in the database's header. They take
 * effect only if the two match, at once or at the launch after a kill.
 * @param {import('../../services').Device} device
 * @param {object} stores
 * @param {ReturnType<typeof import('../userData').createUserData>} stores.user
 * @param {import('../../core/storedValue').StoredValue<import('../../settings/rules/settings').Settings>} stores.settings
 * @param {import('../../core/storedValue').StoredValue<import('../../quran/rules/readingPlace').ReadingPlace | null>} stores.place
 */
export const createImportedSettings = ({ storage, random }, { user, settings, place }) => ({
  /**
   * @param {import('../sql/database').Database} db In the import's transaction.
   * @param {Pick<import('./rules/file').Backup, 'settings' | 'readingPlace'>} backup With the place that was chosen.
   */
  async stage(db, backup) {
    const stamp = 1 + Math.floor(random() * 2 ** 30);
    await storage.setItem(KEY, JSON.stringify({ stamp, settings: backup.settings, place: backup.readingPlace }));
    await db.execAsync(`PRAGMA application_id = ${stamp}`);
  },
  async settle() {
    const staged = JSON.parse((await storage.getItem(KEY)) ?? 'null');
    if (!staged) return;
    const stamped = 'SELECT 1 FROM pragma_application_id WHERE application_id = ?';
    if ((await user.read((db) => db.getAllAsync(stamped, [staged.stamp]))).length > 0) {
      await settings.save(joinSettings(settings.get(), staged.settings, settings.restore));
      const chosen = place.restore(staged.place);
      if (chosen) await place.save(chosen);
    }
    await storage.removeItem(KEY);
  },
  clear: () => storage.removeItem(KEY),
});
