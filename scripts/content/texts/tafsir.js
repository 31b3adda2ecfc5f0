import { readVerified, SOURCES } from '../sources.js';
import { tidy } from './text.js';

/** @type {import('./tables.js').Importer} */
export function importTafsir(read) {
  /** @type {{ number: number, name: string }[]} */
  const surahs = JSON.parse(readVerified(SOURCES.surahs).toString());
  return surahs.map(({ number: surah, name }) => {
    /** @type {{ ayah: number, text: string }[]} */
    const rows = JSON.parse(read(`tafsir/${surah}.json`)).ayahs;
    /** @type {import('./tables.js').Item[]} */
    const items = [];
    for (const { ayah, text } of rows.sort((a, b) => a.ayah - b.ayah)) {
      const body = tidy(text);
      // The source repeats a text for each ayah that it explains.
      if (body !== items.at(-1)?.body) {
        items.push({ id: `tafsir:${surah}:${ayah}`, title: name, body, source: 'التفسير الميسّر', ayahs: [] });
      }
      items.at(-1)?.ayahs?.push({ surah, ayah });
    }
    return { id: `tafsir:${surah}`, name, items };
  });
}
