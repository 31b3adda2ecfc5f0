// One query a line in; one line of JSON out. See docs/development.md.
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { findByRoot } from './lib/rootSearch.js';
import { openSearch } from './lib/searchContent.js';
import { listPlaces, PLACE_TYPES } from './lib/searchPlaces.js';

const { type } = parseArgs({ options: { type: { type: 'string' } } }).values;
const search = openSearch();
const types = [...search.types, ...PLACE_TYPES, 'root'];
const find = type === 'root' ? findByRoot : search.find;
if (type !== undefined && !types.includes(type)) {
  console.error(`--type must be one of: ${types.join(', ')}`);
  process.exit(2);
}

// A reader such as `head` may stop listening early.
process.stdout.on('error', (error) => process.exit('code' in error && error.code === 'EPIPE' ? 0 : 1));

for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const start = performance.now();
  const groups = await find(query, type);
  const places = await listPlaces(query, type);
  const ms = Number((performance.now() - start).toFixed(3));
  const found = (await Promise.all(groups.map((group) => group.list()))).flat();
  const results = [
    ...places,
    ...found.filter((hit) => !places.some((place) => place.type === hit.type && place.id === hit.id)),
  ];
  if (!process.stdout.write(`${JSON.stringify({ query, ms, results })}\n`)) await once(process.stdout, 'drain');
}
