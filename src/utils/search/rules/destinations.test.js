import { execFileSync } from 'node:child_process';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { readVerified, SOURCES } from '../../../../scripts/content/sources';
import { referenceTest } from '../../../../test/reference';
import { fold, toArabicDigits } from '../../core/rules/arabic';
import { OTHER_SURAH_NAMES } from '../../quran/rules/otherSurahNames';
import { firstAyahOf, JUZ_STARTS, SURAHS } from '../../quran/rules/quran';
import { destinationStrings } from '../strings/destinations';
import { idOfPlace, LAST_HADITH, parseBesideSurahs, parseDestination } from './destinations';
import { JUZ_NAMES, PASSAGES } from './placeNames';

function nameOf(place) {
  if (place.type === 'bukhari') return `hadith:${place.number}`;
  return idOfPlace(place) + (place.last > place.start.ayah ? `-${place.last}` : '');
}
const placesOf = (text) => parseDestination(text).places.map(nameOf).join(' ');
const each = (names) => names.split('،').map((name) => name.trim());

test.each([
  ['page:241', 'صفحة 241، الصفحه رقم ٢٤١، ص. 241، page:241'],
  ['page:604', 'الصفحة الأخيرة'],
  ['38:50 page:50', 'ص 50'],
  ['juz:30', 'الجزء 30، جزء عم، الجزء الثلاثون، جزء ثلاثين، جزء النبأ، الجزء الأخير، ج30'],
  ['juz:27', 'جزء الذاريات، الجزء السابع والعشرون'],
  ['juz:11', 'الجزء الحادي عشر، جزء يعتذرون'],
  ['hizb:50', 'حزب ٥٠، الحزب الخمسون'],
  ['2:255', 'البقرة 255، سورة البقرة آية ٢٥٥، الآية 255 من سورة البقرة، سورة 2 آية 255، 2 255، بقرة 255، آية الكرسي'],
  ['2:255-257', '2:255-257، 2:257-255، 2:255-2:257، البقرة من الآية 255 إلى 257، الآيات 255–257 من البقرة'],
  ['2:285-286', 'خواتيم سورة البقرة، البقرة 285 و286'],
  ['9:5', 'براءة 5'],
  ['surah:36', 'ياسين، سورة يس، سورة 36'],
  ['surah:1', 'سورة الحمد، أم الكتاب'],
  ['surah:55', 'سورة الرحمان'],
  ['surah:113 surah:114', 'المعوذتين'],
  ['hadith:6405', 'البخاري 6405، صحيح البخاري: ٦٤٠٥، رواه البخاري (6405)، حديث رقم 6405 في البخاري، 6405'],
  ['hadith:6306', 'سيد الاستغفار'],
  ['surah:18 page:18 juz:18 hizb:18 hadith:18', '18'],
])('%s is typed as %s', (places, ways) => {
  expect(each(ways).map((way) => [way, placesOf(way)])).toEqual(each(ways).map((way) => [way, places]));
});

test.each(each('الحمد، حزب الله، وجه الله، جزء من النبوة، حديث، سورة، ركعات 4، آية 5، الكه، 2:255-3:5، -5، مسلم 12'))(
  '%s is no place, and no mistake',
  (text) => expect(parseDestination(text)).toEqual({ places: [] }),
);

test.each([
  ['صفحة 605', 'صفحات المصحف من ١ إلى ٦٠٤.'],
  ['الجزء الأربعون', 'أجزاء المصحف من ١ إلى ٣٠.'],
  ['حزب 0', 'أحزاب المصحف من ١ إلى ٦٠.'],
  ['115:1', 'أرقام السور من ١ إلى ١١٤.'],
  ['سورة 115', 'أرقام السور من ١ إلى ١١٤.'],
  ['2:280-287', 'آيات سورة البقرة من ١ إلى ٢٨٦.'],
  ['البخاري 7564', 'أرقام أحاديث البخاري من ١ إلى ٧٥٦٣.'],
  ['9'.repeat(30), 'أرقام أحاديث البخاري من ١ إلى ٧٥٦٣.'],
])('%s is out of range', (text, help) => {
  expect(destinationStrings('arabic').outOfRange(parseDestination(text).problem).help).toBe(help);
});

test('every hizb is read from its ordinal, in either case', () => {
  const units = each('الحادي، الثاني، الثالث، الرابع، الخامس، السادس، السابع، الثامن، التاسع');
  const tens = each('العشرون، الثلاثون، الأربعون، الخمسون');
  const ordinals = [
    ...['الأول', ...units.slice(1), 'العاشر', ...units.map((unit) => `${unit} عشر`)],
    ...tens.flatMap((ten) => [ten, ...units.map((unit) => `${unit} و${ten}`)]),
    'الستون',
  ];
  for (const words of [ordinals, ordinals.map((word) => word.replace(/ون$/, 'ين'))]) {
    expect(words.map((word) => placesOf(`الحزب ${word}`))).toEqual(
      Array.from({ length: 60 }, (_, at) => `hizb:${at + 1}`),
    );
  }
});

