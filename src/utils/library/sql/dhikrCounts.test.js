import { launch } from '../../../../test/phone';
import { stillCounts } from '../rules/adhkarTime';
import { addTaps, readCounts } from './dhikrCounts';

const at = (time) => new Date(time.length === 8 ? `2027-01-${time.replace(' ', 'T')}` : time);

let tap, countsAt;
beforeEach(async () => {
  const { user } = await launch();
  tap = (chapterId, id, taps, time, target = 100) =>
    user.write('test', (db) => addTaps(db, { chapterId, id, taps, target }, at(time)));
  countsAt = async (time) =>
    Object.fromEntries((await user.read(readCounts)).filter(([, , end]) => stillCounts(end, at(time).getTime())));
});

test.each([
  ['dhikr:after-prayer', 33, '05 05:30', '05 06:10', '05 12:30'],
  ['dhikr:after-prayer', 33, '05 17:50', '05 18:20', '05 18:55'],
  ['fortress:chapter:66', 33, '05 05:30', '05 06:10', '05 12:30'],
  ['dhikr:sleep', 100, '05 23:58', '06 01:30', '06 13:00'],
  ['dhikr:sleep', 100, '05 14:00', '05 15:00', '05 22:00'],
  ['dhikr:morning', 3, '05 06:00', '05 23:59', '06 00:00'],
  ['dhikr:morning', 100, '05 23:58', '06 00:20', '06 05:00'],
  ['dhikr:evening', 3, '05 17:00', '06 02:59', '06 15:00'],
  ['dhikr:evening', 3, '06 03:30', '06 11:00', '06 15:00'],
  ['fortress:chapter:75:evening', 3, '05 17:00', '06 02:59', '06 15:00'],
  ['fortress:chapter:254', 100, '05 06:00', '05 21:00', '06 06:00'],
])('a count in %s, of %i, made at %s, holds at %s and is gone at %s', async (chapter, target, made, holds, gone) => {
  await tap(chapter, 'a', 2, made, target);
  expect([await countsAt(holds), await countsAt(gone)]).toEqual([{ a: 2 }, {}]);
  await tap(chapter, 'a', 1, gone, target);
  expect(await countsAt(gone)).toEqual({ a: 1 });
});

test('a chapter that is being recited keeps all its counts, and a new occasion revives none', async () => {
  await tap('dhikr:after-prayer', 'a', 3, '05 23:20', 3);
  await tap('dhikr:after-prayer', 'b', 40, '05 23:59');
  await tap('dhikr:sleep', 'c', 1, '05 20:00');
  expect(await countsAt('06 00:25')).toEqual({ a: 3, b: 40 });
  await tap('dhikr:after-prayer', 'b', 1, '06 05:30');
  expect(await countsAt('06 05:30')).toEqual({ b: 1 });
});

test('only the taps that reach the target say so', async () => {
  const reached = [];
  for (const taps of [2, 5, 1]) reached.push(await tap('dhikr:morning', 'a', taps, '05 06:00', 3));
  expect([reached, await countsAt('05 06:00')]).toEqual([[false, true, false], { a: 3 }]);
});

test('a count made with the clock in 2037 does not last until then', async () => {
  await tap('dhikr:morning', 'a', 100, '2037-01-05T06:00');
  await tap('dhikr:morning', 'b', 1, '05 06:00');
  expect(await countsAt('05 06:00')).toEqual({ b: 1 });
});
