// The video player with the library's phone code, which the browser tests never load.
import { writeFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import videoManager from 'react-native-video/lib/specs/NativeVideoManager';
import { pathOf } from '../../../test/expoSqlite';
import { addVideos, packedDatabase } from '../../../test/packs';
import { layOutLists, openApp, press, settle } from '../../../test/screens';
import { createNowPlaying } from '../../utils/audio/nowPlaying';
import { createPlayer } from '../../utils/audio/player';
import { readLatestPosition } from '../../utils/audio/sql/playback';
import { config } from '../../utils/platform/config';

jest.mock('react-native-video/lib/specs/NativeVideoManager', () => ({ setPlayerPauseStateCmd: jest.fn() }));
jest.mock('../../utils/storage/packs/service', () => ({ createUpdates: () => ({ start() {} }) }));
jest.mock('../../components/video/UpdateRow', () => ({ UpdateRow: () => null }));

const TRACK = {
  id: 'sermon:1',
  kind: 'sermon',
  collectionId: 's',
  title: 'خطبة',
  speaker: 'خطيب',
  url: '/media/a.mp3',
};
const AS_SERIES = "UPDATE video SET series_id = 'series:1', series = 'سلسلة', duration_sec = NULL";
const nativeView = () => screen.UNSAFE_queryByType('RCTVideo');
const emit = (name, nativeEvent) => fireEvent(nativeView(), name, { nativeEvent });

beforeEach(() => {
  config.backendUrl = 'http://localhost:1';
  writeFileSync(pathOf('catalog.db'), packedDatabase('catalog', 1, `${addVideos(2)}; ${AS_SERIES}`).bytes);
});

test('a video pauses the audio, and the audio, started from the lock screen, pauses the video', async () => {
  const services = await openApp('watch');
  const player = services.get(createPlayer);
  const status = () => services.get(createNowPlaying).playback.get().status;
  await act(() => player.play(TRACK));
  await settle();
  await layOutLists();
  expect(status()).not.toBe('paused');
  await press(/^شاهد: درس ٢/);
  expect(nativeView().props).toMatchObject({
    src: { uri: 'http://localhost:1/media/video.mp4' },
    paused: false,
    controls: true,
  });
  expect(status()).toBe('paused');

  await act(() => player.resume());
  expect(videoManager.setPlayerPauseStateCmd).toHaveBeenCalledWith(expect.anything(), true);
  emit('videoPlaybackStateChanged', { isPlaying: true });
  expect(status()).toBe('paused');
});

test('after an error or a long wait, another try goes on from the same place', async () => {
  await openApp('watch/video:1');
  emit('videoLoad', { duration: 600 });
  emit('videoProgress', { currentTime: 42.5 });
  await settle(60_000);
  emit('videoError', { error: {} });
  await press(/المحاولة/);
  expect(nativeView().props.src.startPosition).toBe(42_500);

  emit('videoLoad', { duration: 600 });
  emit('videoBuffer', { isBuffering: true });
  await settle(19_000);
  expect(screen.queryByText('تعذّر تشغيل المقطع')).toBeNull();
  await settle(1000);
  expect([screen.queryByText('تعذّر تشغيل المقطع'), nativeView()]).toEqual([expect.anything(), null]);
});

test('a video keeps its place, its duration and its speed for the next launch, and Home does not offer it', async () => {
  await openApp('watch/video:1');
  emit('videoLoad', { duration: 600 });
  emit('videoProgress', { currentTime: 40 });
  emit('videoProgress', { currentTime: 42.5 });
  await press('سرعة ١٫٥', 'radio');
  await press('رجوع');
  screen.unmount();
  await settle();

  const { user, get } = await openApp('watch');
  expect(screen.getByText('١٠:٠٠، توقفت عند ٠:٤٢')).toBeTruthy();
  await press('تابع: درس ١');
  expect(nativeView().props).toMatchObject({ src: { startPosition: 42_000 }, rate: 1.5 });
  expect(await user.read(readLatestPosition)).toBeNull();
  await act(() => get(createPlayer).play(TRACK));
  await settle();
  expect(get(createNowPlaying).playback.get().speed).toBe(1);
});

test('a finished part stays finished, and its series goes on with the next', async () => {
  await openApp('watch');
  await press('ابدأ من الحلقة الأولى');
  emit('videoLoad', { duration: 600 });
  emit('videoEnd');
  emit('videoProgress', { currentTime: 599.8 });
  await press('التالي: درس ٢');
  expect(screen.queryByRole('button', { name: /^التالي/ })).toBeNull();
  expect(nativeView().props.src.startPosition).toBe(0);
  await press('رجوع');
  expect([screen.getByText('١٠:٠٠، شاهدته'), screen.getByText('تابع: درس ٢')]).toHaveLength(2);
});
