import { readFileSync } from 'node:fs';
import { doubleTextSize, expectAccessible, tabTo } from './access.js';
import { button, expect, shownText, storeSettings, test } from './app.js';
import { exportFile, importFile } from './storage.js';

const exactly = (page, role, name) => page.getByRole(role, { name, exact: true });
const today = (page) => page.getByTestId('hifz-today');
const advice = (page) => page.getByTestId('hifz-advice').filter({ visible: true });
const tasks = (page) => page.getByTestId(/^hifz-task-/);
const juz = (page, number) => page.getByTestId(`hifz-juz-${number}`);
const legend = (page) => page.getByTestId('hifz-legend');

test.use({ timezoneId: 'UTC' });
// Time stands still, so no notice goes before it is read.
test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2027-01-05T12:00Z')));

async function mark(page, ...names) {
  await button(page, 'سجّل ما تحفظه').click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await exactly(page, 'button', 'سجّل').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openOn(page, day) {
  await page.clock.setFixedTime(new Date(`${day}T12:00Z`));
  await page.goto('/hifz');
}

test('what is known is marked by juz, surah and page, and a mark can be undone', async ({ page }) => {
  await page.goto('/hifz');
  await expect(button(page, 'ابدأ بسورة الفاتحة')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'سجّل ما تحفظه').click();
  await exactly(page, 'checkbox', 'الجزء ٣٠').dblclick();
  await expect(exactly(page, 'checkbox', 'الجزء ٣٠')).toBeChecked();
  await expectAccessible(page);
  await exactly(page, 'radio', 'سور').click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('الفاتحة');
  await page.getByRole('checkbox', { name: 'الفاتحة' }).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alert')).toContainText('لم تُسجَّل اختياراتك');
  await expectAccessible(page);
  await exactly(page, 'button', 'سجّل').click();
  await expect(shownText(page, 'تحفظ ٢٤ صفحة من ٦٠٤')).toBeVisible();
  await expect(page.getByTestId(/^hifz-new-/)).toContainText('سورة المرسلات');
  await expectAccessible(page);

  await button(page, 'سجّل ما تحفظه').click();
  await exactly(page, 'radio', 'صفحات').click();
  await page.getByRole('textbox', { name: 'من صفحة' }).fill('۱۰');
  await page.getByRole('textbox', { name: 'إلى صفحة' }).fill('9');
  await expect(shownText(page, 'اكتب صفحة لا تسبق الأولى.')).toBeVisible();
  await expect(button(page, 'أضف إلى محفوظي')).toBeDisabled();
  await page.getByRole('textbox', { name: 'إلى صفحة' }).fill('١٢');
  await button(page, 'أضف إلى محفوظي').click();
  await expect(shownText(page, 'تحفظ ٢٧ صفحة')).toBeVisible();
  await button(page, 'تراجع').click();
  await expect(shownText(page, 'تحفظ ٢٤ صفحة')).toBeVisible();
  await page.reload();
  await expect(shownText(page, 'تحفظ ٢٤ صفحة')).toBeVisible();
});

test('a limit that is too low is named, and a long absence never takes a day over the limit', async ({ page }) => {
  await page.goto('/hifz');
  await mark(page, 'القرآن كله');
  await expect(tasks(page)).toHaveCount(10);
  await expect(advice(page)).toContainText('تحتاج إلى ٢١ صفحة في اليوم');
  await expectAccessible(page);
  await button(page, 'ارفع الحد').click();
  await expect(tasks(page)).toHaveCount(21);
  await expect(advice(page)).toHaveCount(0);

  await button(page, 'خطة الحفظ').click();
  await button(page, 'أنقص المدة').click({ clickCount: 2 });
  await expect(advice(page)).toContainText('٢٢ صفحة في اليوم لتمرّ على حفظك كله في ٢٨ يومًا');
  await expectAccessible(page);
  await exactly(page, 'radio', 'جزءان').click();
  await expect(advice(page)).toHaveCount(0);
  await page.waitForFunction(() => JSON.parse(localStorage.settings).hifz.dailyLimit === 40);

  await openOn(page, '2027-04-05');
  await expect(tasks(page)).toHaveCount(40);
  await expect(advice(page)).toContainText('تأخرت مراجعة ٥٦٤ صفحة');
});

test("a page that is rated ends the day's list, and its slip brings it back the next day", async ({ page }) => {
  await storeSettings(page, { hifz: { portion: 0 } });
  await page.goto('/hifz');
  await mark(page, 'الجزء ٣٠');
  await button(page, 'ابدأ المراجعة').click();
  await button(page, 'اكشف كلمة').click();
  await button(page, 'أخطأت في آخر كلمة').click();
  await button(page, 'أنهيت').click();
  await exactly(page, 'button', 'جيد').dblclick();
  await expect(page.getByRole('status').filter({ hasText: 'سُجّلت، وتمّ' })).toBeAttached();
  await exactly(page, 'button', 'رجوع').click();
  await expect(today(page)).toContainText('أتممت ورد اليوم');
  await expect(tasks(page)).toHaveAccessibleName(/٥٨٢.*تمّت/);
  await expectAccessible(page);

  await openOn(page, '2027-01-06');
  await expect(tasks(page)).toHaveText([/٥٨٢/, /٥٨٣/]);
  await button(page, 'خريطة الحفظ').click();
  await juz(page, 30).click();
  await expect(page.getByTestId('hifz-page-582')).toHaveAccessibleName(/ضعيفة، للمراجعة/);
  await page.getByTestId('hifz-page-582').click();
  await button(page, 'سمّع الصفحة').click();
  await expect(page).toHaveURL(/hifz\/page\/582/);
});

test('the mistakes of an earlier release are offered with nothing memorized', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-06-01T12:00Z'));
  await page.goto('/backup');
  await importFile(page, readFileSync('test/fixtures/format-6/backup.json', 'utf8'));
  await expect(shownText(page, 'استُعيدت نسخة')).toBeVisible();
  await page.goto('/hifz');
  await button(page, 'اختبار في أخطائك').click();
  await button(page, 'راجع أخطائي').click();
  await expect(page.getByTestId('quiz-choice').first()).toBeVisible();
});

