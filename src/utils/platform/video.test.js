import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import videoManager from 'react-native-video/lib/specs/NativeVideoManager';
import { VideoSurface } from './video';

jest.mock('react-native-video/lib/specs/NativeVideoManager', () => ({ setPlayerPauseStateCmd: jest.fn() }));

const emit = (name, nativeEvent) => fireEvent(screen.UNSAFE_getByType('RCTVideo'), name, { nativeEvent });
const commands = () => videoManager.setPlayerPauseStateCmd.mock.calls.map(([, pauses]) => (pauses ? 'pause' : 'play'));

beforeEach(() => {
  jest.clearAllMocks();
  render(<VideoSurface url="http://localhost/a.mp4" startAt={0} />);
});

test('unplugging the headphones pauses a video', () => {
  emit('videoAudioBecomingNoisy');
  expect(commands()).toEqual(['pause']);
});

test('a call pauses a video, and gaining the focus does not', () => {
  emit('audioFocusChanged', { hasAudioFocus: true });
  expect(commands()).toEqual([]);
  emit('audioFocusChanged', { hasAudioFocus: false });
  expect(commands()).toEqual(['pause']);
});

test("leaving the app tells Android's player that it is paused, which iOS's knows by itself", () => {
  const [[, changeTo]] = AppState.addEventListener.mock.calls;
  changeTo('background');
  changeTo('active');
  expect(commands()).toEqual(Platform.OS === 'android' ? ['pause'] : []);
});
