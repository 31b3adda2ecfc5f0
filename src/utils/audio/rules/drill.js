import { isInRange } from '../../core/rules/range.js';
import { firstAyahOf, getSurah, PAGE_STARTS, pageOf, SURAHS } from '../../quran/rules/quran.js';
import { restoreDrillSettings } from './drillSettings.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {{ from: AyahRef, to: AyahRef }} AyahRange */
/** @typedef {AyahRange & import('./drillSettings.js').DrillSettings} DrillPlan */
/**
 * One ayah of a drill, heard or silent.
 * @typedef {object} DrillStep
 * @property {number} index
 * @property {number} surah
 * @property {number} ayah
 * @property {boolean} isSilent
 * @property {boolean} hasOpening It leads into another surah, so it begins with the basmala.
 * @property {number} round From 1.
 * @property {number} stage From 0.
 * @property {number} play Of its stage, from 1. It is 0 between two rounds.
 * @property {number} stageStart The index of its stage's first step.
 * @property {number} skipsTo The index after its silence or, if it is heard, after its stage.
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
export const PLACES = { min: 0, max: LAST_PLACE, step: 1 };

/** @type {(range: AyahRange) => AyahRange} */
export function wholePages({ from, to }) {
  const next = PAGE_STARTS.at(pageOf(to));
  return { from: PAGE_STARTS[pageOf(from) - 1], to: ayahAtPlace(next ? placeOf(next) - 1 : LAST_PLACE) };
}

/** @type {(range: AyahRange) => AyahRange | null} Whole pages with one more. null for any other range, and at the end. */
export function withNextPage({ from, to }) {
  const whole = wholePages({ from, to });
  const isWhole = placeOf(whole.from) === placeOf(from) && placeOf(whole.to) === placeOf(to);
  return isWhole && placeOf(to) < LAST_PLACE ? wholePages({ from, to: ayahAtPlace(placeOf(to) + 1) }) : null;
}

/** @type {(range: AyahRange) => AyahRange} */
export const wholeSurahs = ({ from, to }) => ({
  from: { surah: from.surah, ayah: 1 },
  to: { surah: to.surah, ayah: getSurah(to.surah).ayahCount },
});

/** @param {DrillPlan} plan Lengths are in steps. A pass goes through a stage once, heard or silent. */
function measure({ from, to, times, isCumulative, hasSilence, hasRoundSilence }) {
  const first = placeOf(from);
  const ayahs = placeOf(to) - first + 1;
  const passesInPlay = hasSilence ? 2 : 1;
  const passes = times * passesInPlay;
  const before = (/** @type {number} */ stage) => passes * (isCumulative ? (stage * (stage + 1)) / 2 : stage);
  const gap = hasRoundSilence ? ayahs : 0;
  return { first, ayahs, passesInPlay, passes, before, gap, roundLength: before(ayahs) + gap };
}

/**
 * Steps are worked out and never listed, since a cumulative juz may have millions.
 * @type {(plan: DrillPlan, index: number) => DrillStep | null} null outside the drill.
 */
export function stepAt(plan, index) {
  const { from, rounds, isCumulative } = plan;
  const { first, ayahs, passesInPlay, passes, before, gap, roundLength } = measure(plan);
  if (index < 0 || index >= rounds * roundLength - gap) return null;

  const inRound = index % roundLength;
  const reached = Math.floor(isCumulative ? (Math.sqrt((8 * inRound) / passes + 1) - 1) / 2 : inRound / passes);
  const isGap = reached >= ayahs;
  const stage = Math.min(reached, ayahs - 1);
  const stageStart = index - inRound + before(stage);
  const passLength = isGap ? ayahs : isCumulative ? stage + 1 : 1;
  const inStage = isGap ? inRound - before(ayahs) : index - stageStart;
  const [pass, inPass] = [Math.floor(inStage / passLength), inStage % passLength];

  const { surah, ayah } = ayahAtPlace(first + (isGap || isCumulative ? inPass : stage));
  const isSilent = isGap || pass % passesInPlay === 1;
  const play = isGap ? 0 : Math.floor(pass / passesInPlay) + 1;
  return {
    index,
    surah,
    ayah,
    isSilent,
    hasOpening: ayah === 1 && surah > from.surah && (isCumulative || play <= 1),
    round: Math.floor(index / roundLength) + 1,
    stage,
    play,
    stageStart,
    skipsTo: isSilent ? index - inPass + passLength : index - inRound + before(stage + 1),
  };
}

/** @type {(plan: DrillPlan) => Drill} */
export const beginDrill = (plan) => ({ ...plan, step: /** @type {DrillStep} */ (stepAt(plan, 0)) });

/**
 * Where an ayah is heard in this round: in this play if that has it, or else for the first time.
 * @type {(drill: Drill, ref: AyahRef) => DrillStep | null} null outside the range. An opening counts with its first ayah.
 */
export function stepOn(drill, { surah, ayah }) {
  const { from, step, isCumulative } = drill;
  const { first, ayahs, passesInPlay, before, roundLength } = measure(drill);
  const offset = placeOf({ surah, ayah: surah > from.surah ? Math.max(ayah, 1) : ayah }) - first;
  if (offset < 0 || offset >= ayahs) return null;
  const isInPlay = step.play > 0 && (isCumulative ? offset <= step.stage : offset === step.stage);
  const [stage, pass] = isInPlay ? [step.stage, (step.play - 1) * passesInPlay] : [offset, 0];
  const inStage = isCumulative ? pass * (stage + 1) + offset : pass;
  return stepAt(drill, (step.round - 1) * roundLength + before(stage) + inStage);
}

/** @type {(drill: Drill) => Drill} After a break it goes on with the voice, since a silence would seem a fault. */
export function takeUp(drill) {
  const { step } = drill;
  const heard = step.play > 0 ? stepOn(drill, step) : stepAt(drill, step.skipsTo);
  return { ...drill, step: /** @type {DrillStep} */ (heard) };
}

/** @param {Drill} drill */
export const storeDrill = ({ from, to, step, ...settings }) =>
  JSON.stringify({ ...settings, first: placeOf(from), last: placeOf(to), index: step.index });

/** @type {(json: string | undefined) => Drill | null} null unless it is a step of a drill, since a backup may bring anything. */
export function restoreDrill(json) {
  let stored;
  try {
    stored = JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
  const { first, last, index } = stored ?? {};
  if (!isInRange(first, PLACES) || !isInRange(last, { ...PLACES, min: first }) || !Number.isInteger(index)) return null;
  const plan = { ...restoreDrillSettings(stored), from: ayahAtPlace(first), to: ayahAtPlace(last) };
  const step = stepAt(plan, index);
  return step && { ...plan, step };
}

/** @type {(step: DrillStep, timings: import('./timings.js').Timings) => { start: number, end: number }} */
export const spanOfStep = ({ ayah, hasOpening }, timings) => ({
  ...timings[ayah - 1],
  ...(hasOpening && { start: 0 }),
});
