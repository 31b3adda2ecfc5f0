import { after, before, describe, test } from 'node:test';
import { fileAccessStandIn } from './fileAccess.js';
import { useTheApp } from './journey.js';
import { pageOf, text } from './page.js';
import { PLAIN_HTTP, serveSite } from './site.js';
import { needsWebKit, startDisplay, startWebKit } from './webkit.js';

/** Safari has these on, and WebKitGTK has them off. */
const STORAGE = ['StorageAPI', 'StorageAPIEstimate', 'FileSystem', 'AccessHandle'];
const NO_STORAGE = text('هذا المتصفح لا يتيح حفظ البيانات');

describe('WebKit', needsWebKit, () => {
  let display;
  before(async () => (display = await startDisplay()));
  after(() => display.stop());

  test('with a stand-in for direct file access', async (t) => {
    const site = await serveSite(t, fileAccessStandIn());
    const browser = await startWebKit(t, site, display, STORAGE);
    await useTheApp(t, browser, site);
  });

  test('as it comes, it says what to do', async (t) => {
    const site = await serveSite(t);
    const page = pageOf(await startWebKit(t, site, display), site);
    await page.open('/quran/2');
    await page.see(NO_STORAGE);
    await page.open(PLAIN_HTTP);
    await page.see(text('يحتاج التطبيق إلى عنوان آمن'));
  });

  // When this fails, Debian's WebKitGTK has gained direct access: drop this test and the stand-in.
  test('with files that SQLite cannot use, it says what to do', async (t) => {
    const site = await serveSite(t);
    const page = pageOf(await startWebKit(t, site, display, STORAGE), site);
    await page.open('/quran/2');
    await page.see(NO_STORAGE);
  });
});
