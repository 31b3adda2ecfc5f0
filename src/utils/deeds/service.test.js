import { launch } from '../../../test/phone';
import { readTables } from '../storage/backup/sql';
import { completeSuggestedDeed } from './service';
import { DEEDS, saveDeed } from './sql';

const ADDED = new Date('2027-01-01T12:00');

/** Finishes adhkar at a time on 5 January, and gives the entries. */
async function finish(adhkar, time, deed) {
  const services = await launch({ now: () => new Date(`2027-01-05T${time}`) });
  const whole = { id: 'a', title: 'وردي', suggestion: null, target: null, weekdays: null, archived: false, ...deed };
  await services.user.write(DEEDS, (db) => saveDeed(db, whole, ADDED));
  await Promise.all([completeSuggestedDeed(services, adhkar), completeSuggestedDeed(services, adhkar)]);
  return (await services.user.read(readTables)).deed_entry;
}

test.each([
  ['morningAdhkar', '06:00', '2027-01-05'],
  ['eveningAdhkar', '17:00', '2027-01-05'],
  ['eveningAdhkar', '00:30', '2027-01-04'],
])('%s that end at %s tick their deed on %s, whatever its name', async (suggestion, time, day) => {
  expect(await finish(suggestion, time, { suggestion })).toMatchObject([{ day, ticked: 1 }]);
});

test('a deed that the user named so is ticked too, and a number reaches its target', async () => {
  expect(await finish('morningAdhkar', '06:00', { title: 'اذكار الصباح', target: 3 })).toMatchObject([{ value: 3 }]);
});

test.each([
  ['no such deed', {}],
  ["only the evening's", { suggestion: 'eveningAdhkar' }],
  ['it in the archive', { suggestion: 'morningAdhkar', archived: true }],
])('the morning adhkar tick nothing for someone with %s', async (_name, deed) => {
  expect(await finish('morningAdhkar', '06:00', deed)).toEqual([]);
});

test('a failure to save is shown', async () => {
  const services = await launch();
  jest.spyOn(services.user, 'write').mockRejectedValue(new Error('disk full'));
  await completeSuggestedDeed(services, 'morningAdhkar');
  expect(services.notice.get().message).toMatch('تعذّر الحفظ');
});