test('beside a list of surahs, a number or a name that it lists adds nothing', () => {
  const found = ['7', 'ياسين', 'المعوذتان', 'الكهف 10'].map((text) => parseBesideSurahs(text).places.map(nameOf));
  expect(found).toEqual([[], [], ['surah:113', 'surah:114'], ['18:10']]);
});

describe('generated text', () => {
  const OPTIONS = { seed: 16, numRuns: 500 };
  const persian = (text) => text.replace(/\d/g, (digit) => String.fromCharCode(0x6f0 + Number(digit)));
  const hasty = (text) => text.replace(/[أإآ]/g, 'ا').replace(/ة/g, 'ه');
  const style = fc.constantFrom(
    String,
    toArabicDigits,
    persian,
    hasty,
    (text) => ` \u200f${text.replaceAll(' ', '  ')} `,
  );

  test('any ayah or range is found however it is written, and only if the surah has it', () => {
    const ways = fc.constantFrom(
      ({ number }, ayahs) => `${number}:${ayahs}`,
      ({ name }, ayahs) => `سورة ${name} ${ayahs}`,
      ({ name }, ayahs) => `[${name}: ${ayahs}]`,
      ({ name }, ayahs) => `سورة ${name}، الآية ${ayahs}`,
      ({ name }, ayahs) => `الآيات ${ayahs} من سورة ${name}`,
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...SURAHS),
        fc.nat(60),
        fc.nat(3),
        ways,
        style,
        (surah, first, more, write, restyle) => {
          const ayahs = more > 0 ? `${first}-${first + more}` : String(first);
          const { places, problem } = parseDestination(restyle(write(surah, ayahs)));
          const isThere = first > 0 && first + more <= surah.ayahCount;
          expect(places.filter(({ type }) => type === 'ayah').map(nameOf)).toEqual(
            isThere ? [`${surah.number}:${ayahs}`] : [],
          );
          if (places.length === 0) expect(problem).toEqual({ outOf: 'ayah', surah });
        },
      ),
      OPTIONS,
    );
  });

  test('a numbered place is found up to its last, and refused beyond', () => {
    const kinds = fc.constantFrom(
      ['سورة', 'surah', 114],
      ['صفحة', 'page', 604],
      ['الجزء', 'juz', 30],
      ['الحزب رقم', 'hizb', 60],
      ['البخاري', 'bukhari', 7563],
    );
    fc.assert(
      fc.property(kinds, fc.nat(8000), fc.boolean(), style, ([word, type, last], any, isNearEnd, restyle) => {
        const number = isNearEnd ? last + (any % 2) : any % last;
        const { places, problem } = parseDestination(restyle(`${word} ${number}`));
        if (number >= 1 && number <= last) expect(places).toMatchObject([{ type, number }]);
        else expect([places, problem]).toEqual([[], { outOf: type }]);
      }),
      OPTIONS,
    );
  });

  test('no jumble leads outside the mushaf or the book', () => {
    const piece = fc.oneof(
      fc.nat(700).map(String),
      fc.constantFrom(...'سورة|آية|ص|جزء|حزب|حديث|البقرة|عم|من|إلى|العاشر|عشر|:|-| |('.split('|')),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
        const { places, problem } = parseDestination(pieces.join(''));
        if (problem) expect(destinationStrings('arabic').outOfRange(problem).help).toMatch(/من ١ إلى/);
        for (const { start, last, number } of places) {
          const [value, most] = start ? [last ?? start.ayah, SURAHS[start.surah - 1].ayahCount] : [number, LAST_HADITH];
          expect([value >= 1, value <= most]).toEqual([true, true]);
        }
      }),
      { ...OPTIONS, numRuns: 3000 },
    );
  });
});

