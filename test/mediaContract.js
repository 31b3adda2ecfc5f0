import assert from 'node:assert/strict';
import { get } from './backend.js';

/** What the app relies on, whether the backend or nginx serves this MP3. */
export async function checkMediaContract(url, bytes) {
  const size = bytes.length;
  const whole = await get(url, { origin: 'http://localhost:1' });
  assert.equal(whole.status, 200);
  assert.ok(whole.body.equals(bytes));
  assert.equal(whole.headers['content-type'], 'audio/mpeg');
  assert.equal(whole.headers['accept-ranges'], 'bytes');
  assert.equal(whole.headers['access-control-allow-origin'], '*');
  assert.match(whole.headers['access-control-expose-headers'], /Content-Range, ETag/);
  assert.match(whole.headers['cache-control'], /immutable/);
  const { etag } = whole.headers;
  assert.match(etag, /^"/);

  const head = await get(url, {}, 'HEAD');
  assert.deepEqual([head.status, head.headers['content-length'], head.headers.etag], [200, String(size), etag]);

  for (const [range, start, end] of [
    ['0-0', 0, 0],
    [`100-${size - 100}`, 100, size - 100],
    ['1000-', 1000, size - 1],
    ['-500', size - 500, size - 1],
    [`${size - 1}-${size * 2}`, size - 1, size - 1],
  ]) {
    const part = await get(url, { range: `bytes=${range}`, 'if-range': etag });
    assert.deepEqual([part.status, part.headers['content-range']], [206, `bytes ${start}-${end}/${size}`]);
    assert.ok(part.body.equals(bytes.subarray(start, end + 1)), range);
  }

  const changed = await get(url, { range: 'bytes=10-', 'if-range': '"older"' });
  assert.deepEqual([changed.status, changed.body.length], [200, size]);
  // Without its own cache-control, fetch adds no-cache to a conditional request.
  assert.equal((await get(url, { 'if-none-match': etag, 'cache-control': 'max-age=0' })).status, 304);
  const past = await get(url, { range: `bytes=${size}-` });
  assert.deepEqual([past.status, past.headers['content-range']], [416, `bytes */${size}`]);
  assert.equal(past.headers['access-control-allow-origin'], '*');

  const asking = { 'access-control-request-method': 'GET', 'access-control-request-headers': 'if-range' };
  const preflight = await get(url, { origin: 'http://localhost:1', ...asking }, 'OPTIONS');
  assert.deepEqual([preflight.status, preflight.headers['access-control-allow-headers']], [204, 'if-range']);
}
