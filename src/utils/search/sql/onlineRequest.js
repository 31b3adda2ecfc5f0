/** @typedef {{ type: string, id: string }} OnlineHit Only what names a result: no text of the service's is shown. */

export const TIMEOUT_MS = 5000;
export const HITS_PER_TYPE = 100;
/** Enough to single out any text, and far below the service's limit on clauses. */
const MOST_WORDS = 24;

/** @param {import('../rules/query.js').TypedWord[]} words */
const requestFor = (words) => ({
  query: {
    multi_match: {
      query: words
        .slice(0, MOST_WORDS)
        .map(({ spelling }) => spelling)
        .join(' '),
      type: 'cross_fields',
      operator: 'and',
      fields: ['title^8', 'body^4', 'title.stems^2', 'body.stems'],
    },
  },
  _source: ['type', 'id'],
  // Each type brings its own best hits, so that the largest book cannot crowd out the rest.
  collapse: { field: 'type', inner_hits: { name: 'rest', from: 1, size: HITS_PER_TYPE - 1, _source: ['type', 'id'] } },
  size: 20,
  track_total_hits: false,
});

/**
 * Sends the words, and nothing about the user. Rejects unless a whole answer comes in time.
 * @param {{ searchUrl?: string, searchKey?: string }} service
 * @param {import('../rules/query.js').TypedWord[]} words
 * @returns {Promise<OnlineHit[]>} The best of each type first.
 */
export async function askService({ searchUrl = '', searchKey }, words) {
  // The `timeout` of a request's body holds for each shard, not for the reply.
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${searchUrl.replace(/\/$/, '')}/_search`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(searchKey && { Authorization: `ApiKey ${searchKey}` }) },
      body: JSON.stringify(requestFor(words)),
      credentials: 'omit',
      // The page's address would tell what is being read.
      referrerPolicy: 'no-referrer',
      signal: request.signal,
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    /** @type {{ timed_out?: boolean, _shards?: { failed: number }, hits: { hits: any[] } }} */
    const reply = await response.json();
    if (reply.timed_out || reply._shards?.failed) throw new Error('The reply is partial');
    return reply.hits.hits
      .flatMap((best) => [best, ...(best.inner_hits?.rest.hits.hits ?? [])])
      .map(({ _source }) => ({ type: String(_source?.type), id: String(_source?.id) }));
  } finally {
    clearTimeout(timer);
  }
}
