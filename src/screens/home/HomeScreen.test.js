import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { launch } from '../../../test/phone';
import { referenceTest } from '../../../test/reference';
import { openApp, settle } from '../../../test/screens';
import { App } from '../../navigation/App';
import { POSITIONS, putPosition } from '../../utils/audio/sql/playback';
import { newKhatmah } from '../../utils/khatmah/rules/plan';
import { createKhatmah } from '../../utils/khatmah/service';
import { device } from '../../utils/platform/device';

// With ads, Home shows no ayah.
jest.mock('../../utils/platform/ads', () => ({ hasAds: false }));

/** Leaves a reading place and an unfinished surah. Gives the ayah's first word. */
async function readAndListen() {
  const { savePlace, user, quran } = await openApp();
  await act(() => savePlace({ surah: 18, ayah: 10 }));
  await act(() =>
    user.write(POSITIONS, (db) => putPosition(db, 'recitation:31:2', { position: 90, duration: 600 }, 1)),
  );
  await settle();
  await settle();
  const [word] = (await quran.load(18))[9].split(' ');
  return new RegExp(`^${word} `);
}

async function relaunchWithNoDatabases() {
  screen.unmount();
  render(<App services={await launch({ sqlite: { ...device.sqlite, open: () => new Promise(() => {}) } })} />);
  await settle();
}

const shown = (text) => screen.queryByText(text, { includeHiddenElements: true });

referenceTest('at launch Home shows its ayah and its track before any database has opened', async () => {
  const opening = await readAndListen();
  await relaunchWithNoDatabases();
  expect(shown(opening)).not.toBeNull();
  expect(screen.getByTestId('continue-listening')).toHaveTextContent(/سورة البقرة/);
});

referenceTest("it never shows another ayah's words, or another release's snapshot", async () => {
  const opening = await readAndListen();
  await AsyncStorage.setItem('readingPlace', JSON.stringify({ surah: 18, ayah: 11 }));
  await relaunchWithNoDatabases();
  expect(shown(opening)).toBeNull();

  await AsyncStorage.mergeItem('homeSnapshot', JSON.stringify({ version: '0.0.1' }));
  await relaunchWithNoDatabases();
  expect(screen.queryByTestId('continue-listening')).toBeNull();
});

referenceTest('clearing all data leaves no snapshot', async () => {
  await readAndListen();
  screen.unmount();
  const { clearAllData } = await openApp();
  expect(await AsyncStorage.getAllKeys()).toContain('homeSnapshot');
  await act(clearAllData);
  await settle();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(screen.queryByTestId('continue-listening')).toBeNull();
});

test("Home shows today's portion before any database has opened, and nothing once all data is cleared", async () => {
  const { get } = await openApp();
  expect(screen.queryByTestId('today-portion')).toBeNull();
  await act(() => get(createKhatmah).put(newKhatmah('a', 50, '2025-03-29', { dailyPages: 5 })));
  await act(() => get(createKhatmah).moveTo(52));
  await settle();
  await relaunchWithNoDatabases();
  expect(screen.getByTestId('today-portion')).toHaveTextContent(/بقيت ٣ صفحات.*٥٠ إلى ٥٤/);
  await settle(60_000);
  expect(screen.getByTestId('today-portion')).toHaveTextContent(/٥ صفحات.*٥٢ إلى ٥٦/);

  screen.unmount();
  await act((await openApp()).clearAllData);
  await settle();
  expect(screen.queryByTestId('today-portion')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
