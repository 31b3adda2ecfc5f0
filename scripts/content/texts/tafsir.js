import { readVerified, SOURCES } from '../sources.js';
import { range, tidy } from './text.js';

const FILE_COUNT = 8;
const SENTENCE_END = /[.؟!][^\p{L}]*$/u;

/** @returns {{ number: number, name: string, versesCount: number }[]} */
export const readSurahs = () => JSON.parse(readVerified(SOURCES.surahs).toString());

/** @param {string} word */
const misprint = (word) => `في النسخة التي نُقل عنها خطأ طباعي في كلمة «${word}»، وقد تُرك كما ورد.`;

/** @type {Record<string, string>} Where the source is damaged. The misprints are model-labelled. */
const DAMAGE = {
  '10:93': misprint('وأتلافهم'),
  '38:1': 'تفسير الآية الأولى مضطرب في النسخة التي نُقل عنها، فبعض كلماته في غير موضعه. وقد تُرك كما ورد.',
  '43:78': misprint('لفد'),
  '55:31': misprint('سنغرغ'),
  '74:13': misprint('يغيبو'),
  '74:23': misprint('يعتر'),
  '82:2': misprint('إوإذا'),
};

/** @param {string} line */
const clean = (line) =>
  tidy(
    line
      .replace(/<[^>]*>/g, '')
      // These thin spaces only kerned two letters of one word, or a bracket.
      .replace(/[\u200a\u202f]/g, '')
      // A joined form stands for a letter that is attached to a quotation.
      .replace(/[\ufe70-\ufefc]/g, (form) => `${form.normalize('NFKC')}\u0640`)
      .replace(/([.؟:])(?=[\p{L}﴿])/gu, '$1 ')
      .replace(' ,', ' ')
      .replace('."', '.'),
  );

/**
 * Each ayah is an item. A passage is the ayahs that one sentence runs across.
 * @type {import('./tables.js').Importer}
 */
export function importMuyassar(read) {
  const lines = range(1, FILE_COUNT).flatMap((file) => read(`muyassar/${file}.lzma`).trimEnd().split('\n'));
  return readSurahs().map(({ number: surah, name, versesCount }) => {
    const bodies = lines.splice(0, versesCount).map(clean);
    let first = 1;
    const items = bodies.map((body, index) => {
      const ayah = index + 1;
      const before = bodies[index - 1] ?? '';
      // The source gives one text twice, for the two ayahs that it explains.
      if (SENTENCE_END.test(before) && body !== before) first = ayah;
      return {
        id: `tafsir:${surah}:${ayah}`,
        title: name,
        body,
        remark: DAMAGE[`${surah}:${ayah}`],
        source: 'التفسير الميسّر',
        explains: { surah, first: ayah, last: ayah },
        passageStart: first,
      };
    });
    return { id: `tafsir:${surah}`, name, items };
  });
}
