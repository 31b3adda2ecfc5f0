import { exportOf, importInto, launchAfresh, openBackup, stateOf } from '../../../test/backups';
import { DEEDS, readDeedRecords, saveDeed, setEntry } from '../deeds/sql';
import { createBackup } from '../storage/backup/service';
import { newKhatmah } from './rules/plan';
import { createKhatmah } from './service';
import { listClosed, readLatest } from './sql';

const TODAY = '2027-01-05';
const NOON = new Date(2027, 0, 5, 12);

async function deviceWith(id, nextPage, deed) {
  const services = await launchAfresh({ now: () => NOON });
  const khatmah = services.get(createKhatmah);
  if (deed) await services.user.write(DEEDS, (db) => saveDeed(db, { archived: false, ...deed }, NOON));
  await khatmah.put({ ...newKhatmah(id, 1, TODAY, { dailyPages: 20 }), deedId: deed?.id ?? null });
  await khatmah.moveTo(nextPage);
  return services;
}
const latest = ({ user }) => user.read(readLatest);
const closed = ({ user }) => user.read((db) => listClosed(db, 9));
const entry = async ({ user }) => (await user.read((db) => readDeedRecords(db, TODAY, TODAY, TODAY)))[0].entries[TODAY];

test('only one khatmah runs', async () => {
  const services = await deviceWith('a', 5);
  await services.get(createKhatmah).put(newKhatmah('b', 1, TODAY, { dailyPages: 2 }));
  expect((await stateOf(services))[0].khatmah).toMatchObject([{ id: 'a', next_page: 5 }]);
});

test('the deed is ticked with the last page of the portion, and undoing takes both back', async () => {
  const services = await deviceWith('a', 20, { id: 'd', title: 'ورد', target: null });
  expect(await entry(services)).toBeUndefined();
  await services.get(createKhatmah).moveTo(21);
  expect(await entry(services)).toMatchObject({ ticked: 1 });
  services.notice.get().action.run();
  expect([await entry(services), await latest(services)]).toMatchObject([{ ticked: 0 }, { nextPage: 20 }]);
});

test.each(['before', 'after'])("the portion's deed, added %s a khatmah begins, is ticked by it", async (order) => {
  const services = await launchAfresh({ now: () => NOON });
  const { begin, addPortionDeed, moveTo } = services.get(createKhatmah);
  if (order === 'before') await addPortionDeed();
  await begin(newKhatmah('a', 1, TODAY, { dailyPages: 20 }));
  if (order === 'after') await addPortionDeed();
  await moveTo(21);
  expect(await entry(services)).toMatchObject({ ticked: 1 });
});

test('an undo is withdrawn at the next change, which it would otherwise lose', async () => {
  const services = await deviceWith('a', 21);
  expect(services.notice.get().action).toBeDefined();
  await services.get(createKhatmah).change((khatmah) => ({ ...khatmah, deedId: 'd' }));
  expect(services.notice.get()).toBeNull();
});

test.each([
  [3, 10],
  [15, 15],
])('a deed at %i of 10 becomes %i', async (before, after) => {
  const services = await deviceWith('a', 1, { id: 'd', title: 'صفحات', target: 10 });
  await services.user.write(DEEDS, (db) => setEntry(db, 'd', TODAY, before, NOON));
  await services.get(createKhatmah).moveTo(21);
  expect(await entry(services)).toMatchObject({ value: after });
});

test('a finished khatmah stays in the history, and can be deleted and restored', async () => {
  const services = await deviceWith('a', 605);
  const history = await closed(services);
  expect(history).toMatchObject([{ id: 'a', closedOn: TODAY }]);
  await services.get(createKhatmah).remove(history[0]);
  expect(await closed(services)).toEqual([]);
  await services.undo.undoLatest();
  expect(await closed(services)).toEqual(history);
});

describe('an import', () => {
  test.each([
    [30, 90, 90],
    [90, 30, 90],
    [605, 30, 605],
    [30, 605, 605],
  ])('of one khatmah at page %i onto page %i leaves it at %i', async (inFile, onDevice, expected) => {
    const file = await exportOf(await deviceWith('a', inFile));
    const services = await deviceWith('a', onDevice);
    await importInto(services, file);
    expect(await latest(services)).toMatchObject({ nextPage: expected, closedOn: expected === 605 ? TODAY : null });
  });

  test.each([
    ['device', 'mine', { id: 'theirs', nextPage: 90 }],
    ['file', 'theirs', { id: 'mine', nextPage: 30 }],
  ])("of two running ones asks, runs the %s's and keeps the other", async (side, running, stopped) => {
    const file = await exportOf(await deviceWith('theirs', 90));
    const services = await deviceWith('mine', 30);
    const conflicts = async () => services.get(createBackup).findConflicts(await openBackup(services, file));
    expect(await conflicts()).toMatchObject([{ kind: 'khatmah' }]);
    await importInto(services, file, { khatmah: side });
    expect([await latest(services), await closed(services)]).toMatchObject([
      { id: running, closedOn: null },
      [stopped],
    ]);

    const before = await stateOf(services);
    expect(await conflicts()).toEqual([]);
    await importInto(services, file);
    expect(await stateOf(services)).toEqual(before);
  });

  test('suggests the one that has been begun, and follows its deed to the one of the same name', async () => {
    const file = await exportOf(await deviceWith('theirs', 9, { id: 'old', title: 'ورد', target: null }));
    const services = await deviceWith('mine', 1, { id: 'new', title: 'ورد', target: null });
    await importInto(services, file);
    expect(await latest(services)).toMatchObject({ id: 'theirs', deedId: 'new' });
  });
});
