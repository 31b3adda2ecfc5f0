import { logged } from '../../core/log';
import { dayKey } from '../../core/rules/dayKeys';
import { device } from '../../platform/device';
import { sha256 } from '../../platform/digest';
import { restoreReadingPlace } from '../../quran/rules/readingPlace';
import { createTasbih } from '../../tasbih/service';
import { MIGRATIONS } from '../migrations';
import { EVERYTHING } from '../userData';
import { readBackup, writeBackup } from './rules/file';
import { mergeBackup } from './rules/merge';
import { putRows, readTables, upgradeTables } from './sql';

/** @typedef {import('../sql/database').Database} Database */
/** @typedef {import('./rules/file').Backup & import('./rules/merge').Holdings} OpenBackup In the current format. */
/** @typedef {Record<string, import('./rules/choices').Side>} Choices */

/** @param {import('../../services').Services} services */
export function createBackup({ get, user, settings, place, importedSettings, now }) {
  const tasbih = get(createTasbih);

  /** @type {(db: Database, backup: OpenBackup, choices?: Choices) => Promise<ReturnType<typeof mergeBackup>>} */
  const merge = async (db, backup, choices) =>
    mergeBackup({ tables: await readTables(db), readingPlace: place.get() }, backup, { now: now().getTime(), choices });

  return {
    /** All personal data, as one file's name and text. */
    async make() {
      await tasbih.load();
      const tables = await user.read(readTables);
      // Taps that a full disk keeps out of the database belong in it too.
      for (const { id, phrase, target, count, startedAt, updatedAt, completedAt } of tasbih.unsaved()) {
        const row = {
          id,
          phrase,
          target,
          count,
          started_at: startedAt,
          updated_at: updatedAt,
          completed_at: completedAt,
        };
        tables.tasbih_session = [...tables.tasbih_session.filter((stored) => stored.id !== id), row];
        tables.tasbih_current = [{ slot: 1, session_id: id }];
      }
      const data = {
        format: MIGRATIONS.length,
        exportedAt: now().getTime(),
        settings: settings.get(),
        readingPlace: place.get(),
        tables,
      };
      return { name: `quran-companion-${dayKey(now())}.json`, text: await writeBackup(data, sha256) };
    },
    /** @type {(file: Parameters<typeof readBackup>[0]) => Promise<OpenBackup>} It changes nothing. */
    async open(file) {
      const backup = await readBackup(file, MIGRATIONS.length, sha256);
      const scratch = await device.sqlite.open(':memory:');
      const tables = await upgradeTables(scratch, backup, MIGRATIONS).finally(() => scratch.closeAsync());
      return { ...backup, tables, readingPlace: restoreReadingPlace(backup.readingPlace) };
    },
    /** @param {OpenBackup} backup What the user has to choose before it is imported, each with a suggestion. */
    findConflicts: async (backup) => (await user.read((db) => merge(db, backup))).conflicts,
    /** @type {(backup: OpenBackup, choices?: Choices) => Promise<Record<string, number>>} Gives each table's gains. */
    async restore(backup, choices) {
      await tasbih.load();
      return user
        .write(EVERYTHING, async (db) => {
          const { rows, gains, readingPlace } = await merge(db, backup, choices);
          await importedSettings.stage(db, { settings: backup.settings, readingPlace });
          await putRows(db, rows);
          return gains;
        })
        .finally(() => importedSettings.settle().catch(logged('finish an import')));
    },
  };
}
