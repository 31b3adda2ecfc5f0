import { fold } from './arabic.js';

/** Punctuation, symbols and accents. Hermes has no dependable class for the letters of every script. */
const NOT_LETTERS =
  /[\u0000-/:-`{-\u00bf\u00d7\u00f7\u02b9-\u036f\u0600-\u061f\u066a-\u066d\u06d4\u0964\u0965\u2000-\u2bff\u3000-\u303f\ufd3e\ufd3f\ufe00-\ufe0f\ufeff]/g;

/**
 * A name or title, in any script, in the form that is searched. It has no spaces, so عبد الباسط meets عبدالباسط.
 * @param {string} text
 */
export const searchKey = (text) =>
  fold(text)
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .replace(NOT_LETTERS, '');

/** Model-labelled: the usual Latin spellings of the starter lists' speakers. */
const LATIN_NAMES = Object.entries({
  السديس: 'Abdulrahman Abdurrahman al-Sudais al-Sudays as-Sudais',
  الشريم: 'Saud al-Shuraim al-Shuraym ash-Shuraim',
  البدير: 'Salah al-Budair al-Budayr',
  الحذيفي: 'Ali al-Hudhaifi al-Hudhayfi al-Huthaifi al-Huzaifi',
  'عبد المحسن القاسم': 'Abdulmuhsin Abdulmohsen al-Qasim',
  الثبيتي: 'Abdulbari al-Thubaiti al-Thubayti',
  'أسامة خياط': 'Usama Osama Khayyat',
  'صالح بن حميد': 'Salih Saleh bin Humaid ibn Humayd',
  'حسين آل الشيخ': 'Husain Hussain Hussein Al al-Shaikh al-Sheikh',
  العثيمين: 'Muhammad ibn al-Uthaymeen al-Uthaymin al-Uthaimeen bin al-Othaimeen',
  العصيمي: 'Salih Saleh al-Usaymi al-Osaimi',
  الشويعر: 'Abdulsalam al-Shuwayir al-Shuwaier',
  'يزن الغانم': 'Yazan al-Ghanim',
}).map((spellings) => spellings.map(searchKey));

/**
 * What a sermon, a video or a tafsir's track is found by: `title speaker|series|Latin spellings`.
 * @param {{ title: string, speaker?: string | null, series?: string | null }} recording
 */
export function recordingKey({ title, speaker, series }) {
  const name = searchKey(speaker ?? '');
  const latin = LATIN_NAMES.find(([arabic]) => name.endsWith(arabic))?.[1] ?? '';
  return `${searchKey(title)} ${name}|${searchKey(series ?? '')}|${latin}`;
}
