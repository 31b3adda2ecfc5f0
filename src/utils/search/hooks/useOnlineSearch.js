import { useState } from 'react';
import { useNetwork, useSetting, useStore } from '../../core/hooks/services';
import { logged } from '../../core/log';
import { config } from '../../platform/config';
import { askService } from '../sql/onlineRequest';

/** @typedef {import('../rules/query').Query} Query */
/** @typedef {'offline' | 'idle' | 'asking' | 'answered' | 'failed'} OnlineStatus */
/** @typedef {{ query: Query, status: OnlineStatus, hits?: import('../sql/onlineRequest').OnlineHit[] }} Asked */

/**
 * What the search service has said of this query. Only `ask` ever sends anything.
 * @param {Query} query
 */
export function useOnlineSearch(query) {
  const isOn = useSetting('onlineSearch') && Boolean(config.searchUrl);
  const { isOnline } = useStore(useNetwork());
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
