import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { importDatabaseFromAssetAsync } from 'expo-sqlite';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { launch } from '../../../test/phone';
import { referenceTest } from '../../../test/reference';
import { layOutLists, openApp, press, settle } from '../../../test/screens';
import { ServicesContext } from '../../utils/core/hooks/services';
import { AyahSheet } from '../reader/AyahSheet';

const installed = () => importDatabaseFromAssetAsync.mock.calls.map(([name]) => name);

async function tap(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

async function openSheet(props) {
  const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, bottom: 0, left: 0, right: 0 } };
  render(
    <ServicesContext value={await launch()}>
      <SafeAreaProvider initialMetrics={metrics}>
        <NavigationContainer>
          <AyahSheet {...props} onClose={jest.fn()} />
        </NavigationContainer>
      </SafeAreaProvider>
    </ServicesContext>,
  );
  await settle();
  await settle();
}

referenceTest('the Reader reads nothing of study until a sheet opens, and a word then leads to its root', async () => {
  const services = await openApp('quran/103');
  await settle(5000);
  expect(installed()).not.toContain('study.db');

  await tap('ayah-103-3');
  expect(installed()).toContain('study.db');
  expect(installed()).not.toContain('library.db');
  await press(/^معاني الكلمات/);
  await press('كل الكلمات', 'radio');
  await tap('word-8');
  await press(/^الجذر ص\sب\sر/);
  await layOutLists();
  expect(screen.getByText('١٠٣ مواضع في ٩٣ آية')).toBeOnTheScreen();

  await press(/^صبار، ٤ مواضع/, 'radio');
  await layOutLists();
  const [word] = (await services.quran.load(14))[4].split(' ').slice(-2);
  expect(screen.getAllByTestId(/^result-/)).toHaveLength(4);
  expect(within(screen.getByTestId('result-14:5')).getByTestId('match')).toHaveTextContent(word);
});

referenceTest('a sheet offers the held word, steps to the next, and goes back to its actions', async () => {
  await openSheet({ ayah: { surah: 74, ayah: 51 }, word: 1 });
  await tap('held-word');
  expect(screen.getByText(/^لا جذر لها/)).toBeOnTheScreen();
  await press('الكلمة التالية');
  expect(screen.getByTestId('chosen-word')).toHaveAccessibleName('قسورة');
  expect(screen.getByTestId('meaning')).toHaveTextContent(/أ\p{M}*س\p{M}*د/u);
  expect(screen.getByRole('button', { name: /^الجذر ق\sس\sر/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'الكلمة التالية' })).toBeDisabled();
  await press('رجوع');
  expect(screen.getByRole('button', { name: 'ضع علامة' })).toBeOnTheScreen();
});

test('a word that the ayah lacks gives all its words', async () => {
  await openSheet({ ayah: { surah: 2, ayah: 282 }, word: 128 });
  await tap('held-word');
  expect(screen.getAllByTestId(/^word-/)).toHaveLength(128);
});

referenceTest('the mark is on the right word after a no-break space', async () => {
  const services = await openApp(`root/${encodeURIComponent('ركس')}`);
  await layOutLists();
  const word = (await services.quran.load(4))[90].split(' ').find((one) => one.startsWith('أُرۡكِسُ'));
  expect(within(screen.getByTestId('result-4:91')).getByTestId('match')).toHaveTextContent(word);
});

test.each([
  ['root/xyz', 'لم نجد هذا الجذر'],
  ['quoting/2/999', 'لم نجد هذه الآية'],
  ['quoting/2/9', 'لم نجد حديثًا ولا فتوى تذكر هذه الآية'],
])('%s says that there is nothing', async (link, message) => {
  await openApp(link);
  expect(screen.getByText(message)).toBeOnTheScreen();
});
