import { parseArgs } from 'node:util';
import { exitWith } from '../../scripts/lib/inputError.js';
import { readDocuments } from './documents.js';
import { rebuild } from './rebuild.js';
import { connect } from './service.js';

const USAGE = `Usage: npm run search:index [-- --pack BACKEND_URL]

Indexes the built content, or the pack that a backend has published, and points the alias at the new index.
Settings: EXPO_PUBLIC_SEARCH_URL (the alias's address), SEARCH_ADMIN_KEY`;

async function run() {
  const { values } = parseArgs({ options: { pack: { type: 'string' }, help: { type: 'boolean', short: 'h' } } });
  if (values.help) return console.log(USAGE);
  // Expo bundles only the variables that start with EXPO_PUBLIC_.
  const service = connect(process.env.EXPO_PUBLIC_SEARCH_URL, process.env.SEARCH_ADMIN_KEY);
  const { index, total } = await rebuild(service, readDocuments(values.pack));
  return console.log(`${service.alias} now serves ${index}, with ${total} documents.`);
}

await run().catch(exitWith);
