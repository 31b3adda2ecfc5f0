import { FIRST_AYAH, isSameAyah } from './rules/quran';

/** @typedef {import('../storage/backup/rules/choices').Choose} Choose */
/** @typedef {import('./rules/readingPlace').ReadingPlace} ReadingPlace */

/** @type {(device: ReadingPlace | null, file: ReadingPlace | null, choose: Choose) => ReadingPlace | null} */
function joinPlaces(device, file, choose) {
  if (!device || !file) return device ?? file;
  if (isSameAyah(file, device) || isSameAyah(file, FIRST_AYAH)) return device;
  if (isSameAyah(device, FIRST_AYAH)) return file;
  // A surah's first ayah is where the Reader opens, so nobody need have read up to it.
  const isFileBetter =
    (device.ayah === 1) === (file.ayah === 1) ? file.updatedAt > device.updatedAt : device.ayah === 1;
  const side = choose({ id: 'place', kind: 'readingPlace', device, file }, isFileBetter ? 'file' : 'device');
  return side === 'file' ? file : { ...device, updatedAt: Math.max(device.updatedAt, file.updatedAt) };
}

/** @type {import('../services').Feature} */
export const quran = { backup: { tables: {}, joinPlaces } };
