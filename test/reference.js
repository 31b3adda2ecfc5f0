import { existsSync, readFileSync } from 'node:fs';
import { decode } from '../scripts/content/decode.js';

const FOLDER = '../shared/data/reference';
const isAvailable = existsSync(FOLDER) || Boolean(process.env.CI);

if (!isAvailable) process.stderr.write(`Skipping the reference tests: ${FOLDER} is missing.\n`);

/** A test against independent data. It may skip without that data, except in CI, where it fails. */
export const referenceTest = isAvailable ? test : test.skip;

export const readReference = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8').replace(/^\ufeff/, '');

/** A file that the content build imports, by its path in the mirror. */
export const readSource = (name) => decode(name, readFileSync(`${FOLDER}/../sources/${name}`));

/** The attributes of each `<tag>` in Tanzil's metadata. */
export const tanzilElements = (tag) =>
  [...readReference('tanzil-quran-data.xml').matchAll(new RegExp(`<${tag} ([^>]*)/>`, 'g'))].map(([, attributes]) =>
    Object.fromEntries([...attributes.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [name, value])),
  );
