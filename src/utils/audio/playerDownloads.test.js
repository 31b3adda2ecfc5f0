// The player and the downloads together, over real files and HTTP.
import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { eventually, filesOnDisk, pathOfSurah, sleep, soundOf, trackOn } from '../../../test/downloads';
import { speaker } from '../../../test/expoAudio';
import { serveMedia } from '../../../test/mediaServer';
import { connectTo } from '../../../test/netInfo';
import { launch } from '../../../test/phone';
import { groupDownloads } from '../../screens/downloads/groups';
import { createDownloads } from '../downloads/service';
import { createNowPlaying } from './nowPlaying';
import { createPlayer } from './player';
import { readCollection } from './sql/catalog';

let server, services, player, downloads;

async function open() {
  player?.stop();
  services = await launch();
  [player, downloads] = [createPlayer, createDownloads].map(services.get);
  await downloads.load();
}
beforeEach(async () => {
  server = await serveMedia({ [pathOfSurah(1)]: soundOf(1), '/old.mp3': soundOf('old'), '/new.m4a': soundOf('new') });
  await open();
});
afterEach(() => {
  player.stop();
  server.close();
});

const status = () => services.get(createNowPlaying).playback.get().status;
// iOS says nothing of it, so there the app has to look again after a moment.
const breakSound = () => speaker.player.breakStream().then(() => sleep(Platform.OS === 'ios' ? 520 : 0));

async function download(...tracks) {
  await downloads.enqueue(tracks);
  await eventually(() => tracks.forEach(({ id }) => expect(downloads.find(id).state).toBe('done')));
}

describe('a stream that is downloaded meanwhile', () => {
  let track;
  const expectFile = (isSounding) =>
    eventually(() => {
      expect(speaker.player).toMatchObject({ uri: expect.stringMatching(/^file:/), position: 4, isSounding });
      expect(status()).toBe(isSounding ? 'playing' : 'paused');
    });
  beforeEach(async () => {
    track = trackOn(server, 1);
    await player.play(track);
    await eventually(() => expect(status()).toBe('playing'));
    for (let tick = 0; tick < 20; tick += 1) await speaker.player.tick();
  });

  test.each([
    ['breaks', breakSound],
    ['goes silent', () => sleep(2000)],
  ])('goes on from the file when it %s offline', async (_, happen) => {
    await download(track);
    connectTo('none');
    await happen();
    await expectFile(true);
  });

  test('stays paused when it breaks in a pause', async () => {
    await download(track);
    player.pause();
    connectTo('none');
    await breakSound();
    await expectFile(false);
  });

  test.each([
    ['is waiting', () => speaker.player.waitForBytes(true), 'loading'],
    [
      'has failed',
      () =>
        breakSound()
          .then(() => sleep(20))
          .then(breakSound),
      'failed',
    ],
  ])('and %s goes on once the file is there', async (_, happen, before) => {
    await happen();
    expect(status()).toBe(before);
    await download(track);
    await expectFile(true);
  });

  test('says that it is offline if the file has gone too', async () => {
    await download(track);
    rmSync(fileURLToPath(await downloads.localSource(track.id)));
    connectTo('none');
    await breakSound();
    await eventually(() => expect(status()).toBe('offline'));
  });

  test('does not blame the network for a file that will not play, and logs the error', async () => {
    await download(track);
    speaker.files[await downloads.localSource(track.id)] = 'broken';
    connectTo('none');
    await breakSound();
    await eventually(() => expect(status()).toBe('failed'));
    expect(await services.log.read()).toContainEqual(
      expect.objectContaining({ task: 'play audio', error: 'Source error' }),
    );
  });
});

describe('a downloaded series', () => {
  const changeCatalog = (sql) => services.content.read('catalog', (db) => db.execAsync(sql));
  const readSeries = async () => (await services.content.read('catalog', (db) => readCollection(db, 'series'))).tracks;
  beforeEach(() =>
    changeCatalog(`
      INSERT INTO speaker (id, name) VALUES ('speaker', 'speaker');
      INSERT INTO collection (id, kind, speaker_id, title, track_count) VALUES ('series', 'sermon', 'speaker', '', 3);
      INSERT INTO track (id, collection_id, position, title, search_key, url)
        SELECT value, 'series', key, value, '', '${server.url}/old.mp3' FROM json_each('["a", "b", "c"]')`),
  );
  const order = () => groupDownloads(downloads.get().value)[0].downloads.map(({ id }) => id);

  test('is in its own order, also where an earlier release stored none', async () => {
    const [a, b, c] = await readSeries();
    await download(c, a, b);
    expect(order()).toEqual(['a', 'b', 'c']);
    await services.user.read((db) => db.execAsync("UPDATE download SET track = json_remove(track, '$.position')"));
    await open();
    await eventually(() => expect(order()).toEqual(['a', 'b', 'c']));
  });

  test('keeps the file of a track that was renamed and moved to another host', async () => {
    await download((await readSeries())[0]);
    const files = filesOnDisk();
    await changeCatalog("UPDATE track SET title = 'new', url = 'http://localhost:1/moved/old.mp3' WHERE id = 'a'");
    await open();
    await eventually(() => expect(downloads.find('a')).toMatchObject({ state: 'done', track: { title: 'new' } }));
    expect(filesOnDisk()).toEqual(files);
  });

  test('never plays the old file of a track that was replaced, and fetches the new one', async () => {
    const [old] = await readSeries();
    await download(old);
    await player.play(old);
    player.pause();
    await changeCatalog(`UPDATE track SET title = 'new', url = '${server.url}/new.m4a' WHERE id = 'a'`);
    const [replaced] = await readSeries();
    await player.play(replaced);
    expect(speaker.player.uri).toBe(replaced.url);

    await open();
    await eventually(() => expect(downloads.find('a')).toMatchObject({ state: 'done', track: replaced }));
    await open();
    await player.play(replaced);
    expect(speaker.player.uri).toMatch(/^file:.*\.m4a$/);
    expect(filesOnDisk()).toHaveLength(1);
  });
});
