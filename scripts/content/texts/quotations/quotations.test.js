// The samples are cut from the mushaf's own texts, or from the books that misquote it.
import * as fc from 'fast-check';
import { BRACES, BRACES_OR_CITED, BRACES_OR_ROUND } from './conventions.js';
import { passageAt, withQuotations } from './index.js';
import { findLetters } from './matching.js';
import { getMushaf } from './mushaf.js';

function mark(body, convention = BRACES) {
  const importer = () => [{ id: 'c', name: '', items: [{ id: 'i', title: '', body }] }];
  const [item] = withQuotations(importer, convention)(null, () => {})[0].items;
  return { body: item.body, marks: item.marks.body ?? [] };
}
const outcomes = (body, convention) =>
  mark(body, convention).marks.map(
    ({ kind, places }) => `${kind} ${places.map(({ surah, first }) => `${surah}:${first}`)}`,
  );

test.each([
  ['{وهزي إليك بجذع النخلة}', ['quran 19:25']],
  ['{وهزي إليك بجزع النخلة}', ['differs 19:25']],
  ['{وَظَنُّوا أَنَّهُمْ قَدْ كُذِبُوا}', ['quran 12:110']],
  ['{وَظَنُّوا أَنَّهُمْ قَدْ كُذِّبُوا}', ['differs 12:110']],
  ['{وَالرِّجْزَ فَاهْجُرْ}', ['differs 74:5']],
  ['{وَمَا مُحَمَّدٌ إِلاَّ رَسُولٌ}', ['quran 3:144']],
  ['{ملك يوم الدين}', ['differs 1:4']],
  ['{إن بورك من في النار}', ['differs 27:8']],
  ['{اخلع نعليك إنك بالواد المقدس}', ['differs 20:12']],
  ['{بديع السموات والأرض} [الأنعام: 101]', ['quran 6:101']],
  ['{وقولوا حطة}', ['quran 2:58,7:161']],
  ['{قل هو الله أحد} إلى قوله {أحد}', ['quran 112:1', 'quran 112:1']],
  ['{إلا من تاب وآمن وعمل صالحا فأولئك يدخلون} ثم أدخلت {الجنة}', ['quran 19:60']],
  ['{عَنْ أَبِيهِ} {} { } {قَالَ', []],
])('%s is %j', (body, expected) => {
  expect(outcomes(body)).toEqual(expected);
});

test("the book's words stay, in plain quotes, with an ellipsis outside what the mushaf replaces", () => {
  expect(mark('قال {وإذا قيل لهم تعالوا يستغفر ... } و{عن أبيه}').body).toBe(
    'قال «وإذا قيل لهم تعالوا يستغفر» ...  و«عن أبيه»',
  );
});

test("round brackets hold Qur'an only after an introduction, or when several words are the mushaf's", () => {
  expect(outcomes('(ومن رأى) (البحر) لقوله تعالى (وبصلها) (منها خلقناكم وفيها نعيدكم)', BRACES_OR_ROUND)).toEqual([
    'quran 2:61',
    'quran 20:55',
  ]);
});

test('a quotation with no brackets is the vowelled words before its reference, with a bare لا', () => {
  const { body, marks } = mark(
    'فلا تكلف نفسك لا يُكَلِّفُ اللَّهُ نَفْسًا [البقرة:286] وقُلْ هُوَ اللَّهُ أَحَدٌ [الإخلاص:1]',
    BRACES_OR_CITED,
  );
  expect(marks.map(({ start, end }) => body.slice(start, end))).toEqual(['لا يُكَلِّفُ اللَّهُ نَفْسًا', 'قُلْ هُوَ اللَّهُ أَحَدٌ']);
});

describe('any run of the mushaf', () => {
  const runs = fc.tuple(fc.nat(6235), fc.nat(), fc.integer({ min: 1, max: 12 })).map(([ayah, start, length]) => {
    const { words } = getMushaf().ayahs[ayah];
    return words.slice(start % words.length).slice(0, length);
  });
  const isFound = (text, [first]) => findLetters(text).some((run) => run.words[0] === first && run.isReadAlike);
  const everyday = (run) => run.map((word) => word.everyday).join(' ');

  test('is found in its everyday and its King Fahd spelling', () => {
    const shown = (run) => run[0].ayah.shown.slice(run[0].extent.shown[0], run.at(-1).extent.shown[1]);
    fc.assert(
      fc.property(runs, (run) => isFound(everyday(run), run) && isFound(shown(run), run)),
      { numRuns: 300 },
    );
  });

  test('is not found there with one consonant changed', () => {
    fc.assert(
      fc.property(runs, fc.nat(), (run, pick) => {
        const text = everyday(run);
        const consonants = [...text.matchAll(/[بج-غف-م]/g)];
        fc.pre(consonants.length > 0);
        const { index, 0: letter } = consonants[pick % consonants.length];
        return !isFound(text.slice(0, index) + (letter === 'ظ' ? 'خ' : 'ظ') + text.slice(index + 1), run);
      }),
      { numRuns: 300 },
    );
  });
});

test("a passage given by reference is the mushaf's whole ayahs with their numbers", () => {
  const ayahs = getMushaf().ayahs.filter(({ surah }) => surah === 112);
  const { text, marks } = passageAt('112:1-4');
  expect(text).toMatch(/^«قل هو الله أحد .* كفوا أحد»$/);
  expect(marks[0].shown).toBe(ayahs.map(({ shown }, at) => `${shown}\u00a0${'١٢٣٤'[at]}`).join(' '));
  expect(marks[0].copied).toBe(ayahs.map(({ copied }, at) => `${copied} (${'١٢٣٤'[at]})`).join(' '));
  expect(passageAt('2:255').marks[0].places).toEqual([{ surah: 2, first: 255, last: 255 }]);
  for (const wrong of ['112:1-5', '115:1', '2:5-4', '2:0-1', '2', ''])
    expect(() => passageAt(wrong)).toThrow('The mushaf has no');
});
