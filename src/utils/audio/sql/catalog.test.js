// The catalog as built from the real sources.
import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { readReference, referenceTest } from '../../../../test/reference';
import { SURAHS } from '../../quran/rules/quran';
import { parseQuery } from '../../search/rules/query';
import { createAudioSource } from '../../search/sql/audio';
import { filterSpeakers, filterTracks } from '../rules/filter';
import { groupReciters, hasCheckedTimings, WIDELY_KNOWN } from '../rules/reciters';
import { parseTimings } from '../rules/timings';
import { DEFAULT_RECORDING_ID, groupBySpeaker } from '../rules/track';
import * as catalog from './catalog';
import { readQueued, readTafsir } from './queues';

const trackOfItem = async (db, id) => (await catalog.readTracksOfItems(db, [id]))[id] ?? null;

const file = new Database('content/catalog.db', { readonly: true });
const db = { getAllAsync: async (sql, params) => file.prepare(sql).all(params) };
afterAll(() => file.close());

const idsOf = (items) => items.map(({ id }) => id);
const listReciters = async () => groupBySpeaker(await catalog.listCollections(db, 'recitation'));

async function search(text, type) {
  const source = createAudioSource((_, task) => task(db));
  const groups = await source.find(parseQuery(text), (other) => other === (type ?? other));
  return idsOf((await Promise.all(groups.map((group) => group.list()))).flat());
}

async function tracksOf(kind) {
  const collections = await catalog.listCollections(db, kind);
  const read = await Promise.all(collections.map(({ id }) => catalog.readCollection(db, id)));
  expect(read.map(({ tracks }) => tracks.length)).toEqual(collections.map(({ trackCount }) => trackCount));
  return read.flatMap(({ tracks }) => tracks);
}

describe('recitations', () => {
  referenceTest('236 reciters are listed, the 146 complete Hafs ones first', async () => {
    const isCompleteHafs = ({ title, trackCount }) => title === 'حفص عن عاصم، مرتل' && trackCount === 114;
    const reciters = await listReciters();
    expect(reciters.map(({ collections }) => isCompleteHafs(collections[0]))).toEqual([
      ...Array(146).fill(true),
      ...Array(90).fill(false),
    ]);
  });

  referenceTest('the tracks are exactly the files that the source lists', async () => {
    const listed = JSON.parse(readFileSync('../shared/data/sources/mp3quran/reciters.json', 'utf8'))
      .reciters.flatMap(({ moshaf }) => moshaf)
      .flatMap(({ id, server, surah_list }) =>
        surah_list.split(',').map((surah) => `recitation:${id}:${surah} ${server}${surah.padStart(3, '0')}.mp3`),
      );
    const tracks = await tracksOf('recitation');
    expect(tracks.map(({ id, url }) => `${id} ${url}`).sort()).toEqual(listed.sort());
  });

  referenceTest('a surah that a recording lacks has no track, and the picker leaves that recording out', async () => {
    const withBaqarah = idsOf(await catalog.listRecordings(db, 2));
    const without = idsOf(await catalog.listCollections(db, 'recitation')).filter((id) => !withBaqarah.includes(id));
    expect([withBaqarah.length, without.length]).toEqual([230, 51]);
    const found = await catalog.readTracks(
      db,
      [...without, ...withBaqarah].map((id) => `${id}:2`),
    );
    expect(found.map(({ collectionId }) => collectionId)).toEqual(withBaqarah);
  });

  referenceTest('a recording is marked as followed in just the surahs whose recorded timings pass', async () => {
    for (const number of [118, 31]) {
      const { chapters } = JSON.parse(readReference(`timings/read-${number}.json`));
      expect(chapters.map(({ id }) => hasCheckedTimings(`recitation:${number}`, id))).toEqual(
        chapters.map(({ id, aya_timing }) => parseTimings(aya_timing, id) !== null),
      );
    }
    const marked = (await catalog.listCollections(db, 'recitation')).filter(({ id }) => hasCheckedTimings(id, 1));
    expect(idsOf(marked).sort()).toEqual(['recitation:118', 'recitation:31']);
  });

  referenceTest('recent reciters come first, then favourites, the widely known and the rest, each once', async () => {
    const own = { recent: ['recitation:31', 'recitation:0', 'recitation:53'], favourites: ['reciter:1', 'reciter:31'] };
    const grouped = groupReciters(await listReciters(), own, ({ collections }) => collections);
    const idsIn = (name) => idsOf(grouped.filter(({ group }) => group === name));
    expect(idsOf(grouped)).toEqual(['recent', 'favourite', 'known', 'other'].flatMap(idsIn));
    expect([idsIn('recent'), idsIn('favourite')]).toEqual([['reciter:31', 'reciter:51'], ['reciter:1']]);
    expect(idsIn('known')).toEqual(WIDELY_KNOWN.filter((id) => !idsIn('recent').includes(id)));
    expect([grouped.length, new Set(idsOf(grouped)).size]).toEqual([236, 236]);
  });

  referenceTest('the default recording is complete, and its timings pass for every surah', async () => {
    const { title, tracks } = await catalog.readCollection(db, DEFAULT_RECORDING_ID);
    const read = new URL(tracks[0].timingsUrl).searchParams.get('read');
    const { chapters } = JSON.parse(readReference(`timings/read-${read}.json`));
    expect([title, tracks.length]).toEqual(['حفص عن عاصم، مرتل', 114]);
    expect(chapters.filter(({ id, aya_timing }) => parseTimings(aya_timing, id))).toHaveLength(114);
  });
});

