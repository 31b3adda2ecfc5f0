import { mergeTables, readTables } from '../data/backup';
import { MIGRATIONS } from '../data/migrations';
import { readBackup, writeBackup } from '../domain/backupFile';
import { dayKey } from '../domain/hijri';
import { restoreReadingPlace } from '../domain/readingPlace';
import { restoreSettings } from '../domain/settings';
import { sha256 } from '../platform/digest';
import { createTasbih } from './tasbih';
import { EVERYTHING } from './userData';

/** @param {import('./index').Services} services */
export const createBackup = ({ get, user, settings, place, now, country }) => ({
  /** All personal data, as one file's name and text. */
  async make() {
    // Taps that a kill left unsaved belong in it too.
    await get(createTasbih).load();
    const data = {
      format: MIGRATIONS.length,
      exportedAt: now().getTime(),
      settings: settings.get(),
      readingPlace: place.get(),
      tables: await user.read(readTables),
    };
    return { name: `quran-companion-${dayKey(now())}.json`, text: await writeBackup(data, sha256) };
  },
  /** @param {Parameters<typeof readBackup>[0]} file */
  open: (file) => readBackup(file, MIGRATIONS.length, sha256),
  /** @param {import('../domain/backupFile').Backup} backup */
  async restore(backup) {
    await user.write(EVERYTHING, (db) => mergeTables(db, backup.tables));
    await settings.save(restoreSettings(backup.settings, country()));
    const theirs = restoreReadingPlace(backup.readingPlace);
    if (theirs && theirs.updatedAt > (place.get()?.updatedAt ?? -1)) await place.save(theirs);
  },
});
