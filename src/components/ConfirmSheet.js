import { useState } from 'react';
import { useStrings } from '../utils/hooks/services';
import { Button } from './Button';
import { ErrorText } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * Asks before something that cannot be undone. It closes once that is done, or else says that it failed.
 * @param {import('react').PropsWithChildren<{
 *   question: string, warning: string, confirm: string, failure?: string,
 *   onConfirm: () => unknown, onClose: () => void,
 * }>} props Children are gentler choices.
 */
export function ConfirmSheet({ question, warning, confirm, failure, onConfirm, onClose, children }) {
  const t = useStrings();
  const [failed, setFailed] = useState(false);
  async function proceed() {
    try {
      await onConfirm();
      onClose();
    } catch {
      setFailed(true);
    }
  }
  return (
    <Sheet title={question} onClose={onClose}>
      <Text>{warning}</Text>
      {failed && <ErrorText>{failure ?? t.saveFailed}</ErrorText>}
      {children}
      <Button kind="danger" label={confirm} onPress={proceed} />
      <Button label={t.cancel} onPress={onClose} />
    </Sheet>
  );
}
