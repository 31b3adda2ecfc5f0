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
