import { test } from 'node:test';
import { needsFirefox, startFirefox } from './firefox.js';
import { useTheApp } from './journey.js';
import { pageOf, text } from './page.js';
import { PLAIN_HTTP, serveSite } from './site.js';

test('Firefox', needsFirefox, async (t) => {
  const site = await serveSite(t);
  const browser = await startFirefox(t, site);
  const page = pageOf(browser, site);
  await useTheApp(t, browser, site);

  await t.test('over plain HTTP, the app asks for a secure address', async () => {
    await page.open(PLAIN_HTTP);
    await page.see(text('يحتاج التطبيق إلى عنوان آمن'));
  });
});

test('Firefox with site data blocked says what to do', needsFirefox, async (t) => {
  const site = await serveSite(t);
  const page = pageOf(await startFirefox(t, site, { 'network.cookie.cookieBehavior': 2 }), site);
  await page.open('/quran/2');
  await page.see(text('هذا المتصفح لا يتيح حفظ البيانات'));
});
