// Cuts the icon library's TrueType font down to the icons in use. It is for that font alone, which has no shaping.

/** @typedef {Record<string, Buffer>} Tables */

const CHECKSUM_BASE = 0xb1b0afba;
const [LONG_OFFSETS, NO_GLYPH_NAMES] = [1, 0x0003_0000];
/** The format of the character map that covers all of Unicode. */
const GROUPS = 12;

/** @param {number[]} values Each as four bytes. */
const words = (...values) => Buffer.from(values.flatMap((value) => [value >>> 24, value >>> 16, value >>> 8, value]));
/** @param {Buffer} bytes */
const padded = (bytes) => Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3)]);

/** @param {Buffer} bytes */
function checksumOf(bytes) {
  let sum = 0;
  for (let at = 0; at < bytes.length; at += 4) sum = (sum + bytes.readUInt32BE(at)) >>> 0;
  return sum;
}

/** @type {(font: Buffer) => Tables} Copies, which may be changed. */
export function readTables(font) {
  const entries = Array.from({ length: font.readUInt16BE(4) }, (_, index) => {
    const at = 12 + 16 * index;
    const [start, length] = [font.readUInt32BE(at + 8), font.readUInt32BE(at + 12)];
    return [font.toString('latin1', at, at + 4), Buffer.from(font.subarray(start, start + length))];
  });
  return Object.fromEntries(entries);
}

/** @type {(tables: Tables) => Buffer} */
function writeTables(tables) {
  const tags = Object.keys(tables).sort();
  const depth = Math.floor(Math.log2(tags.length));
  const range = 16 * 2 ** depth;
  const header = words(0x0001_0000, (tags.length << 16) | range, (depth << 16) | (16 * tags.length - range));
  tables.head.writeUInt32BE(0, 8);
  const bodies = tags.map((tag) => padded(tables[tag]));
  const starts = startsOf(bodies, header.length + 16 * tags.length);
  const directory = tags.flatMap((tag, index) => [
    Buffer.from(tag, 'latin1'),
    words(checksumOf(bodies[index]), starts[index], tables[tag].length),
  ]);
  const font = Buffer.concat([header, ...directory, ...bodies]);
  font.writeUInt32BE((CHECKSUM_BASE - checksumOf(font)) >>> 0, starts[tags.indexOf('head')] + 8);
  return font;
}

/** @type {(pieces: Buffer[], first: number) => number[]} Where each begins, and then where the last ends. */
const startsOf = (pieces, first) =>
  pieces.reduce((starts, { length }, at) => [...starts, starts[at] + length], [first]);

/** @param {Buffer} cmap Where its map of all Unicode begins. It is the last, so it can be replaced by a shorter one. */
function groupsStart(cmap) {
  const starts = Array.from({ length: cmap.readUInt16BE(2) }, (_, index) => cmap.readUInt32BE(8 + 8 * index));
  const start = Math.max(...starts);
  if (cmap.readUInt16BE(start) !== GROUPS) throw new Error("The icon font's last map is not of all Unicode");
  return start;
}

/** @type {(tables: Tables, codePoint: number) => number} */
export function glyphIdOf({ cmap }, codePoint) {
  for (let at = groupsStart(cmap) + 16; at < cmap.length; at += 12) {
    const [first, last, id] = [0, 4, 8].map((field) => cmap.readUInt32BE(at + field));
    if (codePoint >= first && codePoint <= last) return id + codePoint - first;
  }
  throw new Error(`The icon font has no U+${codePoint.toString(16)}`);
}

/** @type {(tables: Tables, id: number) => { outline: Buffer, metrics: Buffer }} */
export function readGlyph({ head, hhea, hmtx, loca, glyf }, id) {
  if (head.readUInt16BE(50) !== LONG_OFFSETS || id >= hhea.readUInt16BE(34)) {
    throw new Error('The icon font shortens its offsets or its widths');
  }
  const outline = glyf.subarray(loca.readUInt32BE(4 * id), loca.readUInt32BE(4 * id + 4));
  if (outline.length > 0 && outline.readInt16BE(0) < 0) throw new Error(`Icon ${id} is made of other icons`);
  return { outline: padded(outline), metrics: hmtx.subarray(4 * id, 4 * id + 4) };
}

/** @type {(font: Buffer, codePoints: number[]) => Buffer} */
export function keepOnly(font, codePoints) {
  const tables = readTables(font);
  const kept = [...new Set(codePoints)].sort((a, b) => a - b);
  // Glyph 0 stands for a missing character.
  const glyphs = [0, ...kept.map((codePoint) => glyphIdOf(tables, codePoint))].map((id) => readGlyph(tables, id));
  const outlines = glyphs.map(({ outline }) => outline);
  const groups = words(...kept.flatMap((codePoint, index) => [codePoint, codePoint, index + 1]));
  const otherMaps = tables.cmap.subarray(0, groupsStart(tables.cmap));
  tables.maxp.writeUInt16BE(glyphs.length, 4);
  tables.hhea.writeUInt16BE(glyphs.length, 34);
  return writeTables({
    ...tables,
    cmap: Buffer.concat([otherMaps, words(GROUPS << 16, 16 + groups.length, 0, kept.length), groups]),
    glyf: Buffer.concat(outlines),
    loca: words(...startsOf(outlines, 0)),
    hmtx: Buffer.concat(glyphs.map(({ metrics }) => metrics)),
    post: Buffer.concat([words(NO_GLYPH_NAMES), tables.post.subarray(4, 32)]),
  });
}
