import { useSyncExternalStore } from 'react';
import { putFirst } from '../audio/rules/filter';
import { recitationTrackId } from '../audio/rules/track';
import { useNetwork, useService, useSetting, useStore, useStringsOf } from '../core/hooks/services';
import { obstacleOf } from '../storage/transfer/rules';
import { createDownloads } from './service';
import { downloadStrings } from './strings';

export const useDownloads = () => useService(createDownloads);

/**
 * Renders again only when this track's download changes. Undefined if it has none.
 * @param {string} trackId
 */
export function useDownload(trackId) {
  const { subscribe, find } = useDownloads();
  return useSyncExternalStore(subscribe, () => find(trackId));
}

/** @type {(recordingId: string, surah: number) => boolean} */
export function useIsDownloaded(recordingId, surah) {
  const { subscribe, find } = useDownloads();
  return useSyncExternalStore(subscribe, () => find(recitationTrackId(recordingId, surah))?.state === 'done');
}

/**
 * Offline, the ids of the recordings whose file of a surah is downloaded, those with timings first. Online, null.
 * @param {number} surah
 */
export function useOfflineRecordings(surah) {
  const { isOnline } = useStore(useNetwork());
  const { subscribe, get } = useDownloads();
  // Nothing is downloaded offline, so the list is all but still.
  const downloads = useSyncExternalStore(subscribe, () => (isOnline ? undefined : get().value));
  if (isOnline) return null;
  const tracks = (downloads ?? [])
    .filter(({ state, track }) => state === 'done' && track.kind === 'recitation' && track.surah === surah)
    .map(({ track }) => track);
  return putFirst(tracks, (track) => Boolean(track.timingsUrl)).map((track) => track.collectionId);
}

/** What holds the whole queue, if anything. */
export const useObstacle = () => obstacleOf(useStore(useNetwork()), useSetting('wifiOnly'));

/**
 * One line on a download: its size, its progress, or why it waits or failed.
 * @param {import('./rules').Download | undefined} download
 */
export function useDownloadStatus(download) {
  const t = useStringsOf(downloadStrings);
  const obstacle = useObstacle();
  return download && t.status(download, obstacle);
}
