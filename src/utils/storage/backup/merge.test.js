import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { exportOf, importInto, launchAfresh, openBackup, stateOf } from '../../../../test/backups';
import {
  markLatest,
  putPosition,
  putPreference,
  readLatestPosition,
  readPreferences,
  readRemembered,
} from '../../audio/sql/playback';
import { addDays, dayKey } from '../../core/rules/dayKeys';
import { wordsKey } from '../../core/rules/note';
import { dailyPercent, deedsOn, plannedOn } from '../../deeds/rules/deeds';
import { addSuggested, listDeeds, readDeedRecords, saveDeed, setEntry } from '../../deeds/sql';
import { addFavourite, listFavourites } from '../../favourites/sql';
import { listEntries, saveEntry } from '../../garden/sql';
import { stillCounts } from '../../library/rules/adhkarTime';
import { listBookPlaces, putBookPlace } from '../../library/sql/bookPlaces';
import { addTaps, readCounts } from '../../library/sql/dhikrCounts';
import { createTasbih } from '../../tasbih/service';
import { listSessions } from '../../tasbih/sql';
import { createBackup } from './service';

const HOUR_MS = 3_600_000;
const FIRST_DAY = '2027-01-04';
const TODAY = '2027-01-10';
let time;
beforeEach(() => (time = new Date(`${TODAY}T09:00`).getTime()));
const now = () => new Date(time);

/** A device with nothing stored, and what its user can do. */
async function newDevice() {
  const services = await launchAfresh({ now });
  const run = (task, ...args) => services.user.write('test', (db) => task(db, ...args));
  const tasbih = services.get(createTasbih);
  return {
    ...services,
    run,
    async count(taps, goal = {}) {
      await tasbih.load();
      tasbih.choose(goal);
      for (let tap = 0; tap < taps; tap += 1) tasbih.tap();
      await tasbih.load();
    },
    counter: () => tasbih.load().then(tasbih.current.get),
    saveDeed: (id, title, target = null, weekdays = null) =>
      run(saveDeed, { id, title, target, weekdays, archived: false }, now()),
    suggest: (key) => run(addSuggested, [key], services.newId, now()),
    enter: (id, value) => run(setEntry, id, dayKey(now()), value, now()),
    deedsOn: async (day) => deedsOn(await run(readDeedRecords, day, day, dayKey(now())), day, 0),
    countDhikr: (id, taps) => run(addTaps, { id, chapterId: 'dhikr:morning', taps, target: 100 }, now()),
    dhikrCounts: async () => Object.fromEntries((await run(readCounts)).filter(([, , end]) => stillCounts(end, time))),
    notes: () => services.bookmarks.load().then(() => services.bookmarks.get().items),
    conflictsWith: async (file) => services.get(createBackup).findConflicts(await openBackup(services, file)),
  };
}

/** Does one thing on an old device and another on a new one, then imports the old one's file. */
async function afterImport(onOld, onNew, choices) {
  const old = await newDevice();
  await onOld(old);
  const file = await exportOf(old);
  time += 60_000;
  const device = await newDevice();
  await onNew(device);
  const conflicts = await device.conflictsWith(file);
  const gains = await importInto(device, file, choices);
  const state = await stateOf(device);
  expect(Object.values(await importInto(device, file)).filter(Boolean)).toEqual([]);
  expect(await stateOf(device)).toEqual(state);
  return { ...device, conflicts, gains };
}

test("the file's unfinished count comes to the counter, and the device's one tap stays in the history", async () => {
  const device = await afterImport(
    (old) => old.count(70, { target: 1000 }),
    (fresh) => fresh.count(1),
  );
  expect(await device.counter()).toMatchObject({ count: 70, target: 1000 });
  expect(await device.run(listSessions, 9)).toMatchObject([{ count: 1, target: 33 }]);
});

