import { mergeTables, readTables } from '../data/backup';
import { MIGRATIONS } from '../data/migrations';
import { readBackup, writeBackup } from '../domain/backupFile';
import { dayKey } from '../domain/hijri';
import { sha256 } from '../platform/digest';
import { createTasbih } from './tasbih';
import { EVERYTHING } from './userData';

/** @param {import('./index').Services} services */
export const createBackup = ({ get, user, settings, place, importedSettings, now }) => ({
  /** All personal data, as one file's name and text. */
  async make() {
    const tasbih = get(createTasbih);
    await tasbih.load();
    const tables = await user.read(readTables);
    // Taps that a full disk keeps out of the database belong in it too. An import keeps a session's later row.
    for (const { startedAt, updatedAt, ...session } of tasbih.unsaved()) {
      tables.tasbih_session.push({ ...session, started_at: startedAt, updated_at: updatedAt });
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
  /** @param {Parameters<typeof readBackup>[0]} file */
  open: (file) => readBackup(file, MIGRATIONS.length, sha256),
  /** @param {import('../domain/backupFile').Backup} backup */
  async restore(backup) {
    await user
      .write(EVERYTHING, async (db) => {
        await importedSettings.setAside(db, backup);
        await mergeTables(db, backup.tables);
      })
      .finally(() => importedSettings.settle().catch(() => {}));
  },
});
