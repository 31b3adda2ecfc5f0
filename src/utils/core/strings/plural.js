/**
 * Arabic's six plural forms. Hermes has no dependable Intl.PluralRules.
 * @param {number} count
 * @param {Record<Intl.LDMLPluralRule, string>} forms
 */
export function plural(count, forms) {
  if (count <= 2) return [forms.zero, forms.one, forms.two][count];
  const lastTwoDigits = count % 100;
  if (lastTwoDigits >= 3 && lastTwoDigits <= 10) return forms.few;
  return lastTwoDigits >= 11 ? forms.many : forms.other;
}

/**
 * Counts a noun, given its forms for one, two, 3 to 10, 11 to 99, and the rest.
 * @param {(number: number) => string} n Writes a number in the chosen digits.
 * @returns {(one: string, two: string, few: string, many: string, other: string) => (count: number) => string}
 */
export const countingIn = (n) => (one, two, few, many, other) => (count) =>
  plural(count, {
    zero: `لا ${few}`,
    one,
    two,
    few: `${n(count)} ${few}`,
    many: `${n(count)} ${many}`,
    other: `${n(count)} ${other}`,
  });