describe('the reading place', () => {
  const at = (surah, ayah) => (device) => device.savePlace({ surah, ayah });

  test("is the file's over a Reader that was only opened, with nothing to ask", async () => {
    const { place, conflicts } = await afterImport(at(18, 53), at(1, 1));
    expect([place.get(), conflicts]).toMatchObject([{ surah: 18, ayah: 53 }, []]);
  });

  test.each([
    ['the later of two', at(2, 5), undefined, 2],
    ["one read up to, over a surah's start", at(2, 1), undefined, 18],
    ['whichever the user chooses', at(2, 5), { place: 'file' }, 18],
  ])('is asked about, and is %s', async (_, onNew, choices, surah) => {
    const { place, conflicts } = await afterImport(at(18, 53), onNew, choices);
    expect([place.get(), conflicts]).toMatchObject([{ surah }, [{ kind: 'readingPlace' }]]);
  });

  test('is joined by the other places read on either device', async () => {
    const read =
      (...surahs) =>
      async (device) => {
        for (const ref of surahs.map((surah) => ({ surah, ayah: 3 }))) {
          time += 1;
          await device.savePlace(ref, { readSince: ref });
        }
      };
    const { place } = await afterImport(read(36, 18), read(67, 2));
    expect(place.get()).toMatchObject({ surah: 2, earlier: [{ surah: 67 }, { surah: 18 }, { surah: 36 }] });
  });
});

test("a book's place is asked about, and the choice outlasts a second import", async () => {
  const at = (id, updatedAt) => (device) => device.run(putBookPlace, { book: 'bukhari', id, position: 0 }, updatedAt);
  const device = await afterImport(at('bukhari:2:14', 9), at('bukhari:1:1', 1), { 'book bukhari': 'device' });
  expect([device.conflicts, await device.run(listBookPlaces)]).toMatchObject([
    [{ kept: 'file' }],
    [{ id: 'bukhari:1:1' }],
  ]);
});

test('a deed of the same name is one deed, and its day stays at 75%', async () => {
  const device = await afterImport(
    async (old) => {
      await Promise.all([
        old.saveDeed('a', 'صلاة الفجر'),
        old.saveDeed('b', 'ورد', 10),
        old.enter('a', 1),
        old.enter('b', 5),
      ]);
    },
    (fresh) => fresh.saveDeed('c', 'صَلاة  الفجر'),
  );
  expect([(await device.run(listDeeds)).length, dailyPercent(await device.deedsOn(TODAY))]).toEqual([2, 75]);
});

test('a suggestion that both devices added is one deed, though one renamed it and chose its days', async () => {
  const device = await afterImport(
    async (old) => {
      await old.suggest('fast');
      time += 24 * HOUR_MS;
      await old.saveDeed((await old.run(listDeeds))[0].id, 'صيامي', null, 0b10000);
      time -= 24 * HOUR_MS;
    },
    (fresh) => fresh.suggest('fast'),
  );
  expect(await device.run(listDeeds)).toMatchObject([{ title: 'صيامي', suggestion: 'fast', weekdays: 0b10000 }]);
});

test("a deed in format 6's file joins the suggestion of its name", async () => {
  const device = await newDevice();
  await device.suggest('fajr');
  await importInto(device, readFileSync('test/fixtures/format-6/backup.json', 'utf8'));
  expect((await device.run(listDeeds)).map(({ suggestion }) => suggestion)).toEqual(['fajr', null]);
  expect((await device.deedsOn('2027-01-05'))[0]).toMatchObject({ suggestion: 'fajr', value: 1 });
});

test('each day of a joined deed keeps the target that it was done under', async () => {
  const device = await afterImport(
    async (old) => {
      time -= 24 * HOUR_MS;
      await Promise.all([old.saveDeed('a', 'ورد', 5), old.enter('a', 5)]);
    },
    async (fresh) => {
      time -= 24 * HOUR_MS;
      await fresh.saveDeed('b', 'ورد', 20);
      time += 48 * HOUR_MS;
      await fresh.enter('b', 10);
    },
  );
  expect([await device.deedsOn('2027-01-09'), await device.deedsOn(TODAY)]).toMatchObject([
    [{ value: 5, target: 5 }],
    [{ value: 10, target: 20 }],
  ]);
});

