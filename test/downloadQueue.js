// One app and one server of recitations for a test of the downloads, and the steps that such tests share.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { disk } from './blobUtil';
import { eventually, launchDownloads, pathOfSurah, soundOf, trackOn } from './downloads';
import { serveMedia } from './mediaServer';

export const PATH = pathOfSurah(1);
export let server, app;

export async function launchOn(system, surahs, waits) {
  Platform.OS = system;
  server = await serveMedia(Object.fromEntries(surahs.map((surah) => [pathOfSurah(surah), soundOf(surah)])));
  app = await launchDownloads(waits);
}
afterEach(async () => {
  jest.restoreAllMocks();
  await app.kill();
  server.close();
});

export const relaunch = async (waits) => (app = await launchDownloads(waits));
export const restart = (waits) => app.kill().then(() => relaunch(waits));

export const rowOf = (surah = 1) => app.downloads.find(`31:${surah}`);
export const reaches = (expected, surah) => eventually(() => expect(rowOf(surah)).toMatchObject(expected));
export const enqueue = (...surahs) => app.downloads.enqueue(surahs.map((surah) => trackOn(server, surah)));
export const ranges = () => server.requests.map(({ range }) => range);
export const onDisk = (name) => join(disk.documents(), 'downloads', name);

export async function expectDone(surah = 1, bytes = soundOf(surah)) {
  await reaches({ state: 'done', bytes: bytes.length }, surah);
  expect((await app.bytesOf(trackOn(server, surah))).equals(bytes)).toBe(true);
}

/** Leaves surah 1 running with 400 of its 1,000 bytes, and the server mended. */
export async function stopMidway() {
  server.misbehave(PATH, { holdAt: 400, times: 1 });
  await enqueue(1);
  await reaches({ state: 'downloading', bytes: 400 });
  await eventually(() => readFileSync(onDisk(`${rowOf().file}.note`)));
}
