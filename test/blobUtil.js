// Stands in for react-native-blob-util's native module, under the library's own JavaScript. It uses real files and real
// HTTP, and keeps the habits of the library's Java and Objective-C that the adapter has to live with.
import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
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
  /** The requests die with the process, and nobody hears of it. */
  killRequests: () => tasks.forEach((task) => task.kill()),
  erase() {
    disk.killRequests();
    disk.capacity = Infinity;
    disk.excludedFromBackup.clear();
    if (constants.DocumentDir) fs.rmSync(constants.DocumentDir, { recursive: true, force: true });
    constants.DocumentDir = '';
  },
};

function writeWhole(path, data) {
  fs.writeFileSync(path, '');
  if (data.length > disk.freeBytes()) throw new Error('No space left on device');
  fs.writeFileSync(path, data);
}

function fetchBlob(options, taskId, method, firstUrl, headers, _body, callback) {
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

  function send(url) {
    if (new URL(url).hostname !== 'localhost') throw new Error(`A test asked for ${url}`);
    redirects.push(url);
    const sent = http.request(url, { method, headers, agent: false, family: 4 }, (response) => {
      if (!tasks.has(taskId)) return;
      if (!response.headers.location) return void receive(response);
      response.resume();
      send(new URL(response.headers.location, url).href);
    });
    request = sent.on('error', (error) => sent === request && setImmediate(end, error.message, null, null)).end();
  }
  tasks.set(taskId, { kill, cancel: () => end(isAndroid() ? 'Canceled' : 'task cancelled') });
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
  writeFile: async (path, _encoding, text) => writeWhole(path, Buffer.from(text)),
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