test('a number corrected after the clock was set back is not undone by the earlier export', async () => {
  const device = await newDevice();
  await Promise.all([device.saveDeed('a', 'ورد', 30), device.enter('a', 5)]);
  const file = await exportOf(device);
  time -= HOUR_MS;
  await device.enter('a', 20);
  await importInto(device, file);
  expect(await device.deedsOn(TODAY)).toMatchObject([{ value: 20 }]);
});

test.each([
  ['an empty note', '', 'من الملف', []],
  ['another note', 'من الجهاز', 'من الجهاز\nمن الملف', []],
  ['a note too long to join', 'ن'.repeat(200), 'ن'.repeat(200), [{ kind: 'note', file: { note: 'من الملف' } }]],
])("the file's note beside %s", async (_, mine, kept, conflicts) => {
  const note = (text) => (device) => device.bookmarks.save({ surah: 2, ayah: 5 }, text);
  const device = await afterImport(note('من الملف'), note(mine));
  expect([await device.notes(), device.conflicts]).toMatchObject([[{ note: kept }], conflicts]);
});

test("the file's dhikr count of today, its larger garden entry and its speed win", async () => {
  const plant = (device, units) => device.run(saveEntry, { id: 's', actId: 'four-words', units, createdAt: 1 });
  const device = await afterImport(
    (old) => Promise.all([old.countDhikr('d', 40), plant(old, 100), old.run(putPreference, 'speed', '1.5')]),
    async (fresh) => {
      time -= 96 * HOUR_MS;
      await Promise.all([fresh.countDhikr('d', 90), plant(fresh, 33), fresh.run(putPreference, 'speed', '1')]);
      time += 96 * HOUR_MS;
    },
  );
  expect([
    await device.dhikrCounts(),
    await device.run(listEntries, 9),
    (await device.run(readPreferences)).speed,
  ]).toMatchObject([{ d: 40 }, [{ units: 100 }], '1.5']);
  expect(device.gains).toMatchObject({ dhikr_count: 1, paradise_entry: 1, bookmark: 0 });
});

test('a track that is only next in line does not outrank the position that the file has in it', async () => {
  const device = await afterImport(
    (old) => old.run(putPosition, 't', { position: 3005, duration: 7000 }, time),
    (fresh) => fresh.run(markLatest, 't', time),
  );
  expect(await device.run(readLatestPosition)).toMatchObject({ position: 3005 });
});

describe('a finished track', () => {
  const at = (position) => (device) => device.run(putPosition, 't', { position, duration: 7000 }, time);
  const [midway, finished] = [at(3005), at(7000)];
  test.each([
    ['stays finished against an earlier place in it', midway, finished, 7000],
    ['gives way to a later place in it', finished, midway, 3005],
    ['keeps its duration where it is next in line again', finished, (fresh) => fresh.run(markLatest, 't', time), 0],
  ])('%s', async (_, onOld, onNew, position) => {
    const device = await afterImport(onOld, onNew);
    expect((await device.run(readRemembered)).positions).toEqual([{ trackId: 't', position, duration: 7000 }]);
  });
});

