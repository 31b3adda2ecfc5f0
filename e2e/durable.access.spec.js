import { expectAccessible, tabTo } from './access.js';
import { button, expect, test } from './app.js';
import { backupOf } from './storage.js';

test('a backup is exported, refused and imported by keyboard, and each outcome is announced', async ({ page }) => {
  // Playwright starts catching pickers only a moment after its first listener, and a key press is quicker.
  page.on('filechooser', () => {});
  await page.addInitScript(() => (localStorage.readingPlace ??= '{"surah":18,"ayah":53}'));
  await page.goto('/backup');
  const [exporter, importer] = [button(page, 'صدّر بياناتي'), button(page, 'اختر ملف النسخة')];
  await expect(exporter).toBeVisible();
  await expectAccessible(page);

  await tabTo(page, exporter);
  await Promise.all([page.waitForEvent('download'), page.keyboard.press('Enter')]);
  await expect(page.getByRole('alert')).toContainText('أُنشئ ملف النسخة');
  await expect(exporter).toBeFocused();

  await tabTo(page, importer);
  async function choose(text) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.keyboard.press('Enter')]);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }
  await choose('{}');
  await expect(page.getByRole('alert').last()).toContainText('ليس نسخة من هذا التطبيق');
  await expect(importer).toBeFocused();
  await expectAccessible(page);

  await choose(await backupOf(3, 5));
  await tabTo(page, page.getByRole('radio', { name: 'في الجهاز' }));
  await expectAccessible(page);
  await tabTo(page, button(page, 'استعد هذه النسخة'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').last()).toContainText('استُعيدت نسخة');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(importer).toBeFocused();
});
