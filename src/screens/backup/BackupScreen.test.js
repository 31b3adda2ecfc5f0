import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { openApp, press } from '../../../test/screens';
import { DISK_FULL } from '../../utils/core/strings/diskFull';
import { deleteDocumentCopies, pickDocument, saveDocument } from '../../utils/platform/documents';

jest.mock('../../utils/platform/documents');

test('an export that does not fit says why, gives its space back, and works once there is room', async () => {
  await openApp('backup');
  saveDocument.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  await press('صدّر بياناتي');
  expect(screen.getByRole('alert')).toHaveTextContent(DISK_FULL.export);
  expect(deleteDocumentCopies).toHaveBeenCalledTimes(1);
  saveDocument.mockResolvedValueOnce('saved');
  await press('صدّر بياناتي');
  expect(screen.getByRole('alert')).toHaveTextContent('أُنشئ ملف النسخة.');
});

test('a dismissed share sheet is not called an export', async () => {
  await openApp('backup');
  saveDocument.mockResolvedValueOnce('dismissed');
  await press('صدّر بياناتي');
  expect(screen.getByRole('alert')).toHaveTextContent(/لم تُحفظ نسخة/);
});

test("a file's date and contents show before anything changes, and what it added shows after", async () => {
  const text = readFileSync('test/fixtures/format-4/backup.json', 'utf8');
  pickDocument.mockResolvedValue({ size: text.length, text: async () => text });
  const { bookmarks, place, savePlace } = await openApp('backup');
  await savePlace({ surah: 3, ayah: 7 });
  await bookmarks.save({ surah: 114, ayah: 6 }, '');
  const line = () => screen.getAllByTestId('backup-line')[0];

  await press('اختر ملف النسخة');
  expect(screen.getByRole('heading', { name: /^نسخة .* ٢٠٢٧/ })).toBeOnTheScreen();
  expect(line()).toHaveTextContent('العلامات٢');
  expect(bookmarks.get().items).toHaveLength(1);

  await press(/في الجهاز/, 'radio');
  await press('استعد هذه النسخة');
  expect(line()).toHaveTextContent('العلامات1');
  expect([bookmarks.get().items.length, place.get().surah]).toEqual([2, 3]);
});
