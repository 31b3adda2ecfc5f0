import { act, screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { pathOf } from '../../../test/expoSqlite';
import { openApp, press, settle } from '../../../test/screens';
import { juzRange } from '../../utils/hifz/rules/known';
import { GRADES } from '../../utils/hifz/rules/record';
import { createHifz } from '../../utils/hifz/service';

test('ticks that cannot be saved stay in the sheet, and are saved at the next try', async () => {
  await openApp('hifz');
  await press('سجّل ما تحفظه');
  await press('الجزء ٣٠', 'checkbox');
  const db = new Database(pathOf('user.db'));
  db.exec("CREATE TRIGGER refuse BEFORE INSERT ON hifz_page BEGIN SELECT raise(ABORT, 'refused'); END");
  await press('سجّل');
  expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر الحفظ/);
  db.exec('DROP TRIGGER refuse').close();
  await press('سجّل');
  expect(screen.getByText('تحفظ ٢٣ صفحة من ٦٠٤')).toBeOnTheScreen();
});

test("a rating finishes the day's list, and midnight brings the next", async () => {
  const services = await openApp('hifz');
  const hifz = services.get(createHifz);
  await act(() => services.changeSettings({ hifz: { ...services.settings.get().hifz, portion: 0 } }));
  await act(() => hifz.mark(juzRange(30), true));
  await settle();
  expect(screen.getByTestId('hifz-today')).toHaveTextContent(/مراجعة صفحة واحدة/);
  await act(() => hifz.rate(582, GRADES.again));
  await settle();
  expect(screen.getByTestId('hifz-today')).toHaveTextContent(/أتممت ورد اليوم/);

  await settle(60_000);
  await settle();
  expect(screen.getAllByTestId(/^hifz-task-/).map(({ props }) => props.testID)).toEqual([
    'hifz-task-582',
    'hifz-task-583',
  ]);
  await press('خريطة الحفظ');
  await press(/^الجزء ٣٠، .*ضعيفة: ١/);
  await press(/٥٨٢، ضعيفة، للمراجعة/);
  expect(screen.getByText('آخر مراجعة أمس، والتقدير: ضعيف.')).toBeOnTheScreen();
});
