import { ayah, button, expect, test } from './app.js';

const NO_STORAGE = 'هذا المتصفح لا يتيح حفظ البيانات';

/** Each runs in the page before the app. */
const BROWSERS = {
  'has no locks': () => delete Navigator.prototype.locks,
  'has no storage manager': () => delete Navigator.prototype.storage,
  'has no private files': () => delete StorageManager.prototype.getDirectory,
  'refuses its files to a private window': () => {
    StorageManager.prototype.getDirectory = () => Promise.reject(new DOMException('Refused', 'UnknownError'));
  },
};

/** Each runs in a worker that the page makes from text, before its own code. */
const WORKERS = {
  'has no direct access to files': () => delete FileSystemFileHandle.prototype.createSyncAccessHandle,
  'has only asynchronous access to files': () => (self.FileSystemSyncAccessHandle.prototype.close = async () => {}),
};

function changeWorkers(change) {
  window.Blob = class extends Blob {
    constructor(parts) {
      super([`(${change})();`, ...parts]);
    }
  };
}

const cases = [
  ...Object.entries(BROWSERS),
  ...Object.entries(WORKERS).map(([name, change]) => [name, changeWorkers, String(change)]),
];
for (const [name, ...script] of cases) {
  test(`a browser that ${name} says what to do`, async ({ page }) => {
    await page.addInitScript(...script);
    await page.goto('/quran/2');
    await expect(page.getByRole('status')).toContainText(NO_STORAGE);
  });
}

test('once storage is allowed, a retry opens the link', async ({ page }) => {
  await page.addInitScript(() => sessionStorage.isAllowed || delete StorageManager.prototype.getDirectory);
  await page.goto('/quran/112');
  await expect(page.getByRole('status')).toContainText(NO_STORAGE);
  await page.evaluate(() => (sessionStorage.isAllowed = true));
  await button(page, 'أعد المحاولة').click();
  await expect(ayah(page, '112:1')).toBeVisible();
});

test("a host that forbids the page's own worker gets the general message", async ({ page }) => {
  await page.route('/', async (route) => {
    const headers = { 'content-type': 'text/html', 'content-security-policy': "worker-src 'self'" };
    await route.fulfill({ response: await route.fetch(), headers });
  });
  await page.goto('/');
  await expect(page.getByRole('status')).toContainText('تعذّر تشغيل التطبيق');
});

for (const [name, answer] of [
  ['does not arrive', (route) => route.abort()],
  ['is too new for the browser', (route) => route.fulfill({ contentType: 'text/javascript', body: 'new syntax here' })],
]) {
  test(`code that ${name} leaves a message`, async ({ browser, baseURL }) => {
    // A page of its own, since the usual one fails on any uncaught error.
    const page = await browser.newPage({ baseURL });
    await page.route('**/index-*.js', answer);
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('تعذّر تحميل التطبيق');
    await page.close();
  });
}

test('an error in a running app does not bring that message', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('hijri-date')).toBeVisible();
  await page.evaluate(() => dispatchEvent(new ErrorEvent('error', { message: 'late' })));
  await expect(page.getByText('تعذّر تحميل التطبيق')).toBeHidden();
});
