import { act, fireEvent, screen } from '@testing-library/react-native';
import { google } from '../../test/mobileAds';
import { openApp, press, settle } from '../../test/screens';
import { createPlayer } from '../utils/audio/player';

const MINUTE = 60_000;
const TRACK = {
  id: 'a',
  kind: 'tafsir',
  collectionId: 'a',
  title: 'مقطع',
  speaker: 'متحدث',
  url: 'http://localhost/a.mp3',
};

const banner = () => screen.queryByTestId('banner', { includeHiddenElements: true });
const goToTab = (name) => fireEvent.press(screen.getByLabelText(name)) ?? settle();

async function openWithAds(link) {
  const services = await openApp(link);
  await settle(MINUTE);
  return services;
}

test.each([
  ['page', 'الصفحة التالية'],
  ['flow', 'حجم الخط'],
])('check 12: Home has a banner, and the Reader (%s) and the player have no ad', async (view, control) => {
  const services = await openWithAds();
  await act(() => services.changeSettings({ view }));
  expect(banner()).not.toBeNull();
  expect(screen.queryAllByText(/ٱللَّهِ/, { includeHiddenElements: true })).toEqual([]);

  fireEvent.press(screen.getByTestId('continue-reading'));
  await settle(10 * MINUTE);
  expect(screen.getByLabelText(control)).toBeVisible();
  expect(banner()).toBeNull();
  await press('رجوع');
  expect(banner()).not.toBeNull();

  await act(() => services.get(createPlayer).play(TRACK, { queue: [TRACK] }));
  await settle();
  expect(banner()).toBeNull();
  await goToTab('استمع');
  await act(async () => services.get(createPlayer).pause());
  await settle();
  expect(banner()).not.toBeNull();
  fireEvent.press(screen.getByText('مقطع'));
  await settle(10 * MINUTE);
  expect(screen.getByRole('adjustable')).toBeVisible();
  expect(banner()).toBeNull();
  expect(google.shown).toBe(0);
});

test('check 12: an interstitial shows between sections, and none follows within 5 minutes, even after a restart', async () => {
  await openApp();
  await settle(5000);
  await goToTab('استمع');
  expect(google.shown).toBe(0);
  await settle(MINUTE);
  await goToTab('الرئيسية');
  expect(google.shown).toBe(1);
  await goToTab('استمع');
  await goToTab('شاهد');

  screen.unmount();
  await openWithAds();
  await settle(3.5 * MINUTE);
  await goToTab('استمع');
  expect(google.shown).toBe(1);
  await settle(MINUTE / 2);
  await goToTab('شاهد');
  expect(google.shown).toBe(2);
});

test('consent comes first, and requests are non-personalised and rated G', async () => {
  await openApp();
  expect(google.calls).toEqual([]);
  await settle(MINUTE);
  const request = { requestNonPersonalizedAdsOnly: true };
  expect(google.calls).toEqual([
    'gatherConsent',
    ['configure', { maxAdContentRating: 'G' }],
    'initialize',
    ['test-interstitial', request],
  ]);
  expect(banner().props.requestOptions).toEqual(request);
});

test('without consent the library never starts, and the privacy page lets the user change their mind', async () => {
  Object.assign(google, { consents: false, formRequired: true });
  await openWithAds();
  expect([google.calls, banner()]).toEqual([['gatherConsent'], null]);
  await goToTab('أنا');
  await press('الخصوصية');
  google.consents = true;
  await press('غيّر خيارات الإعلانات');
  expect(google.calls).toEqual(expect.arrayContaining(['privacyOptions', 'initialize']));
});

test('a failed load leaves no gap, and skips the interstitial', async () => {
  google.fills = false;
  await openWithAds();
  await goToTab('استمع');
  expect([banner(), google.shown]).toEqual([null, 0]);
});

test.each([
  'quran/2',
  'page/2',
  'tasbih',
  'quiz',
  'library/dhikr?category=dhikr:morning',
  'library/bukhari?filtering=1',
  'tafsir/2/255',
])('a session at %s never calls the ad library', async (link) => {
  await openWithAds(link);
  expect([google.calls, banner()]).toEqual([[], null]);
});
