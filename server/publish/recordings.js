import { VIDEO_SECTIONS } from '../../scripts/content/media/sections.js';
import { sha256 } from '../../scripts/content/sha256.js';
import { openMediaFolder } from './mediaFolder.js';
import { InputError } from '../../scripts/lib/inputError.js';
import { readRows, readSheet, vocabulary } from '../../scripts/lib/sheet.js';

const SPEAKERS = ['متحدث', 'شيخ', 'خطيب', 'محاضر'];
const COLUMNS = {
  file: ['filename', 'path', 'file path', 'ملف', 'مسار', 'مسار الملف'],
  title: ['عنوان', 'عنوان الخطبة', 'عنوان الدرس', 'عنوان المحاضرة', 'عنوان المقطع'],
  section: ['قسم'],
  speaker: SPEAKERS,
  series: ['series title', 'سلسلة', 'عنوان السلسلة'],
  thumbnail: ['thumb', 'cover', 'cover image', 'غلاف', 'صورة الغلاف', 'صورة مصغرة'],
  photo: ['speaker photo', ...SPEAKERS.map((speaker) => `صورة ${speaker}`)],
};

const sectionOf = vocabulary({ sermon: ['sermons', 'خطبة', 'خطب'], ...VIDEO_SECTIONS });

const MAX_TEXT_LENGTH = 300;

/** @param {Record<keyof typeof COLUMNS, string>} cells */
function checkRow(cells) {
  if (!cells.file) throw new InputError('it names no file.');
  if (!cells.title) throw new InputError('it has no title.');
  const section = sectionOf(cells.section);
  if (!section) throw new InputError(`the section "${cells.section}" is not sermon, teaching, advice or lesson.`);
  if (section === 'sermon' && !cells.speaker) throw new InputError('a sermon needs a speaker.');
  for (const column of /** @type {const} */ (['title', 'speaker', 'series'])) {
    if (cells[column].length > MAX_TEXT_LENGTH)
      throw new InputError(`its ${column} is over ${MAX_TEXT_LENGTH} characters.`);
    if (cells[column].includes('???')) {
      throw new InputError(`its ${column} "${cells[column]}" was garbled in saving. Save the sheet as "CSV UTF-8".`);
    }
  }
  return section;
}

/**
 * The operator's own sermons and videos, and the files that they need. Throws if any row is bad.
 * @param {string} folder
 * @param {string} csv
 * @param {string} [encoding]
 */
export async function readRecordings(folder, csv, encoding) {
  const media = await openMediaFolder(folder);
  const rows = await readSheet(csv, { columns: COLUMNS, required: ['file', 'title', 'section'], encoding });
  const imageUrl = async (/** @type {string} */ name) => (name ? (await media.take(name, 'image')).url : undefined);
  /** @type {Map<string, number>} */
  const rowOfFile = new Map();

  /** @type {import('../../scripts/content/media/tables.js').Recording[]} */
  const recordings = await readRows(csv, rows, async (cells, row) => {
    const section = checkRow(cells);
    const name = media.nameOf(cells.file);
    if (rowOfFile.has(name)) throw new InputError(`"${cells.file}" is already in row ${rowOfFile.get(name)}.`);
    rowOfFile.set(name, row);
    const isSermon = section === 'sermon';
    return {
      key: sha256(name).slice(0, 16),
      section,
      title: cells.title,
      speaker: cells.speaker || undefined,
      series: cells.series || undefined,
      ...(await media.take(cells.file, isSermon ? 'audio' : 'video')),
      thumbUrl: await imageUrl(cells.thumbnail),
      photoUrl: await imageUrl(cells.photo),
    };
  });
  return { recordings, uploads: media.uploads };
}
