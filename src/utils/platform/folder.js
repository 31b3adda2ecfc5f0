import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { isDiskFull } from '../core/rules/diskFull';
import { TransferError } from '../storage/transfer/rules';

/**
 * @typedef {object} FileRequest
 * @property {string} url
 * @property {string} name
 * @property {number} offset The file's present size. Above 0, the rest is asked for and appended.
 * @property {AbortSignal} signal
 * @property {(bytes: number) => void} onBytes This reply's bytes so far, a few times a second while they come.
 */

/** @typedef {ReturnType<typeof openFolder>} Folder */

const { fs } = BlobUtil;

/** Android refuses to delete what is not there. */
const unlink = async (/** @type {string} */ path) => void ((await fs.exists(path)) && (await fs.unlink(path)));

/**
 * A request that breaks or is stopped is a `connection` problem.
 * @param {string} path
 * @param {FileRequest} request
 * @param {import('react-native-blob-util').ReactNativeBlobUtilConfig} [options]
 * @param {string} [ifRange]
 */
function send(path, { url, offset, signal, onBytes }, options, ifRange) {
  if (signal.aborted) throw new TransferError('connection');
  const task = BlobUtil.config({ ...options, path, overwrite: offset === 0 }).fetch('GET', url, {
    'Accept-Encoding': 'identity',
    'Cache-Control': 'no-store',
    ...(offset > 0 && { Range: `bytes=${offset}-` }),
    ...(ifRange && { 'If-Range': ifRange }),
  });
  const cancel = () => void task.cancel();
  signal.addEventListener('abort', cancel);
  // The library never removes its progress listener, so a report can follow a cancel.
  let isOver = false;
  task.progress({ interval: 250 }, (bytes) => isOver || onBytes(bytes));
  const reply = task
    .then(
      (response) => response.info(),
      (error) => Promise.reject(new TransferError(isDiskFull(error) ? 'space' : 'connection')),
    )
    .finally(() => {
      isOver = true;
      signal.removeEventListener('abort', cancel);
    });
  return { task, reply };
}

/**
 * A folder of the app's documents, kept out of backups. Callers hold only names: iOS moves the documents at an update.
 * @param {string} folderName
 */
export function openFolder(folderName) {
  const root = () => `${fs.dirs.DocumentDir}/${folderName}`;
  const pathOf = (/** @type {string} */ name) => `${root()}/${name}`;

  async function create() {
    await fs.mkdir(root()).catch(async (error) => {
      // A phone refuses to make a folder that is there, and another transfer may just have made it.
      if (!(await fs.exists(root()))) throw error;
    });
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(root());
  }

  /** @type {(from: string, to: string) => Promise<void>} */
  async function move(from, to) {
    await unlink(pathOf(to));
    await fs.mv(pathOf(from), pathOf(to));
  }

  /** @type {(name: string, bytes: number) => Promise<string>} The library can neither truncate nor read a part. */
  async function copyStart(name, bytes) {
    const copy = `${name}.start`;
    await unlink(pathOf(copy));
    await fs.slice(pathOf(name), pathOf(copy), 0, bytes);
    return copy;
  }

  /**
   * Has iOS append the rest of a file, even while the app is suspended. Nothing is appended until all has arrived.
   * @param {FileRequest & { ifRange: string, wifiOnly: boolean }} request
   * @returns {Promise<number>} The reply's status. The library gives no headers here.
   */
  async function fetchInBackground({ ifRange, wifiOnly, ...request }) {
    const { reply } = send(pathOf(request.name), request, { IOSBackgroundTask: true, wifiOnly }, ifRange);
    return (await reply).status;
  }

  return {
    /** @type {() => Promise<string[]>} */
    list: async () => ((await fs.exists(root())) ? fs.ls(root()) : []),
    /** @type {(name: string) => Promise<number | null>} Null if there is no such file. */
    sizeOf: async (name) => ((await fs.exists(pathOf(name))) ? (await fs.stat(pathOf(name))).size : null),
    /** @type {(name: string) => Promise<string>} An address that a media library can play. */
    addressOf: async (name) => `file://${encodeURI(pathOf(name))}`,
    /** @type {(name: string) => Promise<string>} */
    readText: (name) => fs.readFile(pathOf(name), 'utf8'),
    /** @type {(name: string, text: string) => Promise<unknown>} */
    writeText: (name, text) => fs.writeFile(pathOf(name), text, 'utf8'),
    /** @type {(name: string, count: number) => Promise<number[]>} */
    async firstBytes(name, count) {
      const copy = pathOf(await copyStart(name, count));
      /** @type {number[]} */
      const signed = await fs.readFile(copy, 'ascii');
      await unlink(copy);
      return signed.map((byte) => byte & 0xff);
    },
    /** @type {(name: string, bytes: number) => Promise<void>} */
    truncate: async (name, bytes) => move(await copyStart(name, bytes), name),
    move,
    /** @type {(name: string) => Promise<void>} */
    remove: (name) => unlink(pathOf(name)),
    erase: () => unlink(root()),
    async freeBytes() {
      const { free, internal_free: androidFree } = await fs.df();
      return Number(free ?? androidFree);
    },
    /**
     * `onHead` rejects to refuse the reply. A phone may have written some or all of it by then.
     * @param {FileRequest & { onHead: (head: import('../storage/transfer/rules').Head) => Promise<void> }} request
     */
    async fetchInto({ onHead, ...request }) {
      await create();
      /** @type {Promise<void> | undefined} */
      let check;
      /** @param {import('react-native-blob-util').ReactNativeBlobUtilResponseInfo} info */
      function checkOnce({ status, redirects, headers }) {
        if (check) return;
        const lowerCased = Object.entries(headers).map(([header, value]) => [header.toLowerCase(), value]);
        check = onHead({ status, addresses: redirects, headers: Object.fromEntries(lowerCased) });
        check.catch(() => task.cancel());
      }
      const { task, reply } = send(pathOf(request.name), request);
      // The library's types omit this method. It is called for every task's replies, and twice on Android.
      /** @type {any} */ (task).stateChange(
        (/** @type {any} */ info) => info.taskId === Reflect.get(task, 'taskId') && checkOnce(info),
      );
      await reply.then(checkOnce).finally(() => check);
    },
    ...(Platform.OS === 'ios' && { fetchInBackground }),
  };
}
