import * as fc from 'fast-check';
import { ayahId, nextAyah, PAGE_STARTS, pageOf } from '../../quran/rules/quran';
import {
  ayahAtPlace,
  beginDrill,
  LAST_PLACE,
  placeOf,
  restoreDrill,
  stepAt,
  stepOn,
  storeDrill,
  takeUp,
  wholePages,
  withNextPage,
} from './drill';
import { restoreDrillSettings } from './drillSettings';

const count = fc.integer({ min: 1, max: 3 });
// The last juz has a surah's edge every few ayahs.
const plans = fc
  .record({
    first: fc.integer({ min: LAST_PLACE - 60, max: LAST_PLACE }),
    more: fc.nat(7),
    times: count,
    rounds: count,
    isCumulative: fc.boolean(),
    hasSilence: fc.boolean(),
    hasRoundSilence: fc.boolean(),
  })
  .map(({ first, more, ...settings }) => ({
    ...settings,
    from: ayahAtPlace(first),
    to: ayahAtPlace(Math.min(first + more, LAST_PLACE)),
  }));

function ayahsOf({ from, to }) {
  const ayahs = [from];
  while (ayahId(ayahs.at(-1)) !== ayahId(to)) ayahs.push(nextAyah(ayahs.at(-1)));
  return ayahs;
}

/** The drill as the manual tells it, listed in full. */
function spellOut(plan) {
  const ayahs = ayahsOf(plan);
  const steps = [];
  for (let round = 1; round <= plan.rounds; round += 1) {
    let stageStart;
    const pass = (refs, play, isSilent, skipsTo = steps.length + refs.length) =>
      steps.push(...refs.map((ref) => ({ ...ref, round, play, isSilent, stageStart, skipsTo })));
    for (let stage = 0; stage < ayahs.length; stage += 1) {
      const refs = ayahs.slice(plan.isCumulative ? 0 : stage, stage + 1);
      stageStart = steps.length;
      for (let play = 1; play <= plan.times; play += 1) {
        pass(refs, play, false, stageStart + refs.length * plan.times * (plan.hasSilence ? 2 : 1));
        if (plan.hasSilence) pass(refs, play, true);
      }
    }
    if (plan.hasRoundSilence && round < plan.rounds) pass(ayahs, 0, true);
  }
  return steps;
}

test('each step that is worked out is the one that a full list has there', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const listed = spellOut(plan);
      expect(listed.map((_, index) => stepAt(plan, index))).toMatchObject(listed);
      expect([stepAt(plan, -1), stepAt(plan, listed.length)]).toEqual([null, null]);
    }),
  );
});

test('from any step, any ayah of the range is heard in the same round, and no other is found', () => {
  fc.assert(
    fc.property(plans, fc.nat(), (plan, at) => {
      const step = stepAt(plan, at % spellOut(plan).length);
      const drill = { ...plan, step };
      for (const ref of ayahsOf(plan)) {
        expect(stepOn(drill, ref)).toMatchObject({ ...ref, round: step.round, isSilent: false });
      }
      if (!step.isSilent) expect(stepOn(drill, step)).toEqual(step);
      expect(stepOn(drill, { ...plan.from, ayah: plan.from.ayah - 1 })).toBeNull();
      expect(stepOn(drill, { ...plan.to, ayah: plan.to.ayah + 1 })).toBeNull();
    }),
  );
});

test('any step is stored whole, and is taken up aloud, at most one play back', () => {
  fc.assert(
    fc.property(plans, fc.nat(), (plan, at) => {
      const drill = { ...plan, step: stepAt(plan, at % spellOut(plan).length) };
      expect(restoreDrill(storeDrill(drill))).toEqual(drill);
      const { surah, ayah, round, stage, play } = drill.step;
      const expected = play > 0 ? { surah, ayah, round, stage, play } : { ...plan.from, round: round + 1, play: 1 };
      expect(takeUp(drill).step).toMatchObject({ ...expected, isSilent: false });
    }),
  );
});

test.each([
  undefined,
  '{',
  '7',
  '{"first":5,"last":4,"index":0}',
  '{"first":0,"last":6236,"index":0}',
  '{"first":0,"last":0,"index":3}',
  '{"first":0,"last":0,"index":0.5}',
  '{"first":"0","last":0,"index":0}',
])('%s is no stored drill', (json) => expect(restoreDrill(json)).toBeNull());

test('only whole pages take another, up to the last', () => {
  const page = (number) => wholePages({ from: PAGE_STARTS[number - 1], to: PAGE_STARTS[number - 1] });
  expect(withNextPage(page(1))).toEqual({ from: { surah: 1, ayah: 1 }, to: { surah: 2, ayah: 5 } });
  expect(withNextPage({ ...page(1), from: { surah: 1, ayah: 2 } })).toBeNull();
  expect(withNextPage(page(604))).toBeNull();
});

test('the longest drill of all ends on the last ayah', () => {
  const drill = beginDrill({
    ...{ from: ayahAtPlace(0), to: ayahAtPlace(LAST_PLACE) },
    ...{ times: 30, rounds: 30, isCumulative: true, hasSilence: true, hasRoundSilence: true },
  });
  const length = 30 * 60 * ((6236 * 6237) / 2) + 29 * 6236;
  expect(stepAt(drill, length - 1)).toMatchObject({ surah: 114, ayah: 6, round: 30, play: 30, isSilent: true });
  expect(stepAt(drill, length)).toBeNull();
});

test('the whole pages hold every ayah once', () => {
  const pages = PAGE_STARTS.map((start) => ayahsOf(wholePages({ from: start, to: start })));
  expect(pages.flat().map(placeOf)).toEqual([...Array(6236).keys()]);
  expect(pages.map((ayahs) => pageOf(ayahs.at(-1)))).toEqual(pages.map((_, index) => index + 1));
});

test('a damaged setting takes its default, and the others are kept', () => {
  const usual = { times: 3, rounds: 1, isCumulative: false, hasSilence: false, hasRoundSilence: false };
  expect(restoreDrillSettings(null)).toEqual(usual);
  expect(restoreDrillSettings({ times: 0, rounds: 4, hasSilence: 'yes' })).toEqual({ ...usual, rounds: 4 });
});
