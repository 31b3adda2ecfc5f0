import lzma from 'lzma';

/**
 * A source file as text.
 * @type {(file: string, bytes: Uint8Array) => string}
 */
export const decode = (file, bytes) =>
  file.endsWith('.lzma') ? String(lzma.decompress(bytes)) : new TextDecoder().decode(bytes);
