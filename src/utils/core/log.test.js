import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { launch } from '../../../test/phone';
import { logError } from './log';
import { describeError, MOST_LOG_ENTRIES } from './rules/errorLog';

test('a failed save is logged, outlasts a launch, and goes with "clear all my data"', async () => {
  const first = await launch();
  AsyncStorage.setItem.mockRejectedValueOnce(new RangeError('the bridge is down'));
  await first.savePlace({ surah: 2, ayah: 5 });
  await first.log.read();
  expect(first.notice.get().message).not.toMatch('مساحة');

  const { log, clearAllData } = await launch();
  expect(await log.read()).toMatchObject([
    { task: 'save', error: expect.stringMatching(/^RangeError: the bridge is down/) },
  ]);
  await clearAllData();
  expect([await log.read(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
});

test('the log is bounded, and a repeat pushes nothing out', async () => {
  const { log } = await launch();
  for (let index = 0; index < 100; index += 1) logError('vary', `fault ${index}`);
  for (let index = 0; index < 100; index += 1) logError('repeat', 'the same');
  const entries = await log.read();
  expect(entries).toHaveLength(MOST_LOG_ENTRIES);
  expect(entries.slice(-2)).toMatchObject([{ error: 'fault 99' }, { task: 'repeat', times: 100 }]);
});

test('what a message quotes, addresses and Arabic never reach it', () => {
  const carriers = [
    (text) => `Unexpected token 'x', "${text}"... is not valid JSON`,
    (text) => `Cannot parse "${text.padEnd(300, text)}"`,
    (text) => `Failed to fetch https://host.test/search?q=${encodeURIComponent(text)}`,
    (text) => `No file at /data/user/${encodeURIComponent(text)}.json`,
    (text) => `Bad note ملاحظة ${text} خاصة`,
  ];
  fc.assert(
    fc.property(fc.constantFrom(...carriers), fc.string(), fc.string(), (carry, before, after) => {
      const line = describeError(new Error(carry(`${before}secret${after}`)));
      expect(line).toMatch(/^Error: \w/);
      expect(line).not.toMatch(/secret|[\u0600-\u06ff]/);
    }),
  );
});

test("Firefox's and Safari's stacks give their places, without the address", () => {
  const stack = 'save@https://host.test/quran/2/255:12:34\nforEach@[native code]\npress@https://host.test/index.js:5:6';
  expect(describeError(Object.assign(new Error('lost'), { stack }))).toBe('Error: lost < save 12:34 < press 5:6');
});
