import { screen } from '@testing-library/react-native';
import { openApp, press } from '../../../test/screens';
import { DISK_FULL } from '../../utils/i18n/storage';
import { deleteDocumentCopies, saveDocument } from '../../utils/platform/documents';

jest.mock('../../utils/platform/documents');

test('an export that does not fit says why, gives its space back, and works once there is room', async () => {
  await openApp('backup');
  saveDocument.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  await press('صدّر بياناتي');
  expect(screen.getByRole('alert')).toHaveTextContent(DISK_FULL.export);
  expect(deleteDocumentCopies).toHaveBeenCalledTimes(1);
  await press('صدّر بياناتي');
  expect(screen.getByRole('alert')).toHaveTextContent('أُنشئ ملف النسخة.');
});
