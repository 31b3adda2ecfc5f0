import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { disk, requireNativeModule } from '../../../test/blobUtil';
import {
  eventually,
  filesOnDisk,
  launchDownloads,
  pathOfSurah,
  sleep,
  soundOf,
  trackOn,
} from '../../../test/downloads';
import { eraseAll } from '../../../test/expoSqlite';
import { serveMedia } from '../../../test/mediaServer';
import { connectTo, forgetListeners } from '../../../test/netInfo';
import { SPARE_BYTES } from '../storage/transfer/service';
import { isPending } from './rules';

const SURAHS = [1, 2, 3, 4, 5, 6];
const surah = fc.constantFrom(...SURAHS);
const byte = fc.integer({ min: 0, max: 999 });
const fault = fc.oneof(
  { weight: 3, arbitrary: fc.record({ cutAt: byte, ignoreRange: fc.boolean() }) },
  { weight: 3, arbitrary: fc.record({ holdAt: byte, ignoreRange: fc.boolean() }) },
  fc.record({ status: fc.constantFrom(200, 206, 404, 416, 503), type: fc.constantFrom('text/html', 'audio/mpeg') }),
  fc.record({ redirect: fc.constantFrom('/shuraim/114.mp3', '/hudhaifi/001.mp3') }),
);
const step = (name, ...args) => fc.tuple(fc.constant(name), fc.nat(12), ...args);
const steps = fc.array(
  fc.oneof(
    step('enqueue', fc.subarray(SURAHS)),
    step('remove', surah),
    step('misbehave', surah, fault, fc.integer({ min: 1, max: 5 })),
    step('replace', surah),
    step('connect', fc.constantFrom('wifi', 'wifi', 'cellular', 'none')),
    step('setWifiOnly', fc.boolean()),
    step('setCapacity', fc.constantFrom(Infinity, Infinity, 1500, SPARE_BYTES + 2500)),
    step('dropConnections'),
    step('restart'),
  ),
  { minLength: 8, maxLength: 20 },
);

async function live(system, firstFaults, script) {
  Platform.OS = system;
  const server = await serveMedia({ '/shuraim/114.mp3': soundOf(114), '/hudhaifi/001.mp3': soundOf('hudhaifi') });
  const editions = new Map(SURAHS.map((number) => [number, []]));
  let app = await launchDownloads();
  let connection = 'wifi';

  // Judged where requests leave the app, not by what the queue says of itself.
  const violations = [];
  const native = requireNativeModule();
  const { fetchBlob } = native;
  const isBarred = () => connection === 'none' || (connection === 'cellular' && app.services.settings.get().wifiOnly);
  native.fetchBlob = (...args) => {
    fetchBlob(...args);
    if (disk.requestCount() > 3) violations.push('more than 3 running');
    if (isBarred()) violations.push(`a request on ${connection}`);
  };

  const actions = {
    enqueue: (numbers) => app.downloads.enqueue(numbers.map((number) => trackOn(server, number))),
    remove: (number) => app.downloads.remove([`31:${number}`]),
    misbehave: (number, how, times) => server.misbehave(pathOfSurah(number), { ...how, times }),
    replace(number) {
      editions.get(number).push(soundOf([number, editions.get(number).length]));
      server.put(pathOfSurah(number), editions.get(number).at(-1));
    },
    connect: (type) => connectTo((connection = type)),
    setWifiOnly: (wifiOnly) => app.services.changeSettings({ wifiOnly }),
    setCapacity: (bytes) => (disk.capacity = bytes),
    dropConnections: server.dropConnections,
    async restart() {
      await app.kill();
      app = await launchDownloads();
    },
  };
  async function check() {
    if (isBarred()) await eventually(() => expect(disk.requestCount()).toBe(0));
    for (const { track } of app.downloads.get().value.filter(({ state }) => state === 'done')) {
      const bytes = await app.bytesOf(track);
      expect(editions.get(track.surah).some((edition) => edition.equals(bytes))).toBe(true);
    }
    expect(violations).toEqual([]);
  }

  try {
    SURAHS.forEach(actions.replace);
    firstFaults.forEach((how, index) => actions.misbehave(SURAHS[index], how, 2));
    await actions.enqueue(SURAHS);
    for (const [name, ms, ...args] of script) {
      await sleep(ms);
      await actions[name](...args);
      await check();
    }

    // Once the world mends, every download can finish.
    SURAHS.forEach((number) => actions.misbehave(number, {}));
    actions.setCapacity(Infinity);
    actions.connect('wifi');
    await eventually(() => {
      server.release();
      expect(app.downloads.get().value.filter(isPending)).toEqual([]);
    });
    await actions.enqueue(SURAHS);
    await eventually(() =>
      expect(app.downloads.get().value.map(({ state }) => state)).toEqual(SURAHS.map(() => 'done')),
    );
    await check();
    expect(filesOnDisk()).toHaveLength(SURAHS.length);
  } finally {
    native.fetchBlob = fetchBlob;
    await app.kill();
    server.close();
    [disk.erase, eraseAll, forgetListeners].forEach((reset) => reset());
    await AsyncStorage.clear();
  }
}

test('over random faults and restarts: at most 3 run, none where barred, and no bad file is done', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom('android', 'ios'), fc.array(fault, { minLength: 4, maxLength: 6 }), steps, live),
    {
      numRuns: 40,
      endOnFailure: true,
    },
  ));
