import { TransferError } from '../storage/transfer/rules';

const REPORT_MS = 250;
const CHECKPOINT_MS = 10_000;

/** @type {(error: any) => null} */
function nullIfMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

const lostConnection = () => Promise.reject(new TransferError('connection'));

/**
 * A browser reports a host that forbids reading exactly as it reports a dead network.
 * @type {(url: string, init: RequestInit) => Promise<Response>}
 */
const fetchOrExplain = (url, init) =>
  fetch(url, init).catch(async () => {
    await fetch(url, { method: 'HEAD', mode: 'no-cors', cache: 'no-store', signal: init.signal }).catch(lostConnection);
    return fetch(url, init).catch(() =>
      Promise.reject(new TransferError(init.signal?.aborted ? 'connection' : 'blocked')),
    );
  });

/**
 * Written bytes outlive the page only once their writer closes, and reopening copies the file. So checkpoints come
 * each time the file has grown by half, which keeps the copying linear.
 * @param {FileSystemFileHandle} file
 * @param {number} offset
 * @param {ReadableStreamDefaultReader<Uint8Array<ArrayBuffer>>} reader
 * @param {(bytes: number) => void} onBytes
 */
async function save(file, offset, reader, onBytes) {
  let size = offset;
  let reportedAt = 0;
  for (;;) {
    const writer = await file.createWritable({ keepExistingData: size > 0 });
    const checkpoint = { size: size * 1.5, at: performance.now() + CHECKPOINT_MS };
    await writer.seek(size);
    do {
      const { done, value } = await reader.read().catch(() => writer.close().then(lostConnection));
      if (done) return writer.close();
      await writer.write(value);
      size += value.length;
      if (performance.now() - reportedAt >= REPORT_MS) {
        reportedAt = performance.now();
        onBytes(size - offset);
      }
    } while (size < checkpoint.size || performance.now() < checkpoint.at);
    await writer.close();
  }
}

/** @type {typeof import('./folder').openFolder} A folder of the browser's private file system. */
export function openFolder(folderName) {
  /** @type {FileSystemDirectoryHandle | undefined} */
  let opened;
  const root = async () =>
    (opened ??= await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true }));
  /** @type {(name: string, create?: boolean) => Promise<FileSystemFileHandle>} */
  const handleOf = async (name, create) => (await root()).getFileHandle(name, { create });
  const fileOf = async (/** @type {string} */ name) => (await handleOf(name)).getFile();
  /** @type {Map<string, string>} */
  const addresses = new Map();

  /** @type {(name: string, change: FileSystemWriteChunkType, keepExistingData?: boolean) => Promise<void>} */
  async function write(name, change, keepExistingData) {
    const writer = await (await handleOf(name, true)).createWritable({ keepExistingData });
    await writer.write(change);
    await writer.close();
  }

  /** @param {string} name */
  function forgetAddress(name) {
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  }

  return {
    async list() {
      const names = [];
      for await (const name of (await root()).keys()) names.push(name);
      return names;
    },
    sizeOf: (name) => fileOf(name).then((file) => file.size, nullIfMissing),
    async addressOf(name) {
      const file = await fileOf(name);
      const address = addresses.get(name) ?? URL.createObjectURL(file);
      addresses.set(name, address);
      return address;
    },
    readText: async (name) => (await fileOf(name)).text(),
    writeText: (name, text) => write(name, text),
    firstBytes: async (name, count) => [...new Uint8Array(await (await fileOf(name)).slice(0, count).arrayBuffer())],
    truncate: (name, size) => write(name, { type: 'truncate', size }, true),
    async move(from, to) {
      forgetAddress(to);
      await /** @type {any} */ (await handleOf(from)).move(await root(), to);
    },
    async remove(name) {
      forgetAddress(name);
      await (await root()).removeEntry(name).catch(nullIfMissing);
    },
    async erase() {
      [...addresses.keys()].forEach(forgetAddress);
      opened = undefined;
      await (await navigator.storage.getDirectory()).removeEntry(folderName, { recursive: true }).catch(nullIfMissing);
    },
    async freeBytes() {
      // Every transfer asks this first. Safari before 26 lets SQLite write files, but not a page.
      if (!('createWritable' in FileSystemFileHandle.prototype)) throw new TransferError('oldBrowser');
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async fetchInto({ url, name, offset, signal, onHead, onBytes }) {
      const range = offset > 0 ? { Range: `bytes=${offset}-` } : undefined;
      const response = await fetchOrExplain(url, { signal, cache: 'no-store', headers: range });
      const reader = (response.body ?? new Blob().stream()).getReader();
      const headers = Object.fromEntries(response.headers);
      // Text may have been compressed, which a browser undoes and hides.
      if (/json|text/.test(headers['content-type'])) delete headers['content-length'];
      try {
        await onHead({ status: response.status, addresses: [response.url], headers });
        await save(await handleOf(name, true), offset, reader, onBytes);
      } catch (error) {
        // A stream that has broken refuses to be cancelled, with the error that is already in hand.
        await Promise.allSettled([reader.cancel()]);
        throw error;
      }
    },
  };
}
