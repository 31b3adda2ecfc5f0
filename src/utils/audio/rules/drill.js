import { firstAyahOf, getSurah, PAGE_STARTS, pageOf, SURAHS } from '../../quran/rules/quran.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {{ from: AyahRef, to: AyahRef }} AyahRange */
/** @typedef {AyahRange & import('./drillSettings.js').DrillSettings} DrillPlan */
/**
 * One ayah, heard or silent.
 * @typedef {AyahRef & { index: number, round: number, play: number, isSilent: boolean }} DrillStep
 * `play` counts the plays of its stage from 1, and is 0 between two rounds.
 */
/** @typedef {DrillPlan & { step: DrillStep }} Drill */

/** An ayah's place in the mushaf, from 0. @param {AyahRef} ref */
export const placeOf = ({ surah, ayah }) => firstAyahOf(surah) + ayah - 1;

/** @type {(place: number) => AyahRef} */
export function ayahAtPlace(place) {
  let [surah, ayah] = [1, place + 1];
  while (ayah > SURAHS[surah - 1].ayahCount) ayah -= SURAHS[surah++ - 1].ayahCount;
  return { surah, ayah };
}

export const LAST_PLACE = firstAyahOf(SURAHS.length + 1) - 1;

/** @type {(range: AyahRange) => AyahRange} */
export function wholePages({ from, to }) {
  const next = PAGE_STARTS.at(pageOf(to));
  return { from: PAGE_STARTS[pageOf(from) - 1], to: ayahAtPlace(next ? placeOf(next) - 1 : LAST_PLACE) };
}

/** @type {(range: AyahRange) => AyahRange} */
export const wholeSurahs = ({ from, to }) => ({
  from: { surah: from.surah, ayah: 1 },
  to: { surah: to.surah, ayah: getSurah(to.surah).ayahCount },
});

/**
 * Steps are worked out and never listed, since a cumulative juz has millions.
 * @type {(plan: DrillPlan, index: number) => DrillStep | null} null outside the drill.
 */
export function stepAt({ from, to, times, rounds, isCumulative, hasSilence, hasRoundSilence }, index) {
  const first = placeOf(from);
  const ayahs = placeOf(to) - first + 1;
  const passesInPlay = hasSilence ? 2 : 1;
  const passes = times * passesInPlay;
  const stepsBefore = (/** @type {number} */ stage) => passes * (isCumulative ? (stage * (stage + 1)) / 2 : stage);
  const gap = hasRoundSilence ? ayahs : 0;
  const roundLength = stepsBefore(ayahs) + gap;
  if (index < 0 || index >= rounds * roundLength - gap) return null;

  const round = Math.floor(index / roundLength) + 1;
  const inRound = index % roundLength;
  /** @type {(offset: number, play: number, isSilent: boolean) => DrillStep} */
  const step = (offset, play, isSilent) => ({ ...ayahAtPlace(first + offset), index, round, play, isSilent });
  if (inRound >= stepsBefore(ayahs)) return step(inRound - stepsBefore(ayahs), 0, true);

  const stage = Math.floor(isCumulative ? (Math.sqrt((8 * inRound) / passes + 1) - 1) / 2 : inRound / passes);
  const length = isCumulative ? stage + 1 : 1;
  const inStage = inRound - stepsBefore(stage);
  const pass = Math.floor(inStage / length);
  return step(isCumulative ? inStage % length : stage, Math.floor(pass / passesInPlay) + 1, pass % passesInPlay === 1);
}
