import * as fc from 'fast-check';
import { toArabicDigits } from '../../core/rules/arabic';
import { SURAHS } from './quran';
import { closestSurahs, filterSurahs } from './surahFilter';

const numbers = (surahs) => surahs.map((surah) => surah.number);

test.each(['الاعراف', 'الأعراف', '7', '٧', '۷', ' 007 ', 'سورة الأعراف', 'سوره اعراف', 'الأَعْرَاف', 'الاعرف'])(
  '%p finds surah 7 alone',
  (typed) => expect(numbers(filterSurahs(typed))).toEqual([7]),
);

test('every surah is the one closest match for its name and its number', () => {
  for (const { number, name } of SURAHS) {
    const hasty = name.replace(/[أإآ]/g, 'ا').replace(/ة/g, 'ه').replace(/ى/g, 'ي');
    for (const typed of [name, hasty, `سورة ${name}`, String(number), toArabicDigits(number)]) {
      expect([typed, numbers(closestSurahs(typed))]).toEqual([typed, [number]]);
    }
  }
});

test('a whole name comes before names that start with it, and those before the rest', () => {
  const found = numbers(filterSurahs('ص'));
  expect(found.slice(0, 3)).toEqual([38, 37, 61]);
  expect(found).toContain(28);
});

test('an empty filter shows all; nonsense and a long paste show none', () => {
  expect(filterSurahs('  ')).toHaveLength(114);
  for (const typed of ['0', '115', '(.*', 'ا'.repeat(10_000)]) expect(filterSurahs(typed)).toEqual([]);
});

test('any part of a name finds its surah, once', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SURAHS), fc.nat(12), fc.nat(12), (surah, a, b) => {
      const found = filterSurahs(surah.name.slice(Math.min(a, b), Math.max(a, b)));
      expect(found.filter((each) => each === surah)).toHaveLength(1);
    }),
  );
});

test('another name finds its surah, after any that bears the name, and as it is typed', () => {
  const typed = ['ياسين', 'سورة براءة', 'تبارك', 'الحمد', 'براء', 'بني اسرائيل'];
  expect(typed.map((text) => numbers(closestSurahs(text)))).toEqual([[36], [9], [67], [1], [9], [17]]);
  expect(numbers(filterSurahs('المؤمن'))).toEqual([40, 23]);
});
