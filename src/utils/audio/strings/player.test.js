import { playerStrings } from './player';

test.each([
  [1, 'في ثانية'],
  [120, 'في دقيقتين'],
  [187.6, 'في ٣ دقائق و٧ ثوانٍ'],
  [3725, 'في ساعة ودقيقتين و٥ ثوانٍ'],
  [10_859, 'في ٣ ساعات و٥٩ ثانية'],
])('%d seconds are spoken in words', (seconds, spoken) => {
  expect(playerStrings('arabic').spokenDuration(seconds)).toBe(spoken);
});
