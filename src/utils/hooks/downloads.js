import { useSyncExternalStore } from 'react';
import { obstacleOf } from '../domain/download';
import { downloadStrings } from '../i18n/downloads';
import { createDownloads } from '../services/downloads';
import { createNetwork } from '../services/network';
import { useService, useSetting, useStore, useStringsOf } from './services';

/**
 * Renders again only when this track's download changes. Undefined if it has none.
 * @param {string} trackId
 */
export function useDownload(trackId) {
  const { subscribe, find } = useService(createDownloads);
  return useSyncExternalStore(subscribe, () => find(trackId));
}

/** What holds the whole queue, if anything. */
export const useObstacle = () => obstacleOf(useStore(useService(createNetwork)), useSetting('wifiOnly'));

/**
 * One line on a download: its size, its progress, or why it waits or failed.
 * @param {import('../domain/download').Download | undefined} download
 */
export function useDownloadStatus(download) {
  const t = useStringsOf(downloadStrings);
  const obstacle = useObstacle();
  return download && t.status(download, obstacle);
}
