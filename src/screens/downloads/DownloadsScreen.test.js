// With the phone's adapters, which the browser tests never load.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { eventually, filesOnDisk, pathOfSurah, soundOf, trackOn } from '../../../test/downloads';
import { serveMedia } from '../../../test/mediaServer';
import { connectTo } from '../../../test/netInfo';
import { launch } from '../../../test/phone';
import { App } from '../../navigation/App';
import { ServicesContext } from '../../utils/core/hooks/services';
import { useDownload } from '../../utils/downloads/hooks';
import { createDownloads } from '../../utils/downloads/service';

// Jest lays nothing out, and a list stays hidden until its rows have a size.
View.prototype.measure.mockImplementation((report) => report(0, 0, 390, 65, 0, 0));

const SLOW = { timeout: 30_000 };

async function press(role, name) {
  const control = await screen.findByRole(role, { name }, SLOW);
  await act(async () => void fireEvent.press(control));
}

let server, services, downloads;
beforeEach(async () => {
  server = await serveMedia({ [pathOfSurah(1)]: soundOf(1) });
  services = await launch();
  downloads = services.get(createDownloads);
});
afterEach(() => server.close());

test('a download waits for Wi-Fi, runs when the switch is turned off, and is deleted', async () => {
  connectTo('cellular');
  await downloads.enqueue([trackOn(server, 1)]);
  Linking.getInitialURL.mockResolvedValue('qurancompanion://downloads');
  render(<App services={services} />);
  await screen.findByText(/^المساحة المستخدمة/, {}, SLOW);
  for (const list of screen.UNSAFE_queryAllByType('RCTScrollView')) {
    fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } });
  }
  await screen.findByText('في انتظار شبكة واي فاي', {}, SLOW);

  await press('switch', 'التنزيل عبر واي فاي فقط');
  await press('button', 'احذف تنزيل سورة ١');
  expect(filesOnDisk()).toHaveLength(1);
  await press('button', 'احذف');
  await screen.findByText('لا توجد تنزيلات بعد', {}, SLOW);
  expect(filesOnDisk()).toEqual([]);
});

test("one download's progress renders no other row", async () => {
  const rendered = jest.fn();
  function Row({ id }) {
    rendered(id, useDownload(id)?.state);
    return null;
  }
  await downloads.load();
  render(
    <ServicesContext value={services}>
      <Row id="31:1" />
      <Row id="31:2" />
    </ServicesContext>,
  );
  await act(async () => {
    await downloads.enqueue([trackOn(server, 1)]);
    await eventually(() => expect(downloads.find('31:1').state).toBe('done'));
  });
  expect(rendered).toHaveBeenLastCalledWith('31:1', 'done');
  expect(rendered.mock.calls.filter(([id]) => id === '31:2')).toHaveLength(1);
});