describe('any two histories', () => {
  const few = fc.integer({ min: 1, max: 3 });
  const ACTIONS = {
    note: (device, { one, text }) => device.bookmarks.save({ surah: 2, ayah: one }, text),
    favourite: (device, { one }) => device.run(addFavourite, 'content', `${one}`, time),
    count: (device, { one, other }) => device.count(one + other, { target: 2 * other }),
    dhikr: (device, { one, other }) => device.countDhikr(`${one}`, other),
    plant: (device, { other }) =>
      device.run(saveEntry, { id: device.newId(), actId: 'a', units: other, createdAt: time }),
    async deed(device, { one, other, target, weekdays }) {
      const title = `عمل ${one}`;
      const id = (await device.run(listDeeds)).find((deed) => deed.title === title)?.id ?? device.newId();
      await device.saveDeed(id, title, target, weekdays);
      if (other > 1) await device.enter(id, other);
    },
  };
  const history = fc.array(
    fc.record({
      kind: fc.constantFrom(...Object.keys(ACTIONS), 'deed', 'deed'),
      // In any order, as under a clock that is set back and forth.
      day: fc.constantFrom(0, 1, 2, 5, 6, 6),
      one: few,
      other: few,
      target: fc.constantFrom(null, 2, 5),
      weekdays: fc.constantFrom(null, null, 0b10010),
      text: fc.constantFrom('', 'أ', 'ب', 'ج'.repeat(150), 'د'.repeat(150)),
    }),
    { maxLength: 14, size: 'max' },
  );

  async function live(device, steps) {
    for (const step of steps) {
      time = new Date(`${addDays(FIRST_DAY, step.day)}T09:00`).getTime();
      await ACTIONS[step.kind](device, step);
    }
    time = new Date(`${TODAY}T10:00`).getTime();
  }

  /** What the screens can show of whatever the user wrote or counted. */
  async function seenOn(device) {
    const days = Array.from({ length: 7 }, (_, index) => addDays(FIRST_DAY, index));
    const deeds = await Promise.all(
      days.map(async (day) =>
        plannedOn(await device.run(readDeedRecords, day, day, TODAY), day).map((deed) => ({ ...deed, day })),
      ),
    );
    return {
      notes: await device.notes(),
      favourites: await device.run(listFavourites, 'content'),
      sessions: [await device.counter(), ...(await device.run(listSessions, 999))].filter(({ count }) => count > 0),
      dhikr: await device.dhikrCounts(),
      garden: await device.run(listEntries, 999),
      deeds: deeds.flat().filter(({ value }) => value > 0),
    };
  }

  function expectKept(before, after, conflicts, side) {
    const wasGivenUp = (kind, fits) =>
      conflicts.some((one) => one.kind === kind && one.kept !== side && fits(one[side]));
    for (const { ayah, note } of before.notes) {
      const isKept = after.notes.some((kept) => kept.ayah === ayah && kept.note.includes(note));
      expect(isKept || wasGivenUp('note', (lost) => lost.note === note)).toBe(true);
    }
    expect(after.favourites).toEqual(expect.arrayContaining(before.favourites));
    expect(after.garden).toEqual(expect.arrayContaining(before.garden));
    for (const { id, count } of before.sessions) {
      expect(after.sessions.find((kept) => kept.id === id)?.count).toBeGreaterThanOrEqual(count);
    }
    for (const [id, count] of Object.entries(before.dhikr)) expect(after.dhikr[id]).toBeGreaterThanOrEqual(count);
    for (const { title, day, value, target } of before.deeds) {
      const fits = (other) =>
        wordsKey(other.title) === wordsKey(title) &&
        other.day === day &&
        other.value === value &&
        (other.target === null) === (target === null);
      expect(after.deeds.some(fits) || wasGivenUp('deedEntry', fits)).toBe(true);
    }
  }

  test('lose nothing that the user was not asked about, and a second import changes nothing', async () => {
    const asked = new Set();
    await fc.assert(
      fc.asyncProperty(
        history,
        history,
        history,
        fc.infiniteStream(fc.constantFrom('device', 'file')),
        async (shared, theirs, mine, sides) => {
          const old = await newDevice();
          await live(old, shared);
          const ancestor = await exportOf(old);
          await live(old, theirs);
          const [inFile, file] = [await seenOn(old), await exportOf(old)];

          const device = await newDevice();
          if (shared.length % 2 === 0) await importInto(device, ancestor);
          await live(device, mine);
          const onDevice = await seenOn(device);
          const conflicts = (await device.conflictsWith(file)).map((one) => ({ ...one, kept: sides.next().value }));
          conflicts.forEach(({ kind }) => asked.add(kind));
          await importInto(device, file, Object.fromEntries(conflicts.map(({ id, kept }) => [id, kept])));

          const after = await seenOn(device);
          expectKept(inFile, after, conflicts, 'file');
          expectKept(onDevice, after, conflicts, 'device');
          const titles = (await device.run(listDeeds)).map(({ title }) => title);
          expect(titles).toEqual([...new Set(titles)]);

          const state = await stateOf(device);
          await importInto(device, file);
          expect(await stateOf(device)).toEqual(state);
        },
      ),
      { numRuns: 60 },
    );
    expect(asked).toEqual(new Set(['note', 'deedEntry']));
  }, 120_000);
});
