import { MAX_NOTE_LENGTH, typedLength } from '../core/rules/note';

/** @typedef {import('../storage/backup/rules/choices').Join} Join */

/** @type {Join} Both notes stay, one under the other, if they fit. */
function joinBookmarks(device, file, { choose }) {
  if (device.note.includes(file.note)) return device;
  if (file.note.includes(device.note)) return { ...device, note: file.note };
  const both = `${device.note}\n${file.note}`;
  if (typedLength(both) <= MAX_NOTE_LENGTH) return { ...device, note: both };
  const side = choose({ id: `note ${device.id}`, kind: 'note', device, file }, 'device');
  return side === 'file' ? { ...device, note: file.note } : device;
}

/** @type {import('../services').Feature} */
export const bookmarks = { backup: { tables: { bookmark: [['surah', 'ayah'], joinBookmarks] } } };
