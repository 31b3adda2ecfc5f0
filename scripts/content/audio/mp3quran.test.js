import { importRecordings, importTafsir } from './mp3quran.js';

const moshaf = (id, name, list) => ({ id, name, server: 'https://host.test/', moshaf_type: 11, surah_list: list });
const imported = (...recordings) =>
  importRecordings(JSON.stringify({ reciters: [{ id: 1, name: 'قارئ', moshaf: recordings }] }));

test('an untidy live list gives only real surahs, and no empty recording', () => {
  const recordings = imported(moshaf(1, 'أ', '3, 1,1,0,115,x,'), moshaf(2, 'ب', ''));
  expect(recordings.map(({ id, recording }) => [id, recording.surahs])).toEqual([['recitation:1', [1, 3]]]);
});

test.each([
  ['شعبة  عن عاصم - مرتل', 'شعبة عن عاصم، مرتل'],
  ['المصحف المجود - المصحف المجود', 'المصحف المجود'],
  ['حفص عن عاصم - 4', 'حفص عن عاصم'],
])('"%s" is shown as "%s"', (name, title) => {
  expect(imported(moshaf(1, name, '1'))[0].title).toBe(title);
});

test('a tafsir file of another surah stops the build', () => {
  const soar = [{ id: 9, name: 'سورة الفاتحة كاملة', url: 'https://host.test/002.mp3', sura_id: 1 }];
  expect(() => importTafsir(JSON.stringify({ tafasir: { name: 'تفسير', soar } }))).toThrow('not a file of surah 1');
});
