import { logError, logged } from '../../core/log';
import { createNetwork } from '../../core/network';
import { EVERYTHING } from '../../core/queryClient';
import { createQueue } from '../../core/queue';
import { isDiskFull } from '../../core/rules/diskFull';
import { createStore } from '../../core/store';
import { createStoredValue } from '../../core/storedValue';
import { device } from '../../platform/device';
import { watchForeground } from '../../platform/system';
import { obstacleOf } from '../transfer/rules';
import { createPacks } from './files';
import { isCheckDue, isWanted, PACKED, restoreUpdateRecord, UpdateError } from './rules';

/** @typedef {import('./rules').Pack} Pack */
/** @typedef {import('./rules').UpdateProblem} UpdateProblem */

/**
 * @typedef {object} UpdateStatus
 * @property {'idle' | 'checking' | 'downloading' | 'applying' | 'current' | 'updated' | 'failed' | UpdateProblem} state
 * @property {number | null} catalogVersion 0 for the bundled content, and null until it is known.
 * @property {number} fraction Of the download.
 */

/** Trying the same files again would not mend these. @type {UpdateProblem[]} */
const FINAL = ['damaged', 'schema'];
/** Nothing went wrong, and asking sooner would not help. @type {UpdateStatus['state'][]} */
const WAITING = ['offline', 'cellular', 'schema'];

/** @type {(error: unknown) => UpdateStatus['state']} */
const causeOf = (error) => (error instanceof UpdateError ? error.problem : isDiskFull(error) ? 'space' : 'failed');

/**
 * Keeps the catalog and the library at the backend's latest pack. Only a build with a backend makes it.
 * @param {import('../../services').Services} services
 * @param {Parameters<typeof createPacks>[1] & { storage?: import('../../services').Device['storage'] }} [options]
 */
