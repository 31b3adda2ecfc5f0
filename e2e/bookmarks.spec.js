import { addBookmark, ayah, button, expect, shownText, test, touch } from './app.js';

const row = (page) => button(page, /^سورة البقرة، الآية ٢٥٥/);

for (const [direction, from, step] of [
  ['left', 320, -20],
  ['right', 90, 20],
]) {
  test(`a swipe ${direction} deletes, and undo brings the note back`, async ({ page }) => {
    await addBookmark(page, '2:255', '<b>مراجعة</b>');
    await page.goto('/bookmarks');
    await expect(row(page)).toBeVisible();
    await touch(
      page,
      Array.from({ length: 12 }, (_, index) => ({ x: from + index * step, y: 110 })),
    );
    await expect(page.getByRole('status')).toContainText('لا توجد علامات بعد');

    await button(page, 'تراجع').click();
    await expect(row(page)).toContainText('<b>مراجعة</b>');
    await page.reload();
    await expect(row(page)).toContainText('<b>مراجعة</b>');
  });
}

test('after a swipe the next bookmark is in its place, and opens', async ({ page }) => {
  await addBookmark(page, '2:255');
  await addBookmark(page, '1:2');
  await page.goto('/bookmarks');
  const { y } = await button(page, /^سورة الفاتحة/).boundingBox();
  await touch(
    page,
    Array.from({ length: 12 }, (_, index) => ({ x: 320 - index * 20, y: y + 30 })),
  );
  await expect(button(page, /^سورة الفاتحة/)).toHaveCount(0);
  await expect(row(page)).toBeInViewport({ ratio: 1 });

  await button(page, 'تراجع').click();
  await expect(button(page, /^سورة الفاتحة/)).toBeInViewport({ ratio: 1 });
  await row(page).click();
  await expect(ayah(page, '2:255')).toBeInViewport();
});

test('a finger on a bookmark scrolls the list', async ({ page }) => {
  for (const id of ['2:255', '1:2', '112:1']) await addBookmark(page, id);
  await page.setViewportSize({ width: 390, height: 220 });
  await page.goto('/bookmarks');
  await expect(button(page, /^سورة الإخلاص/)).toBeInViewport();
  await expect(row(page)).not.toBeInViewport();
  await touch(
    page,
    Array.from({ length: 12 }, (_, index) => ({ x: 200, y: 200 - index * 12 })),
  );
  await expect(row(page)).toBeInViewport();
});

test('a short drag neither deletes nor opens, and a tap still opens', async ({ page }) => {
  await addBookmark(page, '2:255');
  await page.goto('/bookmarks');
  await row(page).hover();
  await page.mouse.down();
  await page.mouse.move(180, 110, { steps: 10 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await page.waitForTimeout(1500);
  await expect(page).toHaveURL('/bookmarks');
  await row(page).click();
  await expect(ayah(page, '2:255')).toBeInViewport();
});

test('10,000 pasted characters get a message, are not cut or lost, and harm no bookmark', async ({ page }) => {
  await addBookmark(page, '2:255', 'الأولى');
  await ayah(page, '2:255').click();
  await button(page, 'عدّل العلامة').click();
  await page.getByRole('textbox').fill('ن'.repeat(10_000));
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('الحد الأقصى ٢٠٠ حرف، وطول ملاحظتك ١٠٠٠٠');
  await expect(button(page, 'احفظ العلامة')).toBeDisabled();

  await button(page, 'إغلاق').click();
  await button(page, 'تابع الكتابة').click();
  await expect(page.getByRole('textbox')).toHaveValue('ن'.repeat(10_000));
  await page.keyboard.press('Escape');
  await button(page, 'تجاهلها').click();
  await page.goto('/bookmarks');
  await expect(row(page)).toContainText('الأولى');
});

test("an ayah's sheet edits and deletes its bookmark", async ({ page }) => {
  await addBookmark(page, '2:255', 'الأولى');
  await ayah(page, '2:255').click();
  await button(page, 'عدّل العلامة').click();
  await page.getByRole('textbox').fill('ن'.repeat(200));
  await button(page, 'احفظ العلامة').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await ayah(page, '2:255').click();
  await expect(shownText(page, 'ن'.repeat(200))).toBeVisible();
  await expect(page.getByLabel('عليها علامة')).toHaveCount(1);
  await button(page, 'احذف العلامة').click();
  await expect(page.getByLabel('عليها علامة')).toHaveCount(0);
});

test('Ctrl+Z undoes a deletion', async ({ page }) => {
  await addBookmark(page, '2:255');
  await page.goto('/bookmarks');
  await button(page, /^احذف علامة/).click();
  await expect(row(page)).toHaveCount(0);
  await page.keyboard.press('Control+z');
  await expect(row(page)).toBeVisible();
});
