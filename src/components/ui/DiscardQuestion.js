import { useStrings } from '../../utils/core/hooks/services';
import { Button } from './Button';
import { AlertText } from './Text';

/**
 * What a sheet shows before it closes over unsaved typing.
 * @param {{ question: string, onKeep: () => void, onDiscard: () => void }} props
 */
export function DiscardQuestion({ question, onKeep, onDiscard }) {
  const t = useStrings();
  return (
    <>
      <AlertText>{question}</AlertText>
      <Button label={t.keepWriting} onPress={onKeep} />
      <Button kind="danger" label={t.discard} onPress={onDiscard} />
    </>
  );
}
