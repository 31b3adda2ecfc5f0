// Debian's WebKitGTK lacks the direct file access that Safari has and SQLite needs. This stands in for that one call:
// the names are in the browser's own file system, and the test's server keeps whatever bytes were flushed.
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';

/** Runs in each of the page's workers. */
function addDirectAccess() {
  FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
    const address = `${location.origin}/file-access/${this.name}`;
    const stored = new Uint8Array(await (await fetch(address)).arrayBuffer());
    const file = new ArrayBuffer(stored.length, { maxByteLength: 2 ** 27 });
    const bytes = new Uint8Array(file);
    bytes.set(stored);
    const bytesOf = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
    return {
      getSize: () => file.byteLength,
      truncate: (size) => file.resize(size),
      read(view, { at }) {
        const found = bytes.subarray(at, at + view.byteLength);
        bytesOf(view).set(found);
        return found.length;
      },
      write(view, { at }) {
        file.resize(Math.max(file.byteLength, at + view.byteLength));
        bytes.set(bytesOf(view), at);
        return view.byteLength;
      },
      flush() {
        const request = new XMLHttpRequest();
        request.open('PUT', address, false);
        request.send(bytes.slice());
      },
      close() {},
    };
  };
}

/** Goes before the build in `serveSite`. */
export function fileAccessStandIn() {
  const files = new Map();
  const forWorkers = `(${addDirectAccess})();`;
  // The page also makes a worker of its own, from text.
  const page = readFileSync('dist/index.html', 'utf8').replace('new Blob([', `$&${JSON.stringify(forWorkers)}, `);

  return (request, response, next) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const send = (type, body) =>
      response.writeHead(200, { 'content-type': type, 'cache-control': 'no-store' }).end(body);
    if (request.method === 'PUT') {
      buffer(request)
        .then((bytes) => files.set(pathname, bytes))
        .then(
          () => response.end(),
          () => response.destroy(),
        );
    } else if (pathname.startsWith('/file-access/')) {
      send('application/octet-stream', files.get(pathname));
    } else if (/\/worker-\w+\.js$/.test(pathname)) {
      send('text/javascript', forWorkers + readFileSync(`dist${pathname}`));
    } else if (pathname === '/index.html' || !pathname.includes('.')) {
      send('text/html', page);
    } else {
      next();
    }
  };
}
