import { expectAccessible, tabTo } from './access.js';
import { ayah, button, expect, shownText, test } from './app.js';

const result = (page, id) => page.getByTestId(`result-${id}`).filter({ visible: true });

async function choose(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

test("on a small phone, the longest ayah's sheet leads to its meanings, any word, its root and a visit", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/quran/2/282');
  await ayah(page, '2:282').click({ position: { x: 150, y: 20 } });
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'معاني الكلمات')).toContainText('١٤ معنًى');
  await expect(button(sheet, 'استمع من هنا')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await choose(page, button(sheet, 'معاني الكلمات'));
  await expect(sheet.getByTestId('meaning')).toHaveCount(14);
  await expectAccessible(page);
  await choose(page, sheet.getByRole('radio', { name: 'كل الكلمات' }));
  await expect(sheet.getByTestId(/^word-/)).toHaveCount(128);
  await expectAccessible(page);

  await button(sheet, 'سفيها، لها شرح').click();
  await expect(sheet.getByTestId('chosen-word')).toBeInViewport();
  await expect(sheet.getByTestId('meaning')).toHaveText(/^م\p{M}*ب\p{M}*ذ\p{M}*ر/u);
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await expect(button(sheet, 'الجذر')).toContainText('س ف ه');
  await expectAccessible(page);

  await choose(page, button(sheet, 'الجذر'));
  await expect(page).toHaveURL(`/root/${encodeURIComponent('سفه')}`);
  await expect(result(page, '2:13').getByTestId('match')).toHaveCount(2);
  await expectAccessible(page);
  await choose(page, result(page, '2:13'));
  await expect(page).toHaveURL('/quran/2/13?visit=1');
  await expect(shownText(page, 'موضع قراءتك لم يتغير')).toBeVisible();
});

test('search offers the root of a word that the mushaf lacks, and none for a phrase', async ({ page }) => {
  await page.goto('/search?q=يصبرون');
  await expect(button(page, 'الجذر')).toHaveText(/ص\sب\sر٩٣ آية/);
  await expectAccessible(page);
  await button(page, 'الجذر').dblclick();
  await expect(shownText(page, '١٠٣ مواضع في ٩٣ آية')).toBeVisible();
  await page.goBack();
  await page.getByRole('textbox').fill('فصبر جميل');
  await expect(result(page, '12:18')).toBeVisible();
  await expect(button(page, 'الجذر')).toHaveCount(0);
});

test('an ayah lists the hadiths and fatwas that quote it, and each opens', async ({ page }) => {
  await page.goto('/quran/2/187');
  await ayah(page, '2:187').click({ position: { x: 150, y: 20 } });
  await expect(button(page, 'أحاديث وفتاوى')).toContainText(/أحاديث، فتويان$/);
  await choose(page, button(page, 'أحاديث وفتاوى'));
  await expect(page).toHaveURL('/quoting/2/187');
  await expect(button(page, 'الحديث ١٩١٥')).toBeVisible();
  await expectAccessible(page);
  await choose(page, button(page, 'الحديث ١٩١٥'));
  await expect(page.getByRole('link', { name: /الآية ١٨٧ من سورة البقرة$/ }).first()).toBeVisible();
  await page.goBack();
  await choose(page, page.getByTestId(/^fatwa:/).first());
  await expect(page).toHaveURL(/library\/fatwa\/fatwa/);
});
