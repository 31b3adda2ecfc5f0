import { useState } from 'react';
import { askService } from '../../utils/data/searchService';
import { parseQuery } from '../../utils/domain/search/query';
import { useService, useSetting, useStore } from '../../utils/hooks/services';
import { config } from '../../utils/platform/config';
import { createNetwork } from '../../utils/services/network';

/** @typedef {'offline' | 'idle' | 'asking' | 'answered' | 'failed'} OnlineStatus */
/** @typedef {{ text: string, status: OnlineStatus, hits?: import('../../utils/data/searchService').OnlineHit[] }} Asked */

/**
 * What the search service has said of this text. Only `ask` ever sends anything.
 * @param {string} text
 */
export function useOnlineSearch(text) {
  const isOn = useSetting('onlineSearch') && Boolean(config.searchUrl);
  const { isOnline } = useStore(useService(createNetwork));
  const [asked, setAsked] = useState(/** @type {Asked | null} */ (null));
  const current = isOn && asked?.text === text ? asked : null;
  /** @type {OnlineStatus} */
  const status = isOnline ? (current?.status ?? 'idle') : 'offline';

  /** @param {string} submitted */
  async function ask(submitted) {
    const query = parseQuery(submitted);
    const isRepeat = asked?.text === submitted && asked.status !== 'failed';
    if (!isOn || !isOnline || isRepeat || query.kind !== 'words') return;
    /** @type {Asked} */
    const asking = { text: submitted, status: 'asking' };
    setAsked(asking);
    const reply = await askService(config, query.words).catch(() => undefined);
    setAsked((last) => (last === asking ? { ...last, status: reply ? 'answered' : 'failed', hits: reply } : last));
  }

  return { isOn, status, hits: current?.hits, ask };
}
