// The player's screens with the phone's adapters, which the browser tests never load.
import { LegendList } from '@legendapp/list/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlaylist, speaker } from '../../../test/expoAudio';
import { referenceTest } from '../../../test/reference';
import { layOutLists, openApp, press, settle } from '../../../test/screens';
import { QuranText } from '../../components/quran/QuranText';
import { Touchable } from '../../components/ui/Touchable';
import { createPlayer } from '../../utils/audio/player';
import { SpanButton } from '../../utils/platform/spans';

jest.mock('../../components/quran/QuranText', () => {
  const real = jest.requireActual('../../components/quran/QuranText');
  return { ...real, QuranText: jest.fn(real.QuranText) };
});
jest.mock('../../components/ui/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../../components/ui/Touchable').Touchable),
}));
jest.mock('../../utils/platform/spans', () => {
  const real = jest.requireActual('../../utils/platform/spans');
  return { ...real, SpanButton: jest.fn(real.SpanButton) };
});
jest.mock('@legendapp/list/react-native', () => {
  const { LegendList: Real } = jest.requireActual('@legendapp/list/react-native');
  return { LegendList: jest.fn((props) => <Real {...props} />) };
});
jest.mock('../../utils/audio/player', () => ({
  createPlayer: jest.fn(jest.requireActual('../../utils/audio/player').createPlayer),
}));

const TIMINGS = [1, 2, 3, 4].map((ayah) => ({ ayah, start_time: (ayah - 1) * 15_000, end_time: ayah * 15_000 }));

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, json: async () => TIMINGS });
});

async function listen(seconds) {
  for (let tick = 0; tick < seconds * 5; tick += 1) {
    await act(async () => speaker.player.tick());
    await settle(200);
  }
}

async function playFromSecondAyah() {
  await openApp('quran/112');
  await layOutLists();
  fireEvent.press(screen.getByTestId('ayah-112-2'));
  await settle();
  await settle();
  await press('استمع من هنا');
}

const forgetRenders = () =>
  [QuranText, SpanButton, Touchable, LegendList].forEach((component) => component.mockClear());

test.each(['', 'quran/112'])('launching at "%s" makes no player', async (link) => {
  await openApp(link);
  expect(screen.getByTestId(link ? 'ayah-112-1' : 'hijri-date')).toBeTruthy();
  expect(createPlayer).not.toHaveBeenCalled();
  expect(createAudioPlaylist).not.toHaveBeenCalled();
});

referenceTest(
  'in the Reader ticks render no list and no ayah, and a new ayah renders only the two that change',
  async () => {
    await playFromSecondAyah();
    // The short surahs before this one join the list one at a time.
    await listen(2);
    forgetRenders();
    await listen(10);
    expect(speaker.player.position).toBe(27);
    expect(QuranText).not.toHaveBeenCalled();
    expect(Touchable).not.toHaveBeenCalled();
    expect(SpanButton).not.toHaveBeenCalled();

    await listen(4);
    const labels = SpanButton.mock.calls.map(([props]) => props['aria-label']);
    expect(labels.flatMap((label) => label.match(/^الآية (.)/)?.[1] ?? []).sort()).toEqual(['٢', '٣']);
    expect(QuranText).not.toHaveBeenCalled();
    expect(LegendList).not.toHaveBeenCalled();
  },
);

referenceTest("ticks render nothing in a reciter's list", async () => {
  await openApp('listen/recitation:31');
  await layOutLists();
  await press(/^شغّل: سورة الفاتحة/);
  await listen(1);
  expect(screen.getByRole('button', { name: 'أوقف مؤقتًا: سورة الفاتحة، في دقيقة' })).toBeTruthy();
  expect(Touchable).toHaveBeenCalled();
  forgetRenders();
  await listen(12);
  expect(speaker.player.position).toBe(13);
  expect(Touchable).not.toHaveBeenCalled();
});

referenceTest('a screen reader moves the seek bar by ten seconds', async () => {
  await playFromSecondAyah();
  await press(/^افتح المشغّل/);
  const swipe = (actionName) =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  swipe('increment');
  swipe('increment');
  swipe('decrement');
  await settle();
  expect(speaker.player.position).toBe(25);
  // iOS offers those swipes only for this prop, and only if no `role` overrides it.
  expect(screen.getByRole('adjustable').props.role).toBeUndefined();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 25, max: 60, text: 'بعد ٢٥ ثانية، من دقيقة' });
});
