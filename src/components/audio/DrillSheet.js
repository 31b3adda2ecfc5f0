import { drillStrings } from '../../utils/audio/strings/drill';
import { useStringsOf } from '../../utils/core/hooks/services';
import { Sheet } from '../ui/Sheet';
import { DrillForm } from './DrillForm';

/**
 * Sets up the repeating of some ayahs, and closes as it starts.
 * @param {import('../../utils/audio/rules/drill').AyahRange & { onClose: () => void }} props
 */
export function DrillSheet({ from, to, onClose }) {
  return (
    <Sheet title={useStringsOf(drillStrings).title} onClose={onClose}>
      <DrillForm from={from} to={to} onDone={onClose} />
    </Sheet>
  );
}
