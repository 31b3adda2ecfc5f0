import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const LIBRARY = 'node_modules/@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${LIBRARY}/glyphmaps/MaterialDesignIcons.json`;
const WHOLE_FONT = `${LIBRARY}/fonts/MaterialDesignIcons.ttf`;
const FOLDERS = ['src/components', 'src/screens', 'src/navigation'];

/** The icons whose names the interface's code quotes. Loading all 7,000 names would slow every launch. */
export function pickIcons() {
  const code = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.js$/.test(file))
      .map((file) => readFileSync(path.join(folder, file), 'utf8')),
  );
  const quoted = new Set(code.join().match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
  const glyphs = Object.entries(JSON.parse(readFileSync(GLYPH_MAP, 'utf8')));
  return Object.fromEntries(glyphs.filter(([name]) => quoted.has(name)));
}

/** @param {Record<string, number>} icons The whole font weighs 0.6 MB gzipped, and these about 10 KB. */
export const fontOf = (icons) => subsetFont(readFileSync(WHOLE_FONT), String.fromCodePoint(...Object.values(icons)));
