import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { test as withBackend } from './backend.js';
import { button, expect, recitationPath, shownText, test } from './media.js';

const segment = (page, name) => page.getByRole('radio', { name });

async function press(page, control, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

async function checkSheet(page, opener, shown) {
  await press(page, opener);
  await expect(page.getByRole('dialog').getByText(shown).first()).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
}

test('every level of Listen is accessible, and a filter says how much it found', async ({ page }) => {
  await page.goto('/listen');
  for (const [name, shown] of [
    ['الخطب', page.getByTestId(/^speaker:/)],
    ['التفسير', page.getByTestId(/^tafsir:/)],
    ['الفتاوى', page.getByTestId(/^ruling:/)],
    ['التلاوات', page.getByTestId(/^reciter:/)],
  ]) {
    await segment(page, name).press('Space');
    await expect(shown.first()).toBeVisible();
    await expectAccessible(page);
  }
  await tabTo(page, page.getByRole('textbox'));
  await page.keyboard.insertText('عبد الباسط');
  await expect(page.locator('[aria-live=polite]', { hasText: 'نتيجة واحدة' })).toBeVisible();
  await press(page, button(page, /^عبدالباسط عبدالصمد، /));
  await expect(page.getByTestId('recitation:53')).toBeVisible();
  await expectAccessible(page);
});

test('the keyboard plays a surah and works the whole player', async ({ page }) => {
  await page.goto('/player');
  await expect(shownText(page, 'لا يوجد مقطع قيد التشغيل')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/listen/recitation:31');
  await checkSheet(page, button(page, 'نزّل الكل'), 'ابدأ التنزيل');
  await press(page, button(page, 'شغّل: سورة الفاتحة'));
  await button(page, 'افتح المشغّل: سورة الفاتحة، سعود الشريم').press('Enter');
  await press(page, page.getByRole('switch', { name: 'تكرار المقطع' }), 'Space');
  await expect(page.getByRole('switch', { name: 'تكرار المقطع' })).toBeChecked();

  // While it has the focus, the slider has something new to say only after a key.
  const slider = page.getByRole('slider', { name: 'موضع التشغيل' });
  await slider.press('Home');
  await expect(shownText(page, /^٠:٠[٢-٩]$/)).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuetext', 'في البداية، من ٣٧ ثانية');
  await press(page, page.getByRole('button', { name: 'أوقف مؤقتًا', exact: true }));
  await slider.press('Home');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuenow', '10');
  await expect(page.getByRole('region', { name: 'الآية المتلوّة' })).toContainText('الآية ٣: الرحمن الرحيم');
  await expectAccessible(page);

  await checkSheet(page, button(page, 'مؤقّت النوم'), 'عند نهاية المقطع');
  await button(page, 'غيّر القارئ').focus();
  await checkSheet(page, button(page, 'غيّر القارئ'), 'اختيارك الحالي');
});

test('Downloads is accessible when empty, and with every state of a file', async ({ page, media }) => {
  await page.goto('/downloads');
  await expect(shownText(page, 'لا توجد تنزيلات بعد')).toBeVisible();
  await expectAccessible(page);

  media.misbehave(recitationPath('shuraim', 2), { noCors: true });
  media.put(recitationPath('shuraim', 3), Buffer.alloc(10_000));
  media.misbehave(recitationPath('shuraim', 3), { holdAt: 1000 });
  await page.goto('/listen/recitation:31');
  for (const surah of ['الفاتحة', 'البقرة', 'آل عمران']) await press(page, button(page, `نزّل سورة ${surah}`));
  await expect(button(page, 'احذف تنزيل سورة الفاتحة')).toBeVisible();
  await expect(button(page, 'أعد تنزيل سورة البقرة')).toBeVisible();
  await button(page, 'شغّل: سورة البقرة').press('Enter');
  await expect(page.getByTestId('mini-player').getByRole('alert')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/downloads');
  await expect(page.locator('[aria-live=polite]', { hasText: 'اكتمل ١ من ٣' })).toBeVisible();
  await expectAccessible(page);
  await checkSheet(page, button(page, 'احذف الكل: سعود الشريم'), 'هل تريد حذف تنزيلات سعود الشريم؟');

  // The focus outlives a row, a closed player and a deletion.
  const focused = page.locator('[data-page] :focus, [data-page]:focus');
  await press(page, button(page, 'ألغِ تنزيل سورة آل عمران'));
  await expect(focused).toHaveCount(1);
  await press(page, button(page, 'شغّل سورة الفاتحة'));
  await press(page, button(page, 'أغلق المشغّل'));
  await expect(focused).toHaveCount(1);
  await press(page, button(page, 'احذف الكل'));
  await press(page, page.getByRole('button', { name: 'احذف', exact: true }));
  await expect(focused).toHaveCount(1);
});

test('at 200% on a small phone, the list has room and the pause button needs no scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  await page.goto('/listen/recitation:31');
  await page.getByTestId('recitation:31:1').evaluate((row) => row.scrollIntoView());
  await expect(page.getByTestId('recitation:31:5')).toBeInViewport({ ratio: 0.99 });
  await button(page, 'شغّل: سورة الفاتحة').click();
  await button(page, 'افتح المشغّل').click();
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByRole('button', { name: 'أوقف مؤقتًا', exact: true }).last()).toBeInViewport({ ratio: 0.99 });
});

withBackend('Watch and its player are accessible, online and offline', async ({ page, context, backend }) => {
  await backend.publish('flower.mp4,تفتّح زهرة الربيع,advice,متحدث تجريبي,picture.png,');
  await page.goto('/watch');
  await expect(button(page, 'ابدأ من الحلقة الأولى')).toBeVisible();
  await expectAccessible(page);
  await press(page, segment(page, 'النصائح'), 'Space');
  const video = button(page, 'شاهد: تفتّح زهرة الربيع');
  await expect(video).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('أنت غير متصل');
  await expectAccessible(page);

  await press(page, video);
  await expect(shownText(page, 'غير متاح دون اتصال')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await expectAccessible(page);
});