referenceTest(
  "al-Tabari's 307 tracks cover every ayah but 16:75-89, and the other two tafsirs' 114 cover all",
  async () => {
    const tracks = await tracksOf('tafsir');
    const reached = new Set();
    const gaps = [];
    for (const { number: surah, ayahCount } of SURAHS) {
      for (let ayah = 1; ayah <= ayahCount; ayah += 1) {
        for (const { id, trackId } of await catalog.listTafsirsAt(db, { surah, ayah })) {
          if (trackId) reached.add(trackId);
          else gaps.push(`${id} ${surah}:${ayah}`);
        }
      }
    }
    expect(new Set(tracks.map(({ url }) => url)).size).toBe(307 + 114 + 114);
    expect(reached).toEqual(new Set(idsOf(tracks)));
    expect(gaps).toEqual(Array.from({ length: 15 }, (_, index) => `tafsir:1 16:${75 + index}`));
  },
);

referenceTest.each([
  [null, 2, 26, '/tabri/002-26-43.mp3'],
  ['tafsir:gone', 2, 26, '/tabri/002-26-43.mp3'],
  ['tafsir:mukhtasar', 2, 26, '/data/ar/ih_sounds/chain_01/mokhtasar-fe-tafceer/ar-002-mokhtasar-fe-tafceer.mp3'],
  ['tafsir:1', 16, 80, '/data/ar/ih_sounds/chain/Tafceer_Saadi_Al-Ahmad/ar_016_Tafceer_Saadi_Al-Ahmad.mp3'],
])('with %s chosen, the tafsir of %i:%i is %s', async (chosenId, surah, ayah, file) => {
  expect((await readTafsir(db, { surah, ayah }, chosenId)).queued.track.url.slice(-file.length)).toBe(file);
});

referenceTest.each([
  ['supplication', 267],
  ['ruling', 1469],
])('each %s has an HTTPS file of its own: %i in all', async (kind, count) => {
  const urls = (await tracksOf(kind)).map(({ url }) => url);
  expect(urls).toHaveLength(count);
  expect(new Set(urls.filter((url) => url.startsWith('https://'))).size).toBe(count);
});

referenceTest("a supplication with another's address gets its chapter's recording", async () => {
  expect((await trackOfItem(db, 'fortress:149')).url).toMatch(/Doors_051\.mp3$/);
  // That chapter has seven other items, so the text offers no play button.
  expect(await trackOfItem(db, 'fortress:72')).toBeNull();
  expect((await readQueued(db, 'supplication:fortress:72')).track.title).toContain('الباب كاملًا');
});

referenceTest('every text with audio has a track at that address, which can be found again by its id', async () => {
  const library = new Database('content/library.db', { readonly: true });
  const items = [file, library].flatMap((from) => from.prepare('SELECT * FROM item WHERE audio_url NOT NULL').all());
  library.close();
  const tracks = await Promise.all(items.map(({ id }) => trackOfItem(db, id)));
  expect(new Set(items.map(({ section }) => section))).toEqual(new Set(['dhikr', 'fortress', 'fatwa']));
  expect(tracks.map(({ url }) => url)).toEqual(items.map((item) => item.audio_url));
  expect(await catalog.readTracks(db, idsOf(tracks))).toEqual(tracks);
});

