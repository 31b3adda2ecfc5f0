import { createHash } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';
import { InputError } from '../../scripts/lib/inputError.js';

/** What Android, iOS and browsers all play or show, by the type that a file's first bytes give. */
const FORMATS = {
  audio: { names: 'MP3, M4A or AAC audio', extensions: { mp3: 'mp3', m4a: 'm4a', mp4: 'm4a', aac: 'aac' } },
  video: { names: 'an MP4 video', extensions: { mp4: 'mp4', m4v: 'mp4' } },
  image: { names: 'a JPEG, PNG or WebP picture', extensions: { jpg: 'jpg', png: 'png', webp: 'webp' } },
};

/** The most that S3 takes in one request. */
const MAX_FILE_GB = 5;

/** Windows and macOS differ from a sheet in case, in slashes and in how they compose letters. */
const looseName = (/** @type {string} */ name) =>
  path.posix.normalize(name.replaceAll('\\', '/')).replace(/\s+/g, ' ').normalize().toLowerCase();

/** @type {(file: string, name: string, kind: 'audio' | 'video') => Promise<number>} */
async function readDuration(file, name, kind) {
  const metadata = await parseFile(file, { duration: true, skipCovers: true }).catch((error) => {
    if (error.syscall) throw error;
    throw new InputError(`"${name}" cannot be read as ${FORMATS[kind].names}: ${error.message}`);
  });
  const { duration, hasVideo = false } = metadata.format;
  if (!duration) throw new InputError(`"${name}" has no duration that can be read. It may be damaged or silent.`);
  if (hasVideo !== (kind === 'video')) throw new InputError(`"${name}" is not ${FORMATS[kind].names}.`);
  return Math.max(1, Math.round(duration));
}

/**
 * The operator's folder. A sheet can name only what is listed here, so nothing outside it is published.
 * @param {string} folder
 */
export async function openMediaFolder(folder) {
  if (!(await stat(folder)).isDirectory()) throw new InputError(`${folder} is not a folder.`);
  const roots = [path.resolve(folder), await realpath(folder)];
  /** @type {(name: string) => string[]} A sheet gives a path in the folder, or a full one. */
  const pathsOf = (name) => [name, ...roots.map((root) => path.join(root, name))];
  /** @type {Map<string, string[]>} */
  const listed = new Map();
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const name = path.relative(folder, path.join(entry.parentPath, entry.name));
    if (!entry.isFile()) continue;
    for (const key of new Set(pathsOf(name).map(looseName))) listed.set(key, [...(listed.get(key) ?? []), name]);
  }
  /** @type {Map<string, Blob>} The files that have been taken, by their keys in the store. */
  const uploads = new Map();

  /** @param {string} name */
  function find(name) {
    const matches = listed.get(looseName(name)) ?? [];
    const found = matches.length === 1 ? matches[0] : matches.find((match) => pathsOf(match).includes(name));
    if (!found) throw new InputError(`"${name}" is not in ${folder}.`);
    return found;
  }

  /** @type {(name: string, kind: keyof typeof FORMATS) => Promise<{ url: string, sizeBytes: number, durationSec?: number }>} */
  async function take(name, kind) {
    const file = path.join(folder, find(name));
    /** @type {Record<string, string>} */
    const extensions = FORMATS[kind].extensions;
    const type = await fileTypeFromFile(file);
    const extension = extensions[type?.ext ?? ''];
    if (!extension) throw new InputError(`"${name}" is not ${FORMATS[kind].names}.`);
    const body = await openAsBlob(file, { type: type?.mime });
    if (body.size > MAX_FILE_GB * 1e9) throw new InputError(`"${name}" is over ${MAX_FILE_GB} GB.`);
    const durationSec = kind === 'image' ? undefined : await readDuration(file, name, kind);

    const hash = createHash('sha256');
    for await (const chunk of body.stream()) hash.update(chunk);
    const key = `files/${hash.digest('hex').slice(0, 32)}.${extension}`;
    uploads.set(key, body);
    return { url: `/media/${key}`, sizeBytes: body.size, durationSec };
  }

  return { uploads, take, nameOf: (/** @type {string} */ name) => find(name).replaceAll(path.sep, '/').normalize() };
}
