import { MANIFEST, readVerified, SOURCES } from '../sources.js';
import { audioPart } from './tables.js';

/**
 * A tafsir with one file for each surah. It has no list to download: its manifest entry gives the addresses.
 * @param {{ source: string, id: string, title: string, position: number }} work
 */
export const surahTafsirPart = ({ source, id, title, position }) =>
  audioPart([source], () => {
    const address = String(MANIFEST.find((entry) => entry.id === source)?.surahFiles);
    /** @type {{ number: number, name: string }[]} */
    const surahs = JSON.parse(readVerified(SOURCES.surahs).toString());
    const tracks = surahs.map(({ number, name }) => ({
      id: `${id}:${number}`,
      title: `تفسير سورة ${name}`,
      url: address.replace('NNN', String(number).padStart(3, '0')),
      surah: number,
    }));
    // The player names a track's speaker, and a listener knows a tafsir by its work, not by who reads it.
    return [{ id, kind: 'tafsir', speaker: { id, name: title }, title, position, tracks }];
  });