export function createUpdates(services, { storage = device.storage, ...options } = {}) {
  const { content, settings, user, now } = services;
  const network = services.get(createNetwork);
  const packs = createPacks(services, options);
  // A record that was not saved costs one more question to the backend, and no download.
  const record = createStoredValue(storage, 'contentUpdates', restoreUpdateRecord, logged('save the update record'));
  const status = createStore(/** @type {UpdateStatus} */ ({ state: 'idle', catalogVersion: null, fraction: 0 }));
  const loaded = Promise.all([record.load(), network.known]);
  const inTurn = createQueue();
  /** @type {AbortController | undefined} */
  let connection;

  const show = (/** @type {Partial<UpdateStatus>} */ change) => status.set({ ...status.get(), ...change });
  const remember = (/** @type {Partial<import('./rules').UpdateRecord>} */ change) =>
    record.save({ ...record.get(), ...change });
  const catalogVersion = () => record.get().applied?.version ?? 0;
  const obstacle = () => obstacleOf(network.get(), settings.get().wifiOnly);

  /** @param {Pack} pack */
  async function missingFrom(pack) {
    const missing = [];
    for (const file of pack.databases)
      if (isWanted(file, await content.edition(file.name), content.bundled(file.name))) missing.push(file);
    return missing;
  }

  /** Damage or a new build can put a bundled database back, and then the pack is no longer held. */
  async function confirmVersion() {
    const { applied, unfinished } = record.get();
    for (const { name } of applied ? await missingFrom(applied) : []) {
      const { version } = await content.edition(name);
      const isPartWay = unfinished?.databases.some(({ edition }) => edition === version);
      if (!isPartWay) await remember({ applied: null, checkedAt: 0 });
    }
    show({ catalogVersion: catalogVersion() });
  }

  /** @type {(file: import('./rules').PackFile, onBytes: (bytes: number) => void) => Promise<void>} */
  async function download(file, onBytes) {
    connection = new AbortController();
    const { signal } = connection;
    const before = obstacle();
    if (before) throw new UpdateError(before);
    await packs.download(file, connection, onBytes).catch((error) => {
      const after = obstacle();
      throw after && signal.aborted ? new UpdateError(after) : error;
    });
  }

  /** Every file is verified before any is swapped in, and `catalogVersion` moves last. @param {Pack} pack */
  async function apply(pack) {
    await remember({ unfinished: pack });
    const files = await missingFrom(pack);
    await packs.removeAllBut(files);
    const total = files.reduce((sum, { size }) => sum + size, 0);
    let done = 0;
    for (const file of files) {
      if (!(await packs.isDownloaded(file))) {
        await download(file, (bytes) => show({ state: 'downloading', fraction: (done + bytes) / total }));
      }
      await packs.verify(file, pack.version);
      done += file.size;
    }
    show({ state: 'applying' });
    for (const file of files) await packs.swapIn(file);
    await packs.removeAllBut([]);
    await remember({ applied: pack, unfinished: null });
    show({ state: 'updated', catalogVersion: pack.version });
  }

  /** @param {Pack} pack */
  async function consider(pack) {
    const held = await Promise.all(PACKED.map(content.edition));
    if (pack.version <= catalogVersion() || held.some((edition) => edition.pack > pack.version))
      return finishAsCurrent();
    // A later build may know the schema.
    const fingerprint = [...pack.databases.map(({ sha256 }) => sha256), ...held.map(({ schema }) => schema)].join();
    const outcome = fingerprint === record.get().refused ? Promise.reject(new UpdateError('schema')) : apply(pack);
    return outcome.catch(async (error) => {
      if (FINAL.includes(error.problem)) await abandon();
      if (error.problem === 'schema') await remember({ refused: fingerprint });
      throw error;
    });
  }

  async function abandon() {
    await packs.removeAllBut([]);
    await remember({ unfinished: null });
  }

  async function finishAsCurrent() {
    if (record.get().unfinished) await abandon();
    show({ state: 'current' });
  }

  async function check() {
    show({ state: 'checking' });
    const { failures, unfinished } = record.get();
    try {
      const pack = await packs.ask(catalogVersion());
      // One write, or a kill could record the day's check but lose its result.
      await remember({ checkedAt: now().getTime(), failures: 0, unfinished: pack ?? unfinished });
      await (pack ? consider(pack) : finishAsCurrent());
    } catch (error) {
      if (!WAITING.includes(causeOf(error))) await remember({ checkedAt: now().getTime(), failures: failures + 1 });
      throw error;
    }
  }

  /** @param {boolean} isAskedFor */
  async function run(isAskedFor) {
    await loaded;
    await confirmVersion();
    const { unfinished } = record.get();
    if (network.get().isOnline && (isAskedFor || isCheckDue(record.get(), now().getTime()))) {
      await check();
    } else if (unfinished) {
      await consider(unfinished);
    } else if (isAskedFor) {
      throw new UpdateError('offline');
    }
  }

  /** @param {boolean} isAskedFor */
  const attempt = (isAskedFor) =>
    inTurn(() =>
      run(isAskedFor).catch((error) => {
        const state = causeOf(error);
        if (!WAITING.includes(state)) logError('update content', error);
        show({ state });
      }),
    );
  const checkIfDue = () => attempt(false);

  return {
    status,
    checkNow: () => attempt(true),
    /** Checks if that is due or an update is unfinished, now and whenever that may have become possible. */
    start() {
      let lastObstacle = obstacle();
      function followObstacle() {
        if (obstacle() === lastObstacle) return;
        lastObstacle = obstacle();
        if (lastObstacle) connection?.abort();
        checkIfDue();
      }
      network.subscribe(followObstacle);
      settings.subscribe(followObstacle);
      watchForeground((isInFront) => isInFront && checkIfDue());
      content.watch(() => status.get().state !== 'applying' && checkIfDue());
      // Clearing keeps the content, but forgets the check's time, which shows when the app was used.
      user.watch(EVERYTHING, () => loaded.then(() => remember({ checkedAt: 0, failures: 0 })));
      return checkIfDue();
    },
  };
}
