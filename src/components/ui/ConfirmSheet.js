import { useState } from 'react';
import { useServices, useStrings } from '../../utils/core/hooks/services';
import { Button } from './Button';
import { ErrorText } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * Asks before something that cannot be undone. It closes once that is done, or else says that it failed.
 * @param {{ question: string } & Parameters<typeof Confirmation>[0]} props
 */
export function ConfirmSheet({ question, ...props }) {
  return (
    <Sheet title={question} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}

/**
 * The same, for a sheet that is open already: iOS drops a sheet that opens while another is closing.
 * @param {import('react').PropsWithChildren<{
 *   warning: string, confirm: string, failure?: string, onConfirm: () => unknown, onClose: () => void,
 * }>} props Children are gentler choices.
 */
export function Confirmation({ warning, confirm, failure, onConfirm, onClose, children }) {
  const t = useStrings();
  const { explainFailedSave } = useServices();
  const [problem, setProblem] = useState('');
  async function proceed() {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setProblem(explainFailedSave(error));
    }
  }
  return (
    <>
      <Text>{warning}</Text>
      {problem !== '' && <ErrorText>{failure ?? problem}</ErrorText>}
      {children}
      <Button kind="danger" label={confirm} onPress={proceed} />
      <Button label={t.cancel} onPress={onClose} />
    </>
  );
}
