import { AppState, Platform } from 'react-native';
import { requireNativeModule } from '../../../test/blobUtil';
import { eventually, moveApp, sleep } from '../../../test/downloads';

afterEach(() => jest.restoreAllMocks());

test('a timer fires once and not early, unless cancelled, also when Android freezes timers after it was set', async () => {
  AppState.currentState = 'active';
  const { startTimer } = require('./timer');
  const nativeSleep = jest.spyOn(requireNativeModule(), 'readStream');
  if (Platform.OS === 'android') jest.spyOn(global, 'setTimeout').mockImplementation(() => 0);
  const startedAt = performance.now();
  const fired = [];
  startTimer(() => fired.push(performance.now() - startedAt), 100);
  startTimer(() => fired.push('cancelled'), 50)();
  await sleep(20);
  expect(nativeSleep).not.toHaveBeenCalled();

  moveApp('background');
  await eventually(() => expect(fired).toHaveLength(1));
  const sleeps = nativeSleep.mock.calls.length;
  await sleep(100);
  expect([fired.length, fired[0] >= 99, nativeSleep.mock.calls.length]).toEqual([1, true, sleeps]);
});