test('the map says each state in words and shapes, and works by keyboard', async ({ page }) => {
  await page.goto('/hifz/map');
  await mark(page, 'الجزء ٣٠');
  await expect(page.getByTestId(/^hifz-juz-/)).toHaveCount(30);
  await expect(juz(page, 30)).toHaveAccessibleName('الجزء ٣٠، محفوظة: ٢٢، للمراجعة: ١');
  await expect(legend(page)).toContainText('غير محفوظة: ٥٨١');
  const shapes = await legend(page)
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  expect(new Set(shapes).size).toBe(5);
  await expectAccessible(page);

  await tabTo(page, juz(page, 30));
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('hifz-page-582')).toHaveAccessibleName(/٥٨٢، للمراجعة/);
  await expectAccessible(page);
  await tabTo(page, page.getByTestId('hifz-page-583'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('لم تُراجَع بعد.');
  await expectAccessible(page);
  await tabTo(page, button(page, 'أزل من محفوظي'), 6);
  await page.keyboard.press('Enter');
  await expect(juz(page, 30)).toHaveAccessibleName(/غير محفوظة: ١$/);
  await expect(juz(page, 30)).toBeFocused();
});

test('at 320 px and with doubled text, nothing is wider than the screen', async ({ page }) => {
  const expectNoOverflow = () =>
    expect
      .poll(() =>
        page
          .locator('[role=button], [role=checkbox], [role=radio], [dir=auto]')
          .filter({ visible: true })
          .evaluateAll((all) =>
            all
              .filter((one) => one.getBoundingClientRect().left < -1 || one.scrollWidth > one.clientWidth + 1)
              .map((one) => one.textContent),
          ),
      )
      .toEqual([]);
  await doubleTextSize(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/hifz');
  await mark(page, 'القرآن كله');
  await expect(today(page)).toBeVisible();
  await expectNoOverflow();
  await page.goto('/hifz/map');
  await juz(page, 30).click();
  await expect(page.getByTestId('hifz-page-604')).toBeVisible();
  await expectNoOverflow();
  await page.goto('/hifz/settings');
  await expect(advice(page)).toBeVisible();
  await expectNoOverflow();
});

test('"clear all" forgets the pages and the plan, and a backup brings both back', async ({ page }) => {
  await storeSettings(page, { hifz: { dailyLimit: 1, portion: 0 } });
  await page.goto('/hifz');
  await mark(page, 'الجزء ٢٩', 'الجزء ٣٠');
  await expect(tasks(page)).toHaveCount(1);
  await page.goto('/me');
  await button(page, 'النسخ الاحتياطي').click();
  const file = await exportFile(page);
  await button(page, 'رجوع').click();
  await button(page, 'امسح كل بياناتي').click();
  await button(page, 'امسح نهائيًا').click();
  await expect(shownText(page, 'مُسحت كل بياناتك')).toBeVisible();
  expect(await page.evaluate(() => JSON.parse(localStorage.settings ?? '{}').hifz?.dailyLimit)).not.toBe(1);
  await page.evaluate(() => (localStorage.settings ??= '{}'));
  await page.goto('/hifz');
  await mark(page, 'الجزء ٢٨');
  await expect(shownText(page, 'تحفظ ٢٠ صفحة')).toBeVisible();

  await page.goto('/backup');
  await importFile(page, file);
  await expect(shownText(page, 'استُعيدت نسخة')).toBeVisible();
  await page.goto('/hifz');
  await expect(shownText(page, 'تحفظ ٦٣ صفحة')).toBeVisible();
  await expect(advice(page)).toContainText('حدّك اليومي لا يكفي');
});
