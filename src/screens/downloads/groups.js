/** @typedef {import('../../utils/downloads/rules').Download} Download */
/** @typedef {{ id: string, title: string, downloads: Download[] }} Group */

/** @param {Download} download */
const placeOf = ({ track }) => track.position ?? track.surah ?? 0;

/**
 * One group for each recording or series, the latest first, with its tracks in their own order.
 * @param {Download[]} downloads In the order asked for.
 * @returns {Group[]}
 */
export function groupDownloads(downloads) {
  /** @type {Map<string, Group>} */
  const groups = new Map();
  for (const download of downloads) {
    const { collectionId: id, speaker: title } = download.track;
    const group = groups.get(id) ?? { id, title, downloads: [] };
    group.downloads.push(download);
    groups.delete(id);
    groups.set(id, group);
  }
  groups.forEach((group) => group.downloads.sort((a, b) => placeOf(a) - placeOf(b)));
  return [...groups.values()].reverse();
}
