// Stands in for react-native-blob-util's native module, under the library's own JavaScript. It uses real files and real
// HTTP, and keeps the habits of the library's Java and Objective-C that the adapter has to live with.
import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as nativeTimeout } from 'node:timers';
import { Platform } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);
const tasks = new Map();
const reporting = new Set();
const isAndroid = () => Platform.OS === 'android';
const constants = { DocumentDir: '' };
const newContainer = () => fs.mkdtempSync(join(tmpdir(), 'documents-'));
const documents = () => (constants.DocumentDir ||= newContainer());

const usedBytes = () =>
  fs
    .readdirSync(documents(), { recursive: true })
    .map((name) => fs.statSync(join(documents(), name)))
    .reduce((sum, stat) => sum + (stat.isFile() ? stat.size : 0), 0);

/** The phone, for tests to look at and change. */
export const disk = {
  capacity: Infinity,
  excludedFromBackup: new Set(),
  documents,
  freeBytes: () => (disk.capacity === Infinity ? 64e9 : Math.max(disk.capacity - usedBytes(), 0)),
  keepIn: (path) => (constants.DocumentDir = path),
  /** As iOS does at an update. */
  moveDocuments() {
    const moved = newContainer();
    fs.renameSync(documents(), moved);
    constants.DocumentDir = moved;
  },
  requestCount: () => tasks.size,
  /** The options of the requests that iOS would carry on while the app is suspended. */
  backgroundRequests: () => [...tasks.values()].map(({ options }) => options).filter((o) => o.IOSBackgroundTask),
  /** The requests die with the process, and nobody hears of it. */
  killRequests: () => tasks.forEach((task) => task.kill()),
  erase() {
    disk.killRequests();
    disk.capacity = Infinity;
    disk.excludedFromBackup.clear();
    const folders = constants.DocumentDir ? [constants.DocumentDir, `${constants.DocumentDir}-cache`] : [];
    folders.forEach((path) => fs.rmSync(path, { recursive: true, force: true }));
    constants.DocumentDir = '';
  },
};

function writeWhole(path, data) {
  fs.writeFileSync(path, '');
  if (data.length > disk.freeBytes()) throw new Error('No space left on device');
  fs.writeFileSync(path, data);
}

function fetchBlob(options, taskId, method, firstUrl, headers, _body, callback) {
  const isInBackground = options.IOSBackgroundTask && !isAndroid();
  const redirects = [];
  let request;
  let file;
  function kill() {
    tasks.delete(taskId);
    request.destroy();
    if (file !== undefined) fs.closeSync(file);
  }
  function end(...result) {
    if (!tasks.has(taskId)) return;
    kill();
    callback(...result);
  }

  // The body is written whatever the status, and without waiting for JavaScript.
  function receive(response) {
    const total = Number(response.headers['content-length'] ?? -1);
    const named = response.rawHeaders.flatMap((name, i, all) => (i % 2 ? [] : [[name, all[i + 1]]]));
    const info = { taskId, state: '2', status: response.statusCode, redirects, headers: Object.fromEntries(named) };
    fs.mkdirSync(dirname(options.path), { recursive: true });
    file = fs.openSync(options.path, options.overwrite === false ? 'a' : 'w');
    for (let times = isAndroid() ? 2 : 1; times > 0; times -= 1) {
      setImmediate(() => events.emit('ReactNativeBlobUtilState', info));
    }
    const finish = (...result) => setImmediate(end, ...result);
    let written = 0;
    let hasFailed = false;
    response.on('data', (chunk) => {
      if (!tasks.has(taskId)) return;
      hasFailed ||= fs.writeSync(file, chunk.subarray(0, disk.freeBytes())) < chunk.length;
      // iOS ignores a failed write, and Android does not say what failed.
      if (hasFailed && isAndroid()) {
        response.removeAllListeners('data').removeAllListeners('end');
        return void finish('Download interrupted.', info);
      }
      written += chunk.length;
      const progress = { taskId, written: total < 0 ? 0 : written, total };
      if (reporting.has(taskId)) setImmediate(() => events.emit('ReactNativeBlobUtilProgress', progress));
    });
    response.on('error', () => finish(isAndroid() ? 'Download interrupted.' : 'The network connection was lost.'));
    response.on('end', () => finish(null, 'path', options.path, isAndroid() ? info : { status: info.status }));
  }

  // iOS's background session tells no headers, and adds to the file only once the whole body has come.
  function receiveInBackground(response) {
    const chunks = [];
    response.on('data', (chunk) => {
      chunks.push(chunk);
      const progress = { taskId, written: Buffer.concat(chunks).length };
      setImmediate(() => events.emit('ReactNativeBlobUtilProgress', progress));
    });
    response.on('error', () => setImmediate(end, 'The network connection was lost.'));
    response.on('end', () => {
      if (!tasks.has(taskId)) return;
      const body = Buffer.concat(chunks).subarray(0, disk.freeBytes());
      fs.writeFileSync(options.path, body, { flag: options.overwrite === false ? 'a' : 'w' });
      setImmediate(end, null, 'path', options.path, { status: response.statusCode });
    });
  }

  function send(url) {
    if (new URL(url).hostname !== 'localhost') throw new Error(`A test asked for ${url}`);
    redirects.push(url);
    const sent = http.request(url, { method, headers, agent: false, family: 4 }, (response) => {
      if (!tasks.has(taskId)) return;
      if (!response.headers.location) return void (isInBackground ? receiveInBackground : receive)(response);
      response.resume();
      send(new URL(response.headers.location, url).href);
    });
    request = sent.on('error', (error) => sent === request && setImmediate(end, error.message, null, null)).end();
  }
  tasks.set(taskId, { options, kill, cancel: () => end(isAndroid() ? 'Canceled' : 'task cancelled') });
  send(firstUrl);
}

