import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import * as fc from 'fast-check';
import { readSheet } from '../scripts/lib/sheet.js';
import { mp3Of, operator, PNG } from '../test/backend.js';
import { readRecordings } from './publish/recordings.js';

const FILES = { 'a.mp3': mp3Of(1), 'الجمعة/أولى.mp3': mp3Of(2), 'face.png': PNG };
const HEADER = 'file,title,section,speaker';

/** Gives the function that reads a sheet, and what it has warned of. */
function reader(t) {
  const disk = operator(t, FILES);
  const warnings = [];
  t.mock.method(console, 'warn', (line) => warnings.push(line));
  const read = async (content, encoding) =>
    (await readRecordings(disk.folder, disk.put(disk.csv, content), encoding)).recordings;
  return { read, warnings };
}

test('a sheet gives the same list however it was saved', async (t) => {
  const { read } = reader(t);
  const plain = 'file,title,section,speaker\nالجمعة/أولى.mp3,"أ, ب",sermon,خطيب';
  const expected = await read(plain);
  assert.equal(expected[0].title, 'أ, ب');
  for (const saved of [
    '\ufeffsep=;\r\nخطب الشهر;;\r\n\r\nالعنوان;ملاحظة;القِسم;المتحدث;الملف\r\n أ,\u00a0 ب ;x;خطبة;\u200fخطيب;.\\الجمعة\\أولى.MP3\r\n;;;;\r\n',
    'File Name\tTITLE\tSection\tSpeaker\rالجمعة/أولى.mp3\tأ, ب\tSermon \tخطيب'.normalize('NFD'),
  ]) {
    assert.deepEqual(await read(saved), expected);
  }
  const utf16 = Buffer.from(plain, 'utf16le');
  assert.deepEqual(await read(utf16, 'utf-16'), expected);
  await assert.rejects(read(utf16), /CSV UTF-8/);
  await assert.rejects(
    read('name,section\na.mp3,sermon'),
    /no header row with the columns file, title, section. No heading stands for file, title/,
  );
  await assert.rejects(read(`${plain}\na.mp3,"ع,sermon`), /row 3: a quotation mark/);
});

test('any quoted cell comes back as it was typed', async (t) => {
  const disk = operator(t);
  const cell = fc.string({ unit: fc.constantFrom(...'ابx1,;|"\''), minLength: 1 });
  const sheets = fc.asyncProperty(fc.array(fc.tuple(cell, cell)), fc.constantFrom(...',;\t'), async (rows, mark) => {
    const lines = [['one', 'two'], ...rows].map((row) =>
      row.map((text) => `"${text.replaceAll('"', '""')}"`).join(mark),
    );
    const found = await readSheet(disk.put(disk.csv, lines.join('\r\n')), {
      columns: { one: [], two: [] },
      required: ['one', 'two'],
    });
    assert.deepEqual(
      found.map(({ cells }) => [cells.one, cells.two]),
      rows,
    );
  });
  await fc.assert(sheets, { seed: 1, numRuns: 60 });
});

test('headings are understood as people word them', async (t) => {
  const { read, warnings } = reader(t);
  const row = '\na.mp3,عنوان,sermon,خطيب,سلسلة,face.png,face.png';
  const expected = await read(`${HEADER},series,thumbnail,photo${row}`);
  for (const header of [
    'اسم الملف,عنوان الخطبة,القسم,اسم الخطيب,اسم السلسلة,صورة الغلاف,صورة الخطيب',
    'مسار الملف,العنوان,اسم القسم,إسم الشيخ,عنوان السلسله,الصورة المصغّرة,صورة المحاضر',
    'file_name,Title,Section,Speaker Name,series-name,Cover image,Speaker photo',
  ]) {
    assert.deepEqual(await read(header + row), expected);
  }
  assert.deepEqual(warnings, []);
  await assert.rejects(read(`${HEADER},اسم الخطيب`), /two speaker columns: "speaker" and "اسم الخطيب"/);
});

test('a column that holds something and is not used is named', async (t) => {
  const { read, warnings } = reader(t);
  assert.equal((await read(`${HEADER},التاريخ,,فارغ,\na.mp3,ع,sermon,خطيب,1446,س,,`)).length, 1);
  assert.equal(warnings.length, 2);
  assert.match(warnings[0], /the column "التاريخ" is not used/);
  assert.match(warnings[1], /column 6, which has no heading, is not used/);
});

test('a byte order mark decides the encoding, whatever the option says', async (t) => {
  const { read } = reader(t);
  const text = `\ufeff${HEADER}\r\na.mp3,خطبة الجمعة,sermon,خطيب\r\n`.replaceAll(',', '\t');
  for (const bytes of [Buffer.from(text), Buffer.from(text, 'utf16le'), Buffer.from(text, 'utf16le').swap16()]) {
    for (const encoding of [undefined, 'windows-1256', 'utf-16']) {
      assert.equal((await read(bytes, encoding))[0].title, 'خطبة الجمعة');
    }
  }
  await assert.rejects(read(text, 'arabic-windows'), /"arabic-windows" is not an encoding/);
});

test('a sheet in the wrong encoding is refused, and in the right one is read', async (t) => {
  const { read } = reader(t);
  const sheetOf = (title) => `${HEADER}\na.mp3,${title},sermon,Ali`;
  const in1256 = createSinglebyteEncoder('windows-1256');
  for (const title of ['خطبة الجمعة', 'الحفظ، فقط؟', '«الصبر» 2', 'Café']) {
    assert.equal((await read(in1256(sheetOf(title)), 'windows-1256'))[0].title, title);
    await assert.rejects(read(in1256(sheetOf(title))), /row 2: .* is garbled/);
  }
  await assert.rejects(read('الملف,العنوان,القسم', 'windows-1256'), /no header row.* garbled/);
  const titles = fc.string({ unit: fc.constantFrom(...'ابطظيةَّ،؟«éЖ’ﷺ🕌'), minLength: 1 });
  const misread = fc.asyncProperty(titles, async (title) => {
    const sheet = sheetOf(`1 ${title}`);
    await assert.rejects(read(sheet, 'windows-1256'), /row 2: .* is garbled/);
    await assert.rejects(read(new TextDecoder('windows-1256').decode(Buffer.from(sheet))), /row 2: .* is garbled/);
  });
  await fc.assert(misread, { seed: 1, numRuns: 60 });
});

test('a million empty rows cost little and keep their numbers, and too many full ones are refused', async (t) => {
  const { read } = reader(t);
  const started = process.cpuUsage();
  for (const empty of ['\n', ' \r\n', ';;\n']) {
    const gap = empty.repeat(500_000);
    await assert.rejects(read(`${gap}file;title;section\n${gap}a.mp3;;sermon`), /row 1000002: it has no title/);
  }
  // Parsed one by one, each sheet's rows take most of a minute.
  assert.ok(process.cpuUsage(started).user < 20e6);
  await assert.rejects(read(`${HEADER}\n\n\na.mp3,"ع`), /row 4: a quotation mark/);
  await assert.rejects(read(`${HEADER}\n${'a,b,c,d\n'.repeat(1e6)}`), /over 50000 rows/);
});
