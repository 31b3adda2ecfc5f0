import { Platform } from 'react-native';
import { speaker } from '../../../test/expoAudio';
import { createAudio } from './audio';

const flush = () => new Promise(setImmediate);
let audio;
let state;

beforeEach(async () => {
  audio = createAudio((report) => (state = report.state), jest.fn());
  await audio.load('file:///a.mp3', { title: 'a', artist: 'b' });
  audio.setSpeed(1.5);
  await audio.play();
  await flush();
});

test.each([
  ['it began', async () => {}],
  ['a seek', () => audio.seek(30)],
  ['a wait for bytes', () => speaker.player.waitForBytes(true).then(() => speaker.player.waitForBytes(false))],
  ['a start from the lock screen', () => (audio.pause(), speaker.player.press('play'))],
])('after %s, a call pauses the sound, which then goes on at its speed', async (_, happen) => {
  await happen();
  await flush();
  const hangUp = await speaker.player.receiveCall();
  expect([state, speaker.player.isSounding]).toEqual(['paused', false]);
  await hangUp();
  expect([state, speaker.player.speed]).toEqual(['playing', 1.5]);
});

test('a late report of sound does not undo a pause', async () => {
  await speaker.player.waitForBytes(true);
  speaker.player.waitForBytes(false);
  audio.pause();
  await flush();
  expect([state, speaker.player.isSounding]).toEqual(['paused', false]);
});

test('the lock screen has next and previous, and is told that a loading file is not live', () => {
  expect(speaker.player.controls).toEqual({ showNextTrack: true, showPreviousTrack: true, isLiveStream: false });
});

test('a wait for bytes is no pause', async () => {
  await speaker.player.waitForBytes(true);
  expect(state).toBe('waiting');
});

test('the sound returns only once the seek that ends a silence has landed', async () => {
  let land;
  speaker.player.seekTo = () => new Promise((resolve) => (land = resolve));
  audio.setMuted(true);
  audio.seek(30);
  audio.setMuted(false);
  await flush();
  expect([speaker.player.isPlaying, speaker.player.isSounding]).toEqual([true, false]);
  land();
  await flush();
  expect(speaker.player.isSounding).toBe(true);
});

test('a seek that never lands does not keep the next file muted', async () => {
  speaker.player.seekTo = () => new Promise(() => {});
  audio.setMuted(true);
  audio.seek(30);
  audio.setMuted(false);
  await audio.load('file:///b.mp3', { title: 'b', artist: 'b' });
  await speaker.player.press('play');
  expect(speaker.player.isSounding).toBe(true);
});

if (Platform.OS === 'ios') {
  test('the lock screen gets its controls back after a video has made the session mix', async () => {
    audio.pause();
    speaker.mode = { interruptionMode: 'mixWithOthers' };
    await audio.play();
    expect(speaker.mode.interruptionMode).toBe('doNotMixPersistent');
  });
}
