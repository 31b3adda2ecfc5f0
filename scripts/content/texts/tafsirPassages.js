// Al-Mukhtasar and al-Sa'di. Their sources repeat a passage's text for each of its ayahs, and it is stored once.
import { readSurahs } from './tafsir.js';
import { tidy } from './text.js';

export const MUKHTASAR = 'mukhtasar/tafsir-mukhtasar.json.gz';

const NO_OPENING = 'ليس في النسخة التي نُقل عنها تفسير للآية الأولى.';
/** Such as «3 - 4 -» or «تفسير الآيتين 38 و 39 :ـ». */
const LABEL = /^(?:\p{L}+ ال[آا]ي\p{L}+ (?:من )?)?(\d+) ?(?:-|و|حتى|[اإ]لى) ?(\d+)[ :ـ-]*/u;

/**
 * @param {import('../../../src/utils/library/rules/tafsirs.js').Tafsir} work
 * @param {string} source
 * @param {{ surah: number, ayah: number, text: string }[]} rows
 * @param {import('./tables.js').Drop} drop
 * @returns {import('./tables.js').Category[]}
 */
function inPassages(work, source, rows, drop) {
  const texts = new Map(rows.map(({ surah, ayah, text }) => [`${surah}:${ayah}`, text]));
  const surahs = readSurahs();
  return surahs.map(({ number: surah, name, versesCount }, index) => {
    const textOf = (/** @type {number} */ ayah) => texts.get(`${surah}:${ayah}`) ?? '';
    // Where a source has nothing for a surah's opening letters, it repeats the end of the surah before.
    const lacksOpening = textOf(1) === texts.get(`${surah - 1}:${surahs[index - 1]?.versesCount}`);
    if (lacksOpening) drop("the previous surah's text", `${surah}:1`);

    const items = [];
    for (let first = 1, last = lacksOpening ? 2 : 1; first <= versesCount; first = last += 1) {
      const [start, text] = [last, textOf(last)];
      if (!text) throw new Error(`${source} has no text for ${surah}:${last}.`);
      while (textOf(last + 1) === text) last += 1;
      // The page names its ayahs, so a label stays only where it names others.
      const [label = '', from, to] = LABEL.exec(text) ?? [];
      items.push({
        id: `tafsir:${surah}:${first}:${work}`,
        title: name,
        body: Number(from) === start && Number(to) === last ? text.slice(label.length) : text,
        remark: lacksOpening && first === 1 ? NO_OPENING : undefined,
        source,
        explains: { surah, first, last },
      });
    }
    return { id: `tafsir:${work}:${surah}`, name, items };
  });
}

/** @param {string} text */
const withTightBrackets = (text) => tidy(text).replace(/([{(﴿]) | (?=[})﴾])/g, '$1');

/** @type {import('./tables.js').Importer} */
export function importMukhtasar(read, drop) {
  /** @type {{ s: number, a: number, t: string }[]} */
  const source = JSON.parse(read(MUKHTASAR));
  const rows = source.map(({ s: surah, a: ayah, t }) => ({
    surah,
    ayah,
    text: withTightBrackets(t.replaceAll('_', '').replace(/:(?=﴿)/g, ': ')),
  }));
  return inPassages('mukhtasar', 'المختصر في تفسير القرآن الكريم', rows, drop);
}

/** @type {Record<string, string>} */
const ARABIC_SIGNS = { ',': '،', ';': '؛', '?': '؟' };

/** @param {string} text */
const cleanSaadi = (text) =>
  withTightBrackets(
    tidy(text)
      // Escapes, a printed page's number, and a sukun that was typed on the space before a brace.
      .replace(/\\|< [\d-]+ >| \u0652(?=\})/g, '')
      .replaceAll(':ـ', ': ')
      .replace(/[,;?]/g, (sign) => ARABIC_SIGNS[sign])
      // The source lost its line breaks, and left no space where they were.
      .replace(/(\{[^{}]*\})|\.(?=[\p{L}{])/gu, (_, quotation) => quotation ?? '.\n')
      .replace(/([\p{L}\p{M}:،])(?=\{)|(\})(?=[\p{L}{])/gu, '$1$2 '),
  );

/** @type {import('./tables.js').Importer} */
export function importSaadi(read, drop) {
  /** @type {{ surah: number, ayah: number, text: string }[]} */
  const source = readSurahs().flatMap(({ number }) => JSON.parse(read(`saadi/${number}.json`)).ayahs);
  const rows = source.map((row) => ({ ...row, text: cleanSaadi(row.text) }));
  return inPassages('saadi', 'تيسير الكريم الرحمن في تفسير كلام المنان، للسعدي', rows, drop);
}
