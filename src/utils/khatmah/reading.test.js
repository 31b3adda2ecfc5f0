import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { launch } from '../../../test/phone';
import { settle } from '../../../test/screens';
import { PortionEnd } from '../../components/quran/PortionEnd';
import { ServicesContext } from '../core/hooks/services';
import { dayKey } from '../core/rules/dayKeys';
import { useKhatmahReading } from './hooks';
import { newKhatmah } from './rules/plan';
import { createKhatmah } from './service';
import { readLatest } from './sql';

const onRender = jest.fn();
function Reader({ first, last = first, isVisit = false }) {
  useKhatmahReading({ first, last }, isVisit);
  onRender();
  return null;
}

/** A khatmah of five pages a day, in a Reader that is open at its first page. */
async function openAt(page, { hasKhatmah = true, mark, ...props } = {}) {
  jest.setSystemTime(new Date(2027, 0, 5, 12));
  const services = await launch();
  if (hasKhatmah) await services.get(createKhatmah).put(newKhatmah('a', page, dayKey(new Date()), { dailyPages: 5 }));
  const listeners = {};
  const navigation = {
    isFocused: () => true,
    addListener(event, listener) {
      (listeners[event] ??= new Set()).add(listener);
      return () => listeners[event].delete(listener);
    },
  };
  const tree = (pages) => (
    <ServicesContext value={services}>
      <NavigationContext value={navigation}>
        <Reader {...props} {...pages} />
        {mark && <PortionEnd page={mark} />}
      </NavigationContext>
    </ServicesContext>
  );
  render(tree({ first: page }));
  return {
    services,
    async stay(first, seconds, last = first) {
      screen.rerender(tree({ first, last }));
      await settle(seconds * 1000);
    },
    emit: (event) => act(async () => listeners[event].forEach((listener) => listener())),
    place: async () => (await services.user.read(readLatest)).nextPage,
  };
}

const setAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.findLast(([type]) => type === 'change')[1](state));

test('a page counts once it was stayed on and turned, and the Reader is not drawn again', async () => {
  const { stay, place } = await openAt(50);
  await stay(50, 60);
  expect(await place()).toBe(50);
  await stay(51, 12);
  await stay(52, 1);
  expect(await place()).toBe(52);
  expect(onRender).toHaveBeenCalledTimes(4);
});

test('flicking past does not count, and time adds up over a glance back', async () => {
  const { stay, place } = await openAt(50);
  for (const page of [50, 51, 52, 51, 50, 49]) await stay(page, 3);
  expect(await place()).toBe(50);
  await stay(50, 5);
  await stay(51, 1);
  expect(await place()).toBe(51);
});

test.each([
  ['a visit', { isVisit: true }, 51],
  ['a jump elsewhere', {}, 293],
  ['turning back', {}, 49],
])('%s does not count', async (_, props, next) => {
  const { stay, place } = await openAt(50, props);
  await stay(50, 60);
  await stay(next, 60);
  expect(await place()).toBe(50);
});

test('time behind another screen or app does not count', async () => {
  const { stay, place, emit } = await openAt(50);
  await emit('blur');
  await stay(50, 60);
  await emit('focus');
  await setAppState('background');
  await stay(50, 60);
  await setAppState('active');
  await stay(51, 1);
  expect(await place()).toBe(50);
  await stay(50, 11);
  await stay(51, 1);
  expect(await place()).toBe(51);
});

test('two facing pages need the time of two', async () => {
  const { stay, place } = await openAt(51);
  await stay(51, 12, 52);
  await stay(53, 1, 54);
  expect(await place()).toBe(52);
  await stay(51, 10, 52);
  await stay(53, 1, 54);
  expect(await place()).toBe(53);
});

test.each([
  ['after half a minute', () => settle(20_000)],
  ['on leaving', () => screen.unmount()],
])("the portion's last page counts unturned, %s", async (_, finish) => {
  const { stay, place } = await openAt(50, { mark: 54 });
  for (const page of [50, 51, 52, 53, 54]) await stay(page, 12);
  expect(await place()).toBe(54);
  expect(screen.getByTestId('portion-end')).toHaveTextContent(/نهاية ورد اليوم/);
  await finish();
  await settle();
  expect(await place()).toBe(55);
});

test.each([
  ['in sight', { x: 0, y: 500 }, 605],
  ['below the screen', { x: 0, y: 5000 }, 602],
  ['on a page that waits beside the screen', { x: -390, y: 500 }, 602],
])('page 604 need not reach the top: with its end %s, the place', async (_, { x, y }, expected) => {
  View.prototype.measureInWindow.mockImplementation((report) => report(x, y, 390, 22));
  const { stay, place } = await openAt(602, { mark: 604 });
  await settle();
  await stay(602, 60);
  expect(await place()).toBe(expected);
});

test('after a skipped page the reader is asked, and can say yes or go back to it', async () => {
  const { stay, place, services } = await openAt(50);
  await stay(50, 1);
  await stay(51, 20);
  await stay(52, 20);
  expect(await place()).toBe(50);
  const { message, action } = services.notice.get();
  expect(message).toMatch(/٥٠.*٥١/);
  await act(action.run);
  expect(await place()).toBe(52);

  await stay(53, 1);
  await stay(54, 20);
  await stay(55, 1);
  expect(await place()).toBe(53);
  await stay(53, 20);
  await stay(54, 1);
  expect(await place()).toBe(55);
});

test('reading elsewhere asks nothing and moves nothing', async () => {
  const { stay, place, services } = await openAt(50);
  for (const page of [293, 294, 295]) await stay(page, 60);
  expect([await place(), services.notice.get()]).toEqual([50, null]);
});

test('pages read before the place was put back do not count again', async () => {
  const { stay, place, services } = await openAt(50);
  for (const page of [50, 51, 52]) await stay(page, 12);
  await act(() => services.get(createKhatmah).moveTo(50));
  await stay(50, 12);
  await stay(51, 1);
  expect(await place()).toBe(51);
});

test('with no khatmah it looks once, after the first paint, and then rests', async () => {
  const { stay, services } = await openAt(50, { hasKhatmah: false });
  const [read, write] = ['read', 'write'].map((name) => jest.spyOn(services.user, name));
  await stay(50, 0.5);
  expect(read).not.toHaveBeenCalled();
  for (const page of [50, 51, 52]) await stay(page, 600);
  expect([read.mock.calls.length, write.mock.calls.length]).toEqual([1, 0]);
});
