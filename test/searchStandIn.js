// Stands in for Elastic Cloud where OpenSearch cannot: keys, refusals, stalls and partial replies.
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../scripts/lib/webServer.js';

export const SEARCH_KEY = Buffer.from('search-id:not-a-secret').toString('base64');

/** A search's reply with these `[type, id]` hits, whose texts must never be shown. */
export const replyWith = (hits, rest = {}) => ({
  timed_out: false,
  _shards: { total: 1, successful: 1, skipped: 0, failed: 0 },
  hits: { hits: hits.map(([type, id]) => ({ _source: { type, id, title: 'نص الخدمة', body: 'نص الخدمة' } })) },
  ...rest,
});

export const refusal = (status, reason) => [status, { error: { type: 'exception', reason }, status }];

/**
 * `answer(request)` gives `[status, body]`, or nothing to leave the request hanging. It can be replaced at any time.
 * A request with any other key than `key` gets 401.
 */
export async function startSearchStandIn(answer, key = SEARCH_KEY) {
  const standIn = { answer, requests: [] };
  const server = createServer(async (incoming, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
    const { method, url, headers } = incoming;
    if (method === 'OPTIONS') return response.end();
    const request = { method, url, headers, body: await text(incoming) };
    standIn.requests.push(request);
    const isKnown = headers.authorization === `ApiKey ${key}`;
    const [status, body] = (isKnown ? await standIn.answer(request) : refusal(401, 'unable to authenticate')) ?? [];
    if (!status) return undefined;
    response.writeHead(status, { 'Content-Type': 'application/json' });
    return response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  const root = await listenOnLoopback(server);
  return Object.assign(standIn, {
    config: { searchUrl: `${root}/companion`, searchKey: key },
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
