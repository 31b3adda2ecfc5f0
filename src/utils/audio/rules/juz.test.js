import { referenceTest, tanzilElements } from '../../../../test/reference';
import { getSurah, SURAHS } from '../../quran/rules/quran';
import { cutsOf, tracksOfJuz } from './juz';

const RECORDING = SURAHS.map(({ number }) => ({ surah: number }));
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at);
const ayahsOfJuz = (number) =>
  tracksOfJuz(RECORDING, number).flatMap(({ surah }) => {
    const { from, to } = cutsOf({ number }, { surah });
    return range(from || 1, to || getSurah(surah).ayahCount).map((ayah) => `${surah}:${ayah}`);
  });

test('the thirty together play every ayah once, in order', () => {
  const all = SURAHS.flatMap(({ number, ayahCount }) => range(1, ayahCount).map((ayah) => `${number}:${ayah}`));
  expect(range(1, 30).flatMap(ayahsOfJuz)).toEqual(all);
});

referenceTest("each starts where Tanzil's does", () => {
  const starts = tanzilElements('juz').map(({ sura, aya }) => `${sura}:${aya}`);
  expect(range(1, 30).map((number) => ayahsOfJuz(number)[0])).toEqual(starts);
});

test('a recording that lacks one of its surahs does not have the juz', () => {
  const lacking = RECORDING.filter(({ surah }) => surah !== 100);
  expect([tracksOfJuz(lacking, 30), tracksOfJuz(lacking, 29).length]).toEqual([null, 11]);
});
