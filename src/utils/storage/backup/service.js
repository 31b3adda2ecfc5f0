import { logged } from '../../core/log';
import { EVERYTHING } from '../../core/queryClient';
import { dayKey } from '../../core/rules/dayKeys';
import { device } from '../../platform/device';
import { sha256 } from '../../platform/digest';
import { MIGRATIONS } from '../migrations';
import { readBackup, writeBackup } from './rules/file';
import { mergeBackup } from './rules/merge';
import { putRows, readTables, upgradeTables } from './sql';

/** @typedef {import('../sql/database').Database} Database */
/** @typedef {import('./rules/file').Backup & import('./rules/merge').Holdings} OpenBackup In the current format. */
/** @typedef {Record<string, import('./rules/choices').Side>} Choices */

/** @param {import('../../services').Services} services */
export function createBackup(services) {
  const { features, user, settings, place, importedSettings, now } = services;
  const rules = features.flatMap(({ backup }) => backup ?? []);
  const flush = () => Promise.all(features.map((feature) => feature.flush?.(services)));

  /** @type {(db: Database, backup: OpenBackup, choices?: Choices) => Promise<ReturnType<typeof mergeBackup>>} */
  const merge = async (db, backup, choices) =>
    mergeBackup(rules, { tables: await readTables(db), readingPlace: place.get() }, backup, {
      now: now().getTime(),
      choices,
    });

  return {
    /** All personal data, as one file's name and text. */
    async make() {
      await flush();
      const tables = await user.read(readTables);
      for (const feature of features) feature.addUnsaved?.(services, tables);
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
      return { ...backup, tables, readingPlace: place.restore(backup.readingPlace) };
    },
    /** @param {OpenBackup} backup What the user has to choose before it is imported, each with a suggestion. */
    findConflicts: async (backup) => (await user.read((db) => merge(db, backup))).conflicts,
    /** @type {(backup: OpenBackup, choices?: Choices) => Promise<Record<string, number>>} Gives each table's gains. */
    async restore(backup, choices) {
      await flush();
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