describe('finding', () => {
  referenceTest.each([
    ['عبد الباسط', 'عبدالباسط عبدالصمد'],
    ['الشيخ عَبْد البَاسِط', 'عبدالباسط عبدالصمد'],
    ['ابراهيم الاخضر', 'إبراهيم الأخضر'],
    ['العفاسى مشارى', 'مشاري العفاسي'],
    ['مشاري راشد العفاسي', 'مشاري العفاسي'],
    ['ابوبكر الشاطري', 'شيخ أبو بكر الشاطري'],
    ['احمد العجمي', 'أحمد بن علي العجمي'],
    ['بندر بليلة', 'بندر بليله'],
    ['الحصري ورش', 'محمود خليل الحصري'],
  ])('%s finds %s first', async (text, name) => {
    expect(filterSpeakers(await listReciters(), text)[0]?.name).toBe(name);
  });

  referenceTest('a name is found wherever spaces, vowels or tatweels fall in it', async () => {
    const reciters = await listReciters();
    const noise = fc.array(fc.constantFrom('', '', '', ' ', 'َ', 'ـ'), { minLength: 40, maxLength: 40 });
    fc.assert(
      fc.property(fc.constantFrom(...reciters), noise, (reciter, marks) => {
        const typed = [...reciter.name.replaceAll(' ', '')].map((letter, index) => letter + marks[index]).join('');
        expect(filterSpeakers(reciters, typed)).toContain(reciter);
      }),
      { seed: 4, numRuns: 60 },
    );
  });

  referenceTest("a surah's number or name filters a recording", async () => {
    const { tracks } = await catalog.readCollection(db, 'recitation:31');
    for (const text of ['١٨', 'سورة الكهف']) expect(idsOf(filterTracks(tracks, text))).toEqual(['recitation:31:18']);
  });

  referenceTest('search finds titles, and a surah by a reciter in either order', async () => {
    const found = (text) => search(text, 'track');
    expect(await found('دعاء الاستخارة')).toEqual(['supplication:fortress:74']);
    expect(await found('تبديل الذهب')).toContain('ruling:fatwa:983');
    expect((await found('الكهف'))[0]).toBe(`${DEFAULT_RECORDING_ID}:18`);
    expect(await found('تفسير البقرة')).toContain('tafsir:1:11');
    for (const text of ['سعود الشريم آل عمران', 'سورة ال عمران سعود الشريم']) {
      expect(await found(text)).toEqual(['recitation:31:3']);
    }
    expect(await search('عبد الباسط', 'reciter')).toEqual(['reciter:51']);
  });

  referenceTest.each([
    ['الغيرة على الاعراض', 1, /^sermon:starter:2823684-/],
    ['الشيخ السديس رمضان', 4, /^sermon:/],
    ['ابن عثيمين زاد المستقنع الزكاة', 15, /^sermon:/],
    ['رياض الصالحين ٩٦', 1, /^sermon:/],
    ['متون علمية', 17, /^sermon:starter:2842929-/],
    ['Al Sudais', 52, /^sermon:/],
    ['ibn Uthaymeen', 488, /^sermon:/],
    ['السعدي الكهف', 1, /^tafsir:saadi:18$/],
  ])('«%s» finds %i by title, series or speaker', async (text, count, first) => {
    const found = await search(text, 'track');
    expect([found.length, found[0]]).toEqual([count, expect.stringMatching(first)]);
  });

  test.each(['', 'ا', '%', "' OR 1 --", 'الله '.repeat(40)])('search finds nothing for odd text %#', async (text) => {
    expect(await search(text)).toEqual([]);
  });
});

referenceTest('reciters whose names begin with the filter come first', async () => {
  expect(filterSpeakers(await listReciters(), 'محمد')[0].name).toMatch(/^محمد /);
});

referenceTest('a segment, and a track with its queue, each take one query', async () => {
  const counted = { getAllAsync: jest.fn(db.getAllAsync) };
  const tafsir = await catalog.readSegment(counted, 'tafsir');
  const recitations = await catalog.readSegment(counted, 'recitation');
  const queued = await readQueued(counted, 'tafsir:1:11');
  expect(counted.getAllAsync).toHaveBeenCalledTimes(3);
  expect(idsOf(tafsir.collections)).toEqual(['tafsir:1', 'tafsir:saadi', 'tafsir:mukhtasar']);
  expect([queued.track.id, queued.queue.length]).toEqual(['tafsir:1:11', 307]);
  expect(queued.queue).toEqual(await catalog.readTracks(db, idsOf(queued.queue)));
  expect(recitations).toEqual({ collections: await catalog.listCollections(db, 'recitation'), only: undefined });
});

test('an unknown id is null', async () => {
  expect(await catalog.readCollection(db, 'recitation:0')).toBeNull();
  for (const id of ['', 'recitation:31', 'recitation:31:115', 'recitation:31:01', 'tafsir:1:0']) {
    expect(await readQueued(db, id)).toBeNull();
    expect(await catalog.readTracks(db, [id])).toEqual([]);
  }
});