/** The older methods answer through a callback that takes an error's text first. */
const withCallback =
  (action) =>
  (...args) => {
    const callback = args.pop();
    Promise.resolve()
      .then(() => action(...args))
      .then(
        (result) => callback(null, result),
        (error) => callback(error.message),
      );
  };

const native = {
  // The library keeps this object, so a move shows through it.
  getConstants: () => ({
    get DocumentDir() {
      return documents();
    },
    get CacheDir() {
      return `${documents()}-cache`;
    },
  }),
  fetchBlob,
  // The library warns at import without it.
  fetchBlobForm: fetchBlob,
  enableProgressReport: (taskId) => reporting.add(taskId),
  // The request stops a moment after JavaScript has been told.
  cancelRequest: (taskId, callback) => Promise.resolve().then(() => callback(tasks.get(taskId)?.cancel())),
  exists: (path, callback) => callback(fs.existsSync(path), false),
  ls: async (path) => fs.readdirSync(path),
  stat: withCallback((path) => ({ size: String(fs.statSync(path).size) })),
  df: withCallback(() => (isAndroid() ? { internal_free: String(disk.freeBytes()) } : { free: disk.freeBytes() })),
  unlink: withCallback((path) => fs.rmSync(path, { recursive: true, force: !isAndroid() })),
  mv: withCallback((from, to) => {
    if (!isAndroid() && fs.existsSync(to)) throw new Error('An item with the same name already exists.');
    fs.renameSync(from, to);
  }),
  mkdir: async (path) => fs.mkdirSync(path),
  slice: async (from, to, start, end) => writeWhole(to, fs.readFileSync(from).subarray(start, end)),
  async writeFile(path, _encoding, text) {
    fs.mkdirSync(dirname(path), { recursive: true });
    writeWhole(path, Buffer.from(text));
  },
  // Android sleeps for `tick` ms after each piece, on a thread that no lock freezes. Here time runs 100 times as fast.
  readStream(path, _encoding, bufferSize, tick, streamId) {
    const pieces = Math.ceil((fs.statSync(path, { throwIfNoEntry: false })?.size ?? 0) / bufferSize);
    const event = { streamId, event: pieces > 0 ? 'end' : 'error', detail: '' };
    nativeTimeout(() => events.emit('ReactNativeBlobUtilFilesystem', event), (pieces * tick) / 100);
  },
  readFile: async (path, encoding) =>
    encoding === 'ascii' ? [...Int8Array.from(fs.readFileSync(path))] : fs.readFileSync(path, 'utf8'),
  hash: async (path, algorithm) => createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  excludeFromBackupKey: async (url) => disk.excludedFromBackup.add(url),
};

export const getNativeModule = () => native;
export const requireNativeModule = getNativeModule;
export const getEventEmitter = () => ({
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
});
export default requireNativeModule;
