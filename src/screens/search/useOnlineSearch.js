import { useState } from 'react';
import { askService } from '../../utils/data/searchService';
import { useService, useSetting, useStore } from '../../utils/hooks/services';
import { config } from '../../utils/platform/config';
import { logged } from '../../utils/services/log';
import { createNetwork } from '../../utils/services/network';

/** @typedef {import('../../utils/domain/search/query').Query} Query */
/** @typedef {'offline' | 'idle' | 'asking' | 'answered' | 'failed'} OnlineStatus */
/** @typedef {{ query: Query, status: OnlineStatus, hits?: import('../../utils/data/searchService').OnlineHit[] }} Asked */

/**
 * What the search service has said of this query. Only `ask` ever sends anything.
 * @param {Query} query
 */
export function useOnlineSearch(query) {
  const isOn = useSetting('onlineSearch') && Boolean(config.searchUrl);
  const { isOnline } = useStore(useService(createNetwork));
  const [asked, setAsked] = useState(/** @type {Asked | null} */ (null));
  const current = isOn && asked?.query === query ? asked : null;
  /** @type {OnlineStatus} */
  const status = isOnline ? (current?.status ?? 'idle') : 'offline';

  async function ask() {
    if (!isOn || query.kind !== 'words' || (status !== 'idle' && status !== 'failed')) return;
    /** @type {Asked} */
    const asking = { query, status: 'asking' };
    setAsked(asking);
    const reply = await askService(config, query.words).catch(logged('search online'));
    setAsked((last) => (last === asking ? { ...last, status: reply ? 'answered' : 'failed', hits: reply } : last));
  }

  return { isOn, status, hits: current?.hits, ask };
}
