import { open } from 'node:fs/promises';

const CHUNK_BYTES = 256 * 1024;
const MAX_SPARE_CHUNKS = 256;

/** @type {Buffer[]} A read stream makes a new buffer for each chunk, and collecting them takes most of its time. */
const spare = [];

/**
 * Writes part of a file as a response's body, through one reused buffer.
 * @param {string} file
 * @param {number} start
 * @param {number} length
 * @param {import('node:http').ServerResponse} response
 */
export async function pump(file, start, length, response) {
  const handle = await open(file);
  const chunk = spare.pop() ?? Buffer.allocUnsafeSlow(CHUNK_BYTES);
  /** @type {(value?: unknown) => void} */
  let wake = () => {};
  // A write to a listener who has left may never call back.
  const { socket } = response.req;
  const onLeave = () => wake();
  socket.once('close', onLeave);
  try {
    for (let sent = 0; sent < length;) {
      const { bytesRead } = await handle.read(chunk, 0, Math.min(CHUNK_BYTES, length - sent), start + sent);
      if (socket.destroyed) return;
      if (bytesRead === 0) throw new Error('The file has become shorter.');
      await new Promise((resolve) => response.write(chunk.subarray(0, bytesRead), (wake = resolve)));
      sent += bytesRead;
    }
    response.end();
    if (spare.length < MAX_SPARE_CHUNKS) spare.push(chunk);
  } finally {
    socket.off('close', onLeave);
    await handle.close();
  }
}
