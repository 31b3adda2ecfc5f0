import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules, View } from 'react-native';
import { App } from '../src/navigation/App';
import { FaultBoundary } from '../src/navigation/FaultBoundary';
import { launch } from './phone';

// Jest lays nothing out, and a list stays hidden until its rows have a size.
View.prototype.measure.mockImplementation((report) => report(0, 0, 390, 100, 0, 0));

// A phone reports where an animation ended. Without that, Android's screens would never fade in.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation((_id, _node, { toValue }, onEnd) =>
  setTimeout(() => onEnd({ finished: true, value: toValue }), 16),
);

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 2, 29, 23, 59), doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

// The app survives a screen that throws, but a test must not.
export const faults = jest.spyOn(FaultBoundary, 'getDerivedStateFromError');
afterEach(() => expect(faults.mock.calls.splice(0)).toEqual([]));

export const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function layOutLists() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const list of screen.UNSAFE_queryAllByType('RCTScrollView'))
    fireEvent(list, 'layout', { nativeEvent: { layout } });
  await settle();
}

/** Launches the app with the phone's adapters, at a link if one is given. */
export async function openApp(link = null) {
  Linking.getInitialURL.mockResolvedValue(link && `qurancompanion://${link}`);
  const services = await launch();
  render(<App services={services} />);
  await settle();
  await layOutLists();
  return services;
}
