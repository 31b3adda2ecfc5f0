import * as fc from 'fast-check';
import { downloadStrings } from '../../downloads/strings';
import { checkReply, extensionOf, ifRangeOf, isMarkup, isSameFile } from './rules';

test.each([
  ['https://server7.example/shur/001.mp3', 'https://cdn.example/audio/saud-shuraim/r1/001.mp3', true],
  ['http://cdn.example/a//001.mp3', 'https://CDN.example/a/001.mp3?token=1', true],
  ['https://cdn.example/درس 1.mp3', 'https://cdn.example/%D8%AF%D8%B1%D8%B3%201.mp3', true],
  ['https://cdn.example/audio/one/r1/001.mp3', 'https://cdn.example/audio/other/r1/001.mp3', false],
  ['https://server7.example/shur/001.mp3', 'https://cdn.example/shur/002.mp3', false],
  ['https://cdn.example/100%.mp3', 'http://hotspot.example/', false],
])('%s redirected to %s is the same file: %s', (asked, reached, expected) => {
  expect(isSameFile(asked, reached)).toBe(expected);
});

test('any address gives a plain extension', () => {
  expect(extensionOf('https://cdn.example/a.M4A?x=.mp3')).toBe('m4a');
  const address = fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true }));
  fc.assert(fc.property(address, (url) => /^[a-z0-9]{3,4}$/.test(extensionOf(url))));
});

test('a resume goes on only from the right byte of the same edition', () => {
  const url = 'https://cdn.example/001.mp3';
  const kept = { version: '"a"', totalBytes: 1000, offset: 400 };
  const judge = (headers) =>
    checkReply(
      url,
      { status: 206, addresses: [url], headers: { etag: '"a"', 'content-length': '600', ...headers } },
      kept,
    );
  expect(judge({})).toEqual({ version: '"a"', totalBytes: 1000 });
  expect(judge({ 'content-range': 'bytes 0-599/1000' })).toBeNull();
  expect(judge({ 'content-length': '100' })).toBeNull();
  expect(judge({ etag: undefined })).toBeNull();
});

test('markup is recognised behind a byte-order mark and blank lines', () => {
  expect(isMarkup([...Buffer.from('\ufeff\r\n <html>')])).toBe(true);
  expect(isMarkup([0xff, 0xfb, 0x3c])).toBe(false);
});

test.each([
  [1, '١ ك.ب'],
  [353_733, '٣٥٤ ك.ب'],
  [999_999, '١ م.ب'],
  [12_540_000, '١٢٫٥ م.ب'],
  [211_400_000, '٢١١ م.ب'],
  [1_250_000_000, '١٫٣ غ.ب'],
])('%i bytes read %s', (bytes, expected) => {
  expect(downloadStrings('arabic').status({ state: 'done', bytes }).replace('\u00a0', ' ')).toBe(expected);
});

test.each([
  ['"abc" Tue, 05 Jan 2027 10:00:00 GMT', '"abc"'],
  ['W/"abc" Tue, 05 Jan 2027 10:00:00 GMT', 'Tue, 05 Jan 2027 10:00:00 GMT'],
  ['W/"abc"', undefined],
  [null, undefined],
])('If-Range for the version %s is %s', (version, expected) => {
  expect(ifRangeOf({ version })).toBe(expected);
});
