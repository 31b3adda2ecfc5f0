import { importBukhari } from './bukhari.js';
import { DHIKR, importDailyDhikr, importFortressDhikr } from './dhikr.js';
import { IBN_SIRIN, importIbnSirin, importNabulsi, NABULSI } from './dream.js';
import { FATWAS, importFatwasUnderHeadings } from './fatwa.js';
import { ABU_SHUJA, importAbuShuja, importUmda, UMDA } from './fiqh.js';
import { importFortressInGroups } from './fortressGroups.js';
import {
  BRACES,
  BRACES_OR_ROUND,
  BRACES_OR_CITED,
  BRACES_OR_VOWELLED,
  ORNATE,
  ORNATE_OR_UTHMANI,
} from './quotations/conventions.js';
import { withQuotations } from './quotations/index.js';
import { writeCategories } from './tables.js';
import { importMuyassar } from './tafsir.js';
import { importMukhtasar, importSaadi, MUKHTASAR } from './tafsirPassages.js';

/** @type {{ database: 'catalog' | 'library', source: string, run: import('./tables.js').Importer }[]} In reading order. */
const IMPORTERS = [
  { database: 'catalog', source: DHIKR, run: withQuotations(importDailyDhikr, ORNATE_OR_UTHMANI) },
  { database: 'catalog', source: 'fortress/', run: importFortressDhikr },
  { database: 'catalog', source: 'fortress/', run: importFortressInGroups },
  { database: 'library', source: 'bukhari/', run: withQuotations(importBukhari, BRACES) },
  { database: 'library', source: UMDA, run: withQuotations(importUmda, BRACES) },
  { database: 'library', source: ABU_SHUJA, run: withQuotations(importAbuShuja, BRACES) },
  { database: 'library', source: FATWAS, run: withQuotations(importFatwasUnderHeadings, BRACES_OR_CITED) },
  { database: 'library', source: NABULSI, run: withQuotations(importNabulsi, BRACES) },
  { database: 'library', source: IBN_SIRIN, run: withQuotations(importIbnSirin, BRACES_OR_ROUND) },
  { database: 'library', source: 'muyassar/', run: withQuotations(importMuyassar, ORNATE) },
  { database: 'library', source: MUKHTASAR, run: withQuotations(importMukhtasar, ORNATE) },
  { database: 'library', source: 'saadi/', run: withQuotations(importSaadi, BRACES_OR_VOWELLED) },
];

/**
 * @param {(line: string) => void} report Takes a tab-separated line for each dropped row.
 * @returns {import('../database.js').Part[]}
 */
export const textParts = (report) =>
  IMPORTERS.map(({ database, source, run }) => ({
    database,
    sources: [source],
    write: (db, read) =>
      writeCategories(
        db,
        run(read, (reason, row) => report([source, reason, row].join('\t'))),
      ),
  }));
