import { useState } from 'react';
import { useStrings } from '../../utils/core/hooks/services';
import { Button } from './Button';
import { NumberField, numberIn } from './NumberField';

/**
 * A form of one number: its field, the children, and a button that works while the number is in range.
 * @param {Omit<Parameters<typeof NumberField>[0], 'value'> & {
 *   initial: number, submitLabel: string, onSubmit: (number: number) => void,
 * }} props
 */
export function NumberForm({ initial, submitLabel, onSubmit, children, ...field }) {
  const [text, setText] = useState(useStrings().number(String(initial)));
  const number = numberIn(text, field.range);
  const submit = () => number !== null && onSubmit(number);
  return (
    <>
      <NumberField {...field} value={text} onChangeText={setText} onSubmitEditing={submit} />
      {children}
      <Button label={submitLabel} disabled={number === null} onPress={submit} />
    </>
  );
}
