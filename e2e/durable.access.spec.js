import { expectAccessible, tabTo } from './access.js';
import { button, expect, test } from './app.js';
import { backupOf } from './storage.js';

test('a backup is exported, refused and imported by keyboard, and each outcome is announced', async ({ page }) => {
  // Playwright starts catching pickers only a moment after its first listener, and a key press is quicker.
  page.on('filechooser', () => {});
  await page.goto('/backup');
  const [exporter, importer] = [button(page, 'صدّر بياناتي'), button(page, 'اختر ملف النسخة')];
  await expect(exporter).toBeVisible();
  await expectAccessible(page);

  await tabTo(page, exporter);
  await Promise.all([page.waitForEvent('download'), page.keyboard.press('Enter')]);
  await expect(page.getByRole('alert')).toContainText('أُنشئ ملف النسخة');
  await expect(exporter).toBeFocused();

  await tabTo(page, importer);
  for (const [text, outcome] of [
    ['{}', 'ليس نسخة من هذا التطبيق'],
    [await backupOf(3, 1), 'استُعيدت نسخة'],
  ]) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.keyboard.press('Enter')]);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    await expect(page.getByRole('alert').last()).toContainText(outcome);
    await expect(importer).toBeFocused();
    await expectAccessible(page);
  }
});
