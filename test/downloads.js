import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createDownloads } from '../src/utils/downloads/service';
import { AppState } from 'react-native';
import { openFolder } from '../src/utils/platform/folder';
import { disk } from './blobUtil';
import { launch } from './phone';

const WAITS = { retries: [2, 2, 2], space: 20, unreachable: 20, timings: 60_000, networkReport: 15, silence: 60_000 };

// A killed app's long timers must not keep Jest waiting.
const startTimer = setTimeout;
global.setTimeout = (task, ms) => (ms >= 60_000 ? startTimer(task, ms).unref() : startTimer(task, ms));

export const sleep = (ms) => new Promise((resolve) => startTimer(resolve, ms));

/** @param {'active' | 'inactive' | 'background'} state */
export function moveApp(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}
afterEach(() => (AppState.currentState = 'active'));

/** Waits for an assertion to pass. */
export async function eventually(assertion) {
  for (let tries = 0; ; tries += 1) {
    try {
      return await assertion();
    } catch (error) {
      if (tries === 4000) throw error;
      await sleep(3);
    }
  }
}

/** Bytes in which any piece that is misplaced, or from another file, shows. */
export const soundOf = (name, length = 1000) =>
  Buffer.concat([
    Buffer.from('ID3'),
    createHash('shake256', { outputLength: length - 3 })
      .update(String(name))
      .digest(),
  ]);

export const pathOfSurah = (surah) => `/shuraim/${String(surah).padStart(3, '0')}.mp3`;

export const trackOn = (server, surah) => ({
  id: `31:${surah}`,
  kind: 'recitation',
  collectionId: '31',
  title: `سورة ${surah}`,
  speaker: 'سعود الشريم',
  url: server.url + pathOfSurah(surah),
  surah,
});

export const filesOnDisk = () =>
  readdirSync(disk.documents(), { recursive: true }).filter((name) => name !== 'downloads');

/** Launches the app with short waits. After `kill`, nothing that it began touches the disk or the network. */
export async function launchDownloads(waits) {
  const services = await launch();
  let isAlive = true;
  const never = new Promise(() => {});
  const mortal = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        (...args) => (isAlive ? method(...args).finally(() => (isAlive ? null : never)) : never),
      ]),
    );
  const user = { ...services.user, ...mortal({ read: services.user.read, write: services.user.write }) };
  const folder = mortal(openFolder('downloads'));
  const downloads = createDownloads({ ...services, user }, { folder, waits: { ...WAITS, ...waits } });
  await downloads.load();
  return {
    services,
    downloads,
    bytesOf: async ({ id }) => readFileSync(fileURLToPath(await downloads.localSource(id))),
    async kill() {
      isAlive = false;
      disk.killRequests();
      // A call that had already reached the library may still start its request.
      await sleep(1);
      disk.killRequests();
    },
  };
}
