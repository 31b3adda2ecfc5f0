import { readFileSync } from 'node:fs';
import { referenceTest } from '../../../test/reference.js';
import { tryParts } from '../database.js';
import { part as reciters } from '../parts/audio.js';
import { part as tafsir } from '../parts/audioTafsir.js';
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

test('a tafsir file of another surah is refused', () => {
  const soar = [{ id: 9, name: 'سورة الفاتحة كاملة', url: 'https://host.test/002.mp3', sura_id: 1 }];
  expect(() => importTafsir(JSON.stringify({ tafasir: { name: 'تفسير', soar } }))).toThrow('not a file of surah 1');
});

referenceTest('a live reply passes only if the build can use it', () => {
  const faults = {
    'mp3quran/reciters.json': [
      ({ reciters: all }) => all.splice(0),
      ({ reciters: all }) => all.push(all[0]),
      ({ reciters: all }) => delete all[0].moshaf[0].server,
      ({ reciters: all }) => all.splice(1),
    ],
    'mp3quran/tafsir-1.json': [
      ({ tafasir }) => tafasir.soar.splice(0),
      ({ tafasir }) => (tafasir.soar[5].url += '.bak'),
    ],
  };
  for (const [file, changes] of Object.entries(faults)) {
    const recorded = readFileSync(`../shared/data/sources/${file}`, 'utf8');
    const check = (text) => () => tryParts([reciters, tafsir], file, Buffer.from(text));
    expect(check(recorded)).not.toThrow();
    expect(check('{"message":"busy"}')).toThrow('lists nothing: {"message":"busy"}');
    for (const change of changes) {
      const reply = JSON.parse(recorded);
      change(reply);
      expect(check(JSON.stringify(reply))).toThrow();
    }
  }
});
