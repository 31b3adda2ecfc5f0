import { addBookmark, ayah, button, expect, shownText, storeSettings, tab, test } from './media.js';

const miniPlayer = (page) => page.getByTestId('mini-player').filter({ visible: true });

/** Leaves al-Fatiha playing, and Home in front. */
async function playAndGoHome(page) {
  await page.goto('/listen/recitation:31');
  await page.getByTestId('recitation:31:1').click();
  await expect(miniPlayer(page)).toBeVisible();
  await button(page, 'رجوع').click();
  await tab(page, 'الرئيسية').click();
}

test('a Reader that the player covers while it opens is whole on coming back', async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  await playAndGoHome(page);
  await tab(page, 'القرآن').click();
  // The Reader draws at once only after the warm-up has read the text.
  await page.waitForTimeout(1500);
  await button(page, /النساء/).evaluate((row) => {
    row.click();
    setTimeout(() => document.querySelector('[data-testid=mini-player] [role=button]').click(), 40);
  });
  await expect(page.getByRole('slider')).toBeVisible();
  await page.waitForTimeout(1000);
  await button(page, 'رجوع').click();
  await expect(ayah(page, '4:1')).toBeInViewport();
});

async function expectEndInSight(page) {
  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, 5000);
  await page.waitForTimeout(600);
  await expect(button(page, 'عُد إلى أول المصحف')).toBeInViewport({ ratio: 1 });
  await expect(ayah(page, '114:6')).toBeInViewport();
}

test("the last surah's end shows its button above a visit's bar", async ({ page }) => {
  await page.goto('/quran/114?visit=1');
  await expect(ayah(page, '114:1')).toBeVisible();
  await expectEndInSight(page);
});

test("the last surah's end shows its button above the mini-player", async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  await playAndGoHome(page);
  await button(page, 'أوقف مؤقتًا').click();
  await tab(page, 'القرآن').click();
  await page.getByRole('textbox').fill('114');
  await button(page, /الناس/).click();
  await expect(ayah(page, '114:1')).toBeVisible();
  await expectEndInSight(page);
});

test('whatever plays has its control on every screen', async ({ page }) => {
  await playAndGoHome(page);
  for (const section of ['الأذكار', 'الفتاوى', 'المسبحة', 'محاسبة النفس', 'ابنِ جنتك', 'التقويم الهجري']) {
    await page.getByRole('button', { name: section, exact: true }).click();
    await expect(button(page, 'رجوع')).toBeVisible();
    await expect(miniPlayer(page)).toBeInViewport({ ratio: 1 });
    await button(page, 'رجوع').click();
  }
});

test('a message leaves a waiting undo, and covers no control', async ({ page }) => {
  await addBookmark(page, '1:1', 'ملاحظتي');
  await playAndGoHome(page);
  await button(page, 'أوقف مؤقتًا').click();
  await button(page, 'تابع القراءة').click();
  await ayah(page, '1:1').click();
  await button(page, 'احذف العلامة').click();
  await button(page, 'أخفِ الآيات').click();
  await expect(shownText(page, 'اقرأ من حفظك')).toBeVisible();

  const notices = await page.getByTestId('notices').boundingBox();
  expect(notices.y + notices.height).toBeLessThanOrEqual((await miniPlayer(page).boundingBox()).y);
  await expect(page.getByTestId('notices')).toHaveCSS('position', 'relative');

  await button(page, 'رجوع').click();
  await button(page, 'تراجع').click();
  await button(page, 'كل العلامات').click();
  await expect(shownText(page, 'ملاحظتي')).toBeVisible();
});
