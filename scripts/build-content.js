import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { unclearedBesideAds } from './content/adGate.js';
import { buildCities, CITIES, KNOWN_NAMES_FILE } from './content/cities/index.js';
import { buildDatabase, buildFromParts, tryParts } from './content/database.js';
import { decode } from './content/decode.js';
import { basisOf, seal } from './content/edition.js';
import { gather } from './content/gather.js';
import { fontOf, pickIcons } from './content/icons.js';
import { collectLicences } from './content/licences.js';
import { gatherIslamHouse, recordingsPart } from './content/media/bundled.js';
import { checkMedia } from './content/media/check.js';
import { SAMPLES_FILE, sampling } from './content/media/samples.js';
import { starterParts } from './content/media/starterLists.js';
import { buildQuran } from './content/quran.js';
import { readSearchRules } from './content/searchRules.js';
import { MANIFEST, MANIFEST_FILE, PACKAGE_FILES, readVerified, SOURCES, sourcesOf } from './content/sources.js';
import { unlessFresh, withImports } from './content/stamp.js';
import { buildStudy, studyParts } from './content/study/index.js';
import { textParts } from './content/texts/index.js';
import { exitWith, InputError } from './lib/inputError.js';
import { readManifest } from './lib/manifest.js';

/** @typedef {import('./content/database.js').Part} Part */

const USUAL_MIRROR = '../shared/data/sources';

/**
 * Leaves an unchanged file alone, so that a running Metro has nothing to rebuild.
 * @param {string} file
 * @param {Buffer} bytes
 */
function writeIfStale(file, bytes) {
  if (!existsSync(file) || !readFileSync(file).equals(bytes)) {
    writeFileSync(file, bytes);
    console.log(`Built ${file}`);
  }
  return file;
}

/** @param {unknown} value */
const asModule = (value) => Buffer.from(`export default ${JSON.stringify(value)};\n`);

/** @type {(folder: string, offline?: boolean) => Promise<void>} */
async function refuseDeadSources(folder, offline) {
  if (offline) return console.log('This build is offline, so no address of audio or video was tried.');
  const { failed } = await checkMedia(folder, { via: process.env.MEDIA_CHECK_URL, log: console.log });
  if (failed.length > 0) {
    throw new InputError(
      `A release needs every source's host to answer. Failed: ${failed.join(', ')}.\nTry again, or mark each "leftOut" in ${MANIFEST_FILE}.`,
    );
  }
}

/** @param {{ offline?: boolean, release?: boolean, out?: string }} options */
async function buildContent({ offline, release, out = 'content' }) {
  const write = (/** @type {string} */ name, /** @type {Buffer} */ bytes) => writeIfStale(path.join(out, name), bytes);
  const mirror = process.env.CONTENT_MIRROR ?? (existsSync(USUAL_MIRROR) ? USUAL_MIRROR : undefined);
  const gathering = { mirror, offline, release, cache: '.cache/sources', log: console.log };
  const islamHouse = await gatherIslamHouse(gathering);
  const partFiles = readdirSync('scripts/content/parts').filter((file) => /^\w+\.js$/.test(file));
  /** @type {string[]} */
  const dropped = [];
  /** @type {Part[]} Texts come first, since other parts may read them. */
  const parts = [
    ...textParts((line) => dropped.push(line)),
    ...(await Promise.all(partFiles.map(async (file) => (await import(`./content/parts/${file}`)).part))),
    ...studyParts((line) => dropped.push(line)),
    ...starterParts,
    recordingsPart(islamHouse),
  ];

  const used = sourcesOf([...parts.flatMap((part) => part.sources), CITIES]);
  const shipped = MANIFEST.filter(
    (source) => source.packageFiles || (!source.leftOut && (source.inPacks || used.includes(source))),
  );
  const uncleared = unclearedBesideAds(JSON.parse(readFileSync('ads.json', 'utf8')), shipped);
  if (uncleared.length > 0) {
    const list = uncleared.map(({ id }) => `  ${id}`).join('\n');
    throw new InputError(
      `ads.json has live ids, and these sources are not cleared for commercial use:\n${list}\nMark each "commercial" or "leftOut" in ${MANIFEST_FILE}.`,
    );
  }
  const { files, missing } = await gather(
    used.filter((source) => !source.leftOut),
    { ...gathering, check: (file, bytes) => tryParts(parts, file, bytes) },
  );
  const hasSources = (/** @type {Pick<Part, 'sources'>} */ part) =>
    !sourcesOf(part.sources).some((source) => source.leftOut || missing.includes(source));
  const read = (/** @type {string} */ file) => {
    const bytes = files.get(file);
    if (!bytes) throw new Error(`A part reads ${file}, which is not among its sources.`);
    return decode(file, bytes);
  };

  const code = withImports(['scripts/build-content.js', ...partFiles.map((file) => `scripts/content/parts/${file}`)]);
  const { version } = readManifest('.');
  const inputs = [
    ...[...code, MANIFEST_FILE, KNOWN_NAMES_FILE, 'package-lock.json'].map((file) => readFileSync(file)),
    ...PACKAGE_FILES.map(readVerified),
    ...files.values(),
    islamHouse,
    version,
  ];
  mkdirSync(out, { recursive: true });
  await unlessFresh(path.join(out, 'stamp.txt'), inputs, async () => {
    const quran = await buildQuran();
    const build = { release: version, searchRules: readSearchRules() };
    const sampled = sampling(parts);
    const catalog = buildFromParts('catalog', sampled.parts, hasSources, read);
    const library = buildFromParts('library', parts, hasSources, read);
    const databases = Object.entries({
      quran: buildDatabase(quran.write),
      catalog,
      library,
      study: buildStudy(parts.filter(hasSources), read, library),
      cities: buildCities(hasSources({ sources: [CITIES] }) && read(CITIES)),
    }).map(([name, db]) => ({ name, ...seal(db, basisOf(db, build)) }));
    const editions = databases.map(({ name, edition }) => [name, edition]);
    return [
      ...databases.map(({ name, bytes }) => write(`${name}.db`, bytes)),
      write('editions.js', asModule(Object.fromEntries(editions))),
      write('outline.js', asModule(quran.outline)),
      write('hafs.ttf', readVerified(SOURCES.font)),
      write(SAMPLES_FILE, Buffer.from(JSON.stringify(sampled.samples))),
      write('dropped.tsv', Buffer.from(['source\treason\trow', ...dropped, ''].join('\n'))),
    ];
  });

  const credits = shipped.map((source) => {
    const { id, title, credit, terms, commercial, site = null } = source;
    return { id, title, credit, terms, commercial, site, installed: !missing.includes(source) };
  });
  write('credits.js', asModule(credits));
  write('licences.js', asModule(collectLicences()));
  const icons = pickIcons();
  write('icons.js', asModule(icons));
  write('icons.ttf', await fontOf(icons));
  if (release) await refuseDeadSources(out, offline);
}

async function run() {
  const { values } = parseArgs({
    options: { offline: { type: 'boolean' }, release: { type: 'boolean' }, out: { type: 'string' } },
  });
  return buildContent(values);
}

await run().catch(exitWith);