describe('names lead to their texts', () => {
  const AYAHS = JSON.parse(readVerified(SOURCES.everydayText).toString());
  const textAt = ({ surah, ayah }, before, after) => {
    const at = firstAyahOf(surah) + ayah - 1;
    return fold(AYAHS.slice(Math.max(at - before, 0), at + after + 1).join(' '));
  };
  const library = () => new Database('content/library.db', { readonly: true });

  test("a juz's name opens it, or an ayah next to its first", () => {
    JUZ_NAMES.forEach((names, index) => {
      const [own, ...others] = each(names);
      // The first juz is named after al-Baqarah's opening, and the fourteenth after the ayah behind its letters.
      const slack = { 0: 7, 13: 1 }[index] ?? 0;
      expect(textAt(JUZ_STARTS[index], 0, slack)).toContain(fold(own));
      for (const name of others) expect(textAt(JUZ_STARTS[index], 1, 4)).toContain(fold(name));
      for (const name of each(names)) expect(placesOf(`جزء ${name}`)).toBe(`juz:${index + 1}`);
    });
  });

  referenceTest("another name of a surah is in its words, or is al-Bukhari's or a spelling", () => {
    const SPELLINGS = each(
      'طاها، ياسين، صاد، قاف، نون، الانشراح، التطفيف، الزلزال، التوحيد، اللهب، الكافرين، ألم السجدة، حم السجدة',
    );
    const bukhari = fold(
      library().prepare("SELECT group_concat(body) FROM item WHERE section = 'bukhari'").pluck().get(),
    );
    for (const [number, names] of Object.entries(OTHER_SURAH_NAMES)) {
      const { ayahCount } = SURAHS[number - 1];
      const text = number === '1' ? bukhari : textAt({ surah: Number(number), ayah: 1 }, 0, ayahCount - 1);
      for (const name of each(names)) {
        expect(placesOf(name)).toBe(`surah:${number}`);
        const bare = name.replace('سورة ', '');
        const isFound = (number === '59' ? bukhari : text).includes(fold(bare).replace(/^ال(?=...)/, ''));
        expect([name, isFound || SPELLINGS.includes(bare)]).toEqual([name, true]);
      }
    }
  });

  /** Words that each passage's places must hold, in order. */
  const HOLDS = {
    'آية الكرسي': 'وسع كرسيه',
    'آيات الصيام': 'كتب عليكم الصيام',
    'آية الدَّين': 'تداينتم بدين',
    'خواتيم البقرة': 'آمن الرسول',
    'آية المباهلة': 'نبتهل',
    'خواتيم آل عمران': 'اصبروا وصابروا',
    'آيات المواريث': 'يوصيكم الله، الكلالة',
    'آية الكلالة': 'الكلالة',
    'آية الوضوء': 'فاغسلوا وجوهكم',
    'آية التيمم': 'فتيمموا، فتيمموا',
    'أوائل الكهف': 'أنزل على عبده',
    'خواتيم الكهف': 'بعبادة ربه أحدا',
    'آية النور': 'مثل نوره',
    'آية التطهير': 'ويطهركم تطهيرا',
    'آية الحجاب': 'من وراء حجاب',
    'خواتيم الحشر': 'الخالق البارئ',
    الزهراوان: 'ذلك الكتاب، الحي القيوم',
    المعوذتان: 'أعوذ برب الفلق، أعوذ برب الناس',
    المعوذات: 'الله أحد، الفلق، الناس',
    'حديث النية': 'بالنيات',
    'حديث هرقل': 'هرقل',
    'حديث جبريل': 'هذا جبريل',
    التشهد: 'التحيات لله',
    'حديث الغار': 'الصخرة',
    'الصلاة الإبراهيمية': 'صليت على إبراهيم',
    'حديث المعراج': 'المعراج',
    'حديث الإفك': 'أهل الإفك',
    'حديث أم زرع': 'لأم زرع',
    'سيد الاستغفار': 'سيد الاستغفار',
    'دعاء الكرب': 'عند الكرب',
    'دعاء الاستخارة': 'أستخيرك',
    'حديث الولي': 'عادى لي وليا',
    'حديث الشفاعة': 'واشفع تشفع',
  };

  referenceTest('each name of a passage leads to its words', () => {
    const db = library();
    const hadith = db
      .prepare('SELECT title || body FROM hadith_number AS h JOIN item ON id = item_id WHERE h.number = ?')
      .pluck();
    const textOf = ({ start, last, number }) =>
      start ? textAt(start, 0, (last ?? 2) - start.ayah) : fold(hadith.get(number));
    for (const [names] of PASSAGES) {
      for (const name of each(names)) {
        const wanted = each(HOLDS[each(names)[0]]).map((words) => expect.stringContaining(fold(words)));
        expect([name, parseDestination(name).places.map(textOf)]).toEqual([name, wanted]);
      }
    }
    expect(db.prepare('SELECT max(number) FROM hadith_number').pluck().get()).toBe(LAST_HADITH);
  });
});

referenceTest('the search command lists go-to rows first, and once', () => {
  const ask = (queries, ...flags) =>
    execFileSync(process.execPath, ['scripts/search.js', ...flags], { input: queries.join('\n'), encoding: 'utf8' })
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).results.map(({ id }) => id));
  const found = ask(['الكهف', 'صفحة 241', 'جزء عم', 'حزب 50', '2:255-257', 'البخاري 1', 'سيد الاستغفار', 'صفحة 605']);
  const firsts = ['surah:18', 'page:241', 'juz:30', 'hizb:50', '2:255', 'bukhari:1:1', 'bukhari:80:3', undefined];
  expect(found.map((ids) => ids[0])).toEqual(firsts);
  expect(found[6].lastIndexOf('bukhari:80:3')).toBe(0);
  expect(ask(['18'], '--type', 'page')).toEqual([['page:18']]);
});
