import { useStrings } from '../../utils/core/hooks/services';
import { parseWholeNumber } from '../../utils/core/rules/arabic';
import { isInRange } from '../../utils/core/rules/range';
import { Field } from './Field';

/** @typedef {import('../../utils/core/rules/range').Range} Range */

/**
 * What a NumberField's text means.
 * @param {string} text
 * @param {Range} range
 * @returns {number | null} null whenever the field shows its refusal.
 */
export function numberIn(text, range) {
  const number = parseWholeNumber(text);
  return isInRange(number, range) ? number : null;
}

/**
 * A whole number, typed as 33, ٣٣ or ۳۳. The parent keeps the text, and reads it with `numberIn`.
 * @param {Parameters<typeof Field>[0] & { value: string, range: Range }} props `error` is for a further rule.
 */
export function NumberField({ range, error, ...props }) {
  const t = useStrings();
  const refusal = numberIn(props.value, range) === null ? t.outOfRange(range) : undefined;
  return <Field inputMode="numeric" selectTextOnFocus {...props} error={refusal ?? error} />;
}
