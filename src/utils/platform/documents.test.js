import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { saveDocument } from './documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    uri = 'file:///backup.json';
    create() {}
    write() {}
  },
}));

test('an export says only what the phone reports of the share sheet', async () => {
  const fates = [];
  for (const action of [Share.sharedAction, Share.dismissedAction]) {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });
    fates.push(await saveDocument({ name: 'backup.json', text: '{}' }));
  }
  expect([fates, shareAsync.mock.calls.length]).toEqual(
    Platform.OS === 'ios' ? [['saved', 'dismissed'], 0] : [['offered', 'offered'], 2],
  );
});
