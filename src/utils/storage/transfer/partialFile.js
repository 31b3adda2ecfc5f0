import { readJson } from './jsonFile';

/** @typedef {import('./rules').FileVersion} FileVersion */

/**
 * An unfinished file, with a note beside it that says which version of the file it belongs to.
 * @param {import('../../platform/folder').Folder} folder
 * @param {string} finalName
 */
export function partialFile(folder, finalName) {
  const name = `${finalName}.part`;
  const noteName = `${finalName}.note`;

  const size = async () => (await folder.sizeOf(name)) ?? 0;

  async function discard() {
    await folder.remove(noteName);
    await folder.remove(name);
  }

  return {
    name,
    size,
    discard,
    /**
     * A phone appends a reply before it can be checked, so until then only the earlier bytes count as valid.
     * @param {FileVersion} fileVersion
     * @param {number} [upTo]
     */
    markValid: ({ version, totalBytes }, upTo) =>
      folder.writeText(noteName, JSON.stringify({ version, totalBytes, upTo })),
    /**
     * Drops every byte that is not known to be valid.
     * @returns {Promise<FileVersion & { offset: number } | null>} Where to resume, if anywhere.
     */
    async recover() {
      const note = await readJson(folder, noteName);
      if ((await size()) > note?.upTo) await folder.truncate(name, note.upTo);
      const offset = await size();
      if (!(note?.version && offset > 0 && offset < note.totalBytes)) return discard().then(() => null);
      return { version: note.version, totalBytes: note.totalBytes, offset };
    },
    async finish() {
      await folder.move(name, finalName);
      await folder.remove(noteName);
    },
  };
}
