import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SwipeToRemove } from './SwipeToRemove';

async function swipe({ distance, ending = State.END, isRemoved = true }) {
  const onRemove = jest.fn(async () => isRemoved);
  render(
    <GestureHandlerRootView>
      <SwipeToRemove onRemove={onRemove}>{(isSwiping) => <Text>{isSwiping ? 'moved' : 'at rest'}</Text>}</SwipeToRemove>
    </GestureHandlerRootView>,
  );
  const steps = [State.BEGAN, State.ACTIVE, ending].map((state) => ({ state, translationX: distance }));
  await act(async () => fireGestureHandler(getByGestureTestId('swipe-to-remove'), steps));
  expect(screen.getByText('moved')).toBeTruthy();
  return onRemove;
}

const backAtRest = () => waitFor(() => screen.getByText('at rest'));

beforeEach(() => jest.useFakeTimers());

test.each([150, -150])('a swipe of %d removes the row', async (distance) => {
  expect(await swipe({ distance })).toHaveBeenCalledTimes(1);
});

test.each([
  ['a short swipe', { distance: 60 }],
  ['a swipe that the system cancels', { distance: 150, ending: State.CANCELLED }],
])('%s removes nothing, and the row slides back', async (_name, gesture) => {
  expect(await swipe(gesture)).not.toHaveBeenCalled();
  await backAtRest();
});

test('a row that could not be removed slides back', async () => {
  expect(await swipe({ distance: 150, isRemoved: false })).toHaveBeenCalledTimes(1);
  await backAtRest();
});
