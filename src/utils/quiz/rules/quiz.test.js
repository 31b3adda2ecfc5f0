import * as fc from 'fast-check';
import { createRandom } from '../../../../scripts/lib/searchCases';
import { ayahId, compareAyahs } from '../../quran/rules/quran';
import { firstDraft } from './draft';
import { askableAyahs, drawItems } from './quiz';

function seeded(seed) {
  const { below } = createRandom(seed);
  return () => below(2 ** 32) / 2 ** 32;
}
const asked = (kind, from, to, mode, lists) => askableAyahs({ kind, surah: null, from, to, mode }, lists).map(ayahId);

test('the juzs, and the pages, hold each ayah once', () => {
  for (const [kind, length] of Object.entries({ juz: 30, pages: 604 })) {
    const all = Array.from({ length }, (_, at) => asked(kind, at + 1, at + 1, 'missingWord')).flat();
    expect([all.length, new Set(all).size]).toEqual([6236, 6236]);
  }
  // This juz begins inside a page.
  expect(asked('juz', 4, 4, 'missingWord')[0]).toBe('3:93');
});

test('no question crosses from one surah to the next, or shows an ayah outside the scope', () => {
  expect(asked('pages', 604, 604, 'nextAyah').join()).toMatch(/^112:2,112:3,112:4,113:2,.*114:6$/);
  expect(asked('pages', 604, 604, 'previousAyah').join()).toMatch(/^112:1,112:2,112:3,113:1,.*114:5$/);
  expect(asked('pages', 48, 48, 'nextAyah')).toEqual([]);
  const memorized = [1, 2, 5, 7, 8].map((ayah) => ({ surah: 2, ayah }));
  expect(asked('memorized', 1, 604, 'nextAyah', { memorized })).toEqual(['2:2', '2:8']);
  expect(asked('memorized', 1, 604, 'previousAyah', { memorized })).toEqual(['2:1', '2:7']);
});

test('only an ayah whose look-alike has a gap is asked for its wording', () => {
  const lookAlikes = { '2:7': [{ surah: 9, ayah: 9, gaps: [[0, 1, 2, 3]] }], '2:8': [{ surah: 9, ayah: 9, gaps: [] }] };
  expect(drawItems({ kind: 'pages', from: 3, to: 3, mode: 'lookAlike' }, 5, seeded(1), { lookAlikes })).toEqual([
    { surah: 2, ayah: 7, mode: 'lookAlike', twin: { surah: 9, ayah: 9, gap: [0, 1, 2, 3] } },
  ]);
});

test('a test asks distinct ayahs of its range, as many as wanted or as it allows, with no prompt showing a later answer', () => {
  const ayah = fc.integer({ min: 1, max: 40 });
  const mode = fc.constantFrom('nextAyah', 'previousAyah', 'missingWord');
  fc.assert(
    fc.property(ayah, ayah, mode, fc.integer({ min: 5, max: 30 }), fc.nat(), (from, to, mode, count, seed) => {
      const [first, last] = [from + Number(mode === 'nextAyah'), to - Number(mode === 'previousAyah')];
      const items = drawItems({ surah: 2, from, to, mode }, count, seeded(seed));
      expect(items).toHaveLength(Math.max(Math.min(count, last - first + 1), 0));
      expect(items.filter((item) => item.ayah < first || item.ayah > last)).toEqual([]);
      const steps = items.slice(1).map((item, at) => Math.sign(compareAyahs(item, items[at])));
      expect(steps).toEqual(steps.map(() => (mode === 'previousAyah' ? -1 : 1)));
    }),
    { seed: 1, examples: [[3, 3, 'nextAyah', 5, 0]] },
  );
});

test('each ayah of a range is as likely to be asked', () => {
  const [random, times] = [seeded(1), Array(20).fill(0)];
  for (let draw = 0; draw < 2000; draw += 1) {
    for (const { ayah } of drawItems({ surah: 2, from: 1, to: 20, mode: 'missingWord' }, 5, random))
      times[ayah - 1] += 1;
  }
  expect(times.filter((count) => Math.abs(count - 500) > 70)).toEqual([]);
});

describe('the setup opens on', () => {
  const last = { kind: 'juz', surah: null, from: 29, to: 29, mode: 'previousAyah', total: 7 };
  const draft = (link, attempt) => firstDraft(link, attempt, { surah: 18, ayah: 10 }, String);

  test('the place being read, or the last test', () => {
    expect(draft({})).toMatchObject({ kind: 'surah', surah: 18, to: '110', fromPage: '294', juz: '15', count: '10' });
    expect(draft({}, last)).toMatchObject({ kind: 'juz', juz: '29', mode: 'previousAyah', count: '7' });
    expect(draft({}, { ...last, kind: 'surah', surah: 108, from: 1, to: 3, total: 2 }).count).toBe('10');
    expect(draft({}, { ...last, kind: 'surah', surah: 1, from: 1, to: 7, total: 6 }).count).toBe('10');
    expect(draft({}, { ...last, kind: 'memorized', from: 1, to: 604, total: 5 }).count).toBe('5');
  });

  test.each([
    [{ pages: '3-5' }, { kind: 'pages', fromPage: '3', toPage: '5' }],
    [{ pages: '٤٢' }, { kind: 'pages', fromPage: '٤٢', toPage: '٤٢' }],
    [{ pages: '48' }, { kind: 'pages', mode: 'missingWord' }],
    [{ pages: '3-5-7' }, { kind: 'pages', fromPage: '3', toPage: '5-7' }],
    [{ scope: 'memorized' }, { kind: 'memorized' }],
    [{ scope: 'other' }, { kind: 'juz' }],
  ])('what the link %j asks for', (link, expected) => expect(draft(link, last)).toMatchObject(expected));
});
