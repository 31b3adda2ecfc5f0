import { unitsFor } from '../../ads/rules';
import { weekStartIn } from './region';

test("every country's first weekday is the one in Node's copy of CLDR", () => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const localeOf = (country) => new Intl.Locale(`ar-${country}`);
  // Iceland's changed between CLDR's editions.
  const countries = letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((country) => localeOf(country).region === country && !['ZZ', 'IS'].includes(country));
  const differs = (country) => weekStartIn(country) !== localeOf(country).weekInfo.firstDay % 7;
  expect(countries.filter(differs)).toEqual([]);
});

test("a country's own ad units come before the default ones", () => {
  const units = { default: { banner: 'any', interstitial: 'any' }, SA: { banner: 'saudi' } };
  expect(unitsFor(units, 'SA')).toEqual({ banner: 'saudi', interstitial: 'any' });
  expect(unitsFor(units, 'EG')).toEqual(units.default);
});
