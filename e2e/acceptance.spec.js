import {
  ayah,
  button,
  expect,
  expectOnTop,
  killAndReopen,
  scrollTo,
  shownText,
  storeSettings,
  tab,
  test,
} from './app.js';
import { expectPage, hold, line, swipe, word } from './page.js';

const VIEWS = {
  'on the page': {
    // A new install starts here.
    choose() {},
    startOfSurah2: (page) => line(page, 2, 3).locator('span').last(),
    async readTo18_10(page) {
      await expectPage(page, 293);
      await swipe(page, 200);
      await expectPage(page, 294);
      await word(page, 294, '١٠').tap();
      await button(page, 'إغلاق').click();
    },
    expectAt18_10: (page) => expect(page.getByTestId('marked-18-10').first()).toBeInViewport(),
    async open36_12(page) {
      await page.goto('/page/440');
      return line(page, 440, 15).locator('span').first();
    },
  },
  'in flowing text': {
    choose: (page) => storeSettings(page, { view: 'flow' }),
    startOfSurah2: (page) => ayah(page, '2:2'),
    readTo18_10: (page) => scrollTo(page, '18:10'),
    expectAt18_10: (page) => expectOnTop(page, '18:10'),
    async open36_12(page) {
      await page.goto('/quran/36/12');
      await expectOnTop(page, '36:12');
      return ayah(page, '36:12');
    },
  },
};

for (const [where, view] of Object.entries(VIEWS)) {
  test(`check 1: a fresh install shows surah 2 offline, and no bookmarks, ${where}`, async ({
    page,
    context,
    server,
  }) => {
    await view.choose(page);
    await page.goto('/');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await page.close();
    server.close();
    await context.setOffline(true);

    // With all but the downloaded build erased, this is a first launch.
    const fresh = await context.newPage();
    const session = await context.newCDPSession(fresh);
    await session.send('Storage.clearDataForOrigin', {
      origin: server.url,
      storageTypes: 'file_systems,local_storage',
    });
    await fresh.goto('/');
    await tab(fresh, 'القرآن').click();
    await fresh.getByTestId('surah-2').click();
    await expect(view.startOfSurah2(fresh)).toBeInViewport();
    await button(fresh, 'رجوع').click();
    await button(fresh, 'العلامات').click();
    await expect(fresh).toHaveURL('/bookmarks');
    await expect(fresh.getByRole('status')).toContainText('لا توجد علامات بعد');
    await expect(shownText(fresh, 'العلامات').first()).toBeVisible();
  });

  test(`check 2: after a kill, Home continues at 18:10 and a tap lands there, ${where}`, async ({ page }) => {
    await view.choose(page);
    await page.goto('/quran');
    await page.getByRole('textbox').fill('الكهف');
    await page.getByTestId('surah-18').click();
    await view.readTo18_10(page);
    await page.waitForTimeout(1000);

    const reopened = await killAndReopen(page);
    await expect(reopened.getByTestId('continue-reading')).toContainText('سورة الكهف، الآية ١٠');
    await reopened.getByTestId('continue-reading').click();
    await view.expectAt18_10(reopened);
  });

  test(`check 3: a bookmark with a note appears, and disappears when deleted, ${where}`, async ({ page }) => {
    await view.choose(page);
    await hold(page, await view.open36_12(page));
    await button(page, 'ضع علامة').click();
    await page.getByRole('textbox').fill('review');
    await button(page, 'احفظ العلامة').click();
    await button(page, 'رجوع').click();
    await button(page, 'كل العلامات').click();

    await expect(button(page, /سورة يس، الآية ١٢.*review/)).toBeVisible();
    await button(page, 'احذف علامة سورة يس، الآية ١٢').click();
    await expect(page.getByRole('status')).toContainText('لا توجد علامات بعد');
    await page.reload();
    await expect(page.getByRole('status')).toContainText('لا توجد علامات بعد');
  });
}
