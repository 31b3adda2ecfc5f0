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
 * @property {(head: import('../storage/transfer/rules').Head) => Promise<void>} onHead Rejects to refuse the reply. A phone may
 *   have written some or all of it by then.
 * @property {(bytes: number) => void} onBytes This reply's bytes so far, a few times a second while they come.
 */

/** @typedef {ReturnType<typeof openFolder>} Folder */

const { fs } = BlobUtil;

/** Android refuses to delete what is not there. */
const unlink = async (/** @type {string} */ path) => void ((await fs.exists(path)) && (await fs.unlink(path)));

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
    /** @type {(request: FileRequest) => Promise<void>} A request that breaks or is stopped is a `connection` problem. */
    async fetchInto({ url, name, offset, signal, onHead, onBytes }) {
      await create();
      if (signal.aborted) throw new TransferError('connection');
      const task = BlobUtil.config({ path: pathOf(name), overwrite: offset === 0 }).fetch('GET', url, {
        'Accept-Encoding': 'identity',
        'Cache-Control': 'no-store',
        ...(offset > 0 && { Range: `bytes=${offset}-` }),
      });
      const cancel = () => void task.cancel();
      signal.addEventListener('abort', cancel);

      /** @type {Promise<void> | undefined} */
      let verdict;
      /** @param {import('react-native-blob-util').ReactNativeBlobUtilResponseInfo} info */
      function judge({ status, redirects, headers }) {
        const lowerCased = Object.entries(headers).map(([header, value]) => [header.toLowerCase(), value]);
        verdict = onHead({ status, addresses: redirects, headers: Object.fromEntries(lowerCased) });
        verdict.catch(cancel);
      }
      // The library's types omit this method. It hears every task's replies, and Android sends each twice.
      /** @type {any} */ (task).stateChange(
        (/** @type {any} */ info) => info.taskId === Reflect.get(task, 'taskId') && !verdict && judge(info),
      );
      // The library never removes its progress listener, so a report can follow a cancel.
      let isOver = false;
      task.progress({ interval: 250 }, (bytes) => isOver || onBytes(bytes));
      try {
        const response = await task.catch((error) => {
          throw new TransferError(isDiskFull(error) ? 'space' : 'connection');
        });
        if (!verdict) judge(response.info());
      } finally {
        isOver = true;
        signal.removeEventListener('abort', cancel);
        await verdict;
      }
    },
  };
}
