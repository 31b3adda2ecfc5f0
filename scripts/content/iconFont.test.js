import { readFileSync } from 'node:fs';
import { glyphIdOf, readGlyph, readTables } from './iconFont';
import { fontOf, pickIcons, WHOLE_FONT } from './icons';

const icons = pickIcons();
const font = fontOf(icons);
const [whole, cut] = [readFileSync(WHOLE_FONT), font].map(readTables);

test('each icon in use keeps its outline and its width, and no other is left', () => {
  const codePoints = [...new Set(Object.values(icons))];
  const drawn = (tables) => codePoints.map((codePoint) => readGlyph(tables, glyphIdOf(tables, codePoint)));
  expect(codePoints.length).toBeGreaterThan(50);
  expect(drawn(cut)).toEqual(drawn(whole));
  expect(cut.maxp.readUInt16BE(4)).toBe(codePoints.length + 1);
});

test("the file's words add up to the sum that TrueType requires", () => {
  const words = Array.from({ length: font.length / 4 }, (_, index) => font.readUInt32BE(4 * index));
  expect(words.reduce((sum, word) => sum + word) % 2 ** 32).toBe(0xb1b0afba);
});

test('a character that the font lacks stops the build', () => {
  expect(() => fontOf({ letter: 0x41 })).toThrow('The icon font has no U+41');
});
