import { readFileSync } from 'node:fs';
import { CITIES } from '../../../../scripts/lib/prayerCities';
import { exportOf, importInto, launchAfresh } from '../../../../test/backups';
import { launch } from '../../../../test/phone';

async function deviceWith(stored) {
  const services = await launchAfresh();
  await services.changeSettings(services.settings.restore(stored));
  return services;
}

const IN_CAIRO = {
  prayer: { city: CITIES.cairo, method: 'league', asr: 'hanafi', adjustments: { isha: 5 } },
  reminders: { on: ['fajr', 'kahf'], minutesBefore: 10 },
};

test("a backup's city, prayer settings and reminders replace the device's", async () => {
  const file = await exportOf(await deviceWith(IN_CAIRO));
  await importInto(await deviceWith({ prayer: { city: CITIES.london }, reminders: { on: ['isha'] } }), file);
  expect((await launch()).settings.get()).toMatchObject(IN_CAIRO);
});

test.each([
  ['an earlier release', async () => readFileSync('test/fixtures/format-6/backup.json', 'utf8')],
  ['a device that set neither', async () => exportOf(await deviceWith({ fontSize: 34 }))],
])('a backup from %s leaves the city and the reminders', async (_, makeFile) => {
  const file = await makeFile();
  await importInto(await deviceWith({ ...IN_CAIRO, fontSize: 18 }), file);
  const { fontSize } = JSON.parse(file).data.settings;
  expect((await launch()).settings.get()).toMatchObject({ ...IN_CAIRO, fontSize });
});
