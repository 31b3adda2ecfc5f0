// Each kind of work that gets killed. `run` confirms each thing that the app would show as done, and `look` says what
// the user would find.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addSuggested, deleteDeed, saveDeed, setEntry } from '../../src/utils/deeds/sql';
import { createDownloads } from '../../src/utils/downloads/service';
import { createFavourites } from '../../src/utils/favourites/service';
import { openFolder } from '../../src/utils/platform/folder';
import { saveAttempt } from '../../src/utils/quiz/sql';
import { createBackup } from '../../src/utils/storage/backup/service';
import { readTables } from '../../src/utils/storage/backup/sql';
import { createUpdates } from '../../src/utils/storage/packs/service';
import { createTasbih } from '../../src/utils/tasbih/service';
import { pathOf } from '../expoSqlite';
import { sha256 } from '../packs';

async function lookAtUserData({ get, user, settings, place }) {
  await get(createTasbih).load();
  return { tables: await user.read(readTables), settings: settings.get(), place: place.get() };
}

const writes = {
  look: lookAtUserData,
  async run({ get, user, bookmarks, changeSettings, savePlace, now }, _job, confirm) {
    const tasbih = get(createTasbih);
    await tasbih.load();
    const write = (task) => user.write('test', task);
    const keys = ['dhuhr', 'asr', 'maghrib', 'isha'];
    const ids = keys.values();
    await confirm(await write((db) => addSuggested(db, keys, () => ids.next().value, now())));
    for (let ayah = 1; ayah <= 3; ayah += 1) {
      const id = `deed-${ayah}`;
      const attempt = { id, surah: 3, from: 1, to: 9, mode: 'nextAyah', total: 5, correct: 4, createdAt: ayah };
      for (const action of [
        () => bookmarks.save({ surah: 3, ayah }, 'ملاحظة'),
        () => bookmarks.save({ surah: 3, ayah }, 'ملاحظة أخرى'),
        () => changeSettings({ fontSize: 18 + 2 * ayah }),
        () => savePlace({ surah: 3, ayah }),
        () => get(createFavourites).set('content', id, true),
        () => write((db) => saveDeed(db, { id, title: id, target: 5, weekdays: ayah, archived: false }, now())),
        () => write((db) => setEntry(db, id, '2027-01-05', 3, now())),
        () => write((db) => saveAttempt(db, attempt, [{ surah: 3, ayah, word: 0 }])),
        () => write((db) => deleteDeed(db, id)),
        () => bookmarks.remove(bookmarks.find({ surah: 3, ayah })),
      ]) {
        await confirm(await action());
      }
      // A tap is shown, and so confirmed, before the database has it.
      await confirm(tasbih.tap());
      await tasbih.load();
    }
  },
};

/** The first launch of a new release: the user's data is migrated and added to, and the Qur'an is installed. */
const migration = {
  look: async (services) => ({ ...(await lookAtUserData(services)), text: await services.quran.load(114) }),
  async run({ bookmarks, quran }, _job, confirm) {
    await quran.load(1);
    await confirm(await bookmarks.save({ surah: 3, ayah: 1 }, ''));
  },
};

const restore = {
  look: lookAtUserData,
  async run({ get, user }, { backup }, confirm) {
    // With a tiny cache, pages reach the file before the commit, as those of a very large backup do.
    await user.read(async (db) => {
      const { execAsync } = db;
      db.execAsync = (sql) => execAsync(sql.replace(/cache_size = -\d+/, 'cache_size = 5'));
    });
    const text = readFileSync(backup, 'utf8');
    const backups = get(createBackup);
    await confirm(await backups.restore(await backups.open({ size: text.length, text: async () => text })));
  },
};

const until = (store, isMet) =>
  new Promise((resolve) => (isMet() ? resolve() : store.subscribe(() => isMet() && resolve())));

async function finishDownloads(downloads) {
  await until(downloads, () => downloads.get().value.every(({ state }) => state === 'done' || state === 'failed'));
}

const download = {
  async look({ get }) {
    const downloads = get(createDownloads);
    await downloads.load();
    const found = {};
    for (const { id, state } of downloads.get().value) {
      found[id] = state === 'done' ? sha256(readFileSync(fileURLToPath(await downloads.localSource(id)))) : 'pending';
    }
    return found;
  },
  async run({ get }, { tracks }, confirm) {
    const downloads = get(createDownloads);
    await downloads.enqueue(tracks);
    await confirm('queued');
    for (const { id } of tracks) until(downloads, () => downloads.find(id).state === 'done').then(() => confirm(id));
    await finishDownloads(downloads);
  },
  resume: ({ get }) => finishDownloads(get(createDownloads)),
  leftovers: async ({ get }) => {
    const wanted = get(createDownloads).get().value;
    return (await openFolder('downloads').list()).filter((name) => !wanted.some(({ file }) => file === name));
  },
};

const update = {
  async look({ content }, { storage }) {
    const found = { version: JSON.parse(await storage.getItem('contentUpdates'))?.applied?.version };
    for (const name of ['catalog', 'library']) {
      await content.read(name, (db) => db.getAllAsync('SELECT * FROM edition', []));
      // SQLite's header, the first 100 bytes, counts the file's changes.
      found[name] = sha256(readFileSync(pathOf(`${name}.db`)).subarray(100));
    }
    return found;
  },
  run: async ({ get }, _job, confirm) => confirm(await get(createUpdates).start()),
  resume: ({ get }) => get(createUpdates).start(),
  leftovers: () => openFolder('packs').list(),
};

export const WORK = { writes, migration, import: restore, download, update };
