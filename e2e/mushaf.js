import Database from 'better-sqlite3';

export const readAyahs = (surah) =>
  new Database('content/quran.db', { readonly: true })
    .prepare("SELECT text FROM ayah WHERE encoding = 'kingFahd' AND surah = ? ORDER BY ayah")
    .pluck()
    .all(surah);
