import { createServer } from 'node:http';
import { listenOnLoopback } from '../scripts/lib/webServer.js';

export const KEY = 'stand-in-key';

/**
 * IslamHouse's lists on loopback, two items to a page.
 * @param {Record<string, object[]>} lists By the path after /main/.
 */
export async function serveIslamHouse(t, lists) {
  const standIn = { key: KEY, requests: 0, sabotage: (_list, _page, _response) => false };
  const server = createServer((request, response) => {
    standIn.requests += 1;
    const [, key, list, page] = /^\/v3\/([^/]+)\/main\/(.+)\/ar\/ar\/(\d+)\/\d+\/json$/.exec(request.url) ?? [];
    // Node's own agent counts as none.
    if (key !== KEY || /^(node)?$/.test(request.headers['user-agent'] ?? '')) return response.writeHead(403).end();
    if (standIn.sabotage(list, Number(page), response)) return undefined;
    const items = lists[list] ?? [];
    const data = items
      .slice(page * 2 - 2, page * 2)
      .map((item) => ({ ...item, api_url: `${standIn.url}/${KEY}/${item.id}` }));
    const links = { current_page: Number(page), pages_number: Math.ceil(items.length / 2), total_items: items.length };
    return response.end(JSON.stringify(data.length > 0 ? { links, data } : { message: 'No items' }));
  });
  standIn.url = `${await listenOnLoopback(server)}/v3`;
  t.after(() => server.close().closeAllConnections());
  return standIn;
}
