import { useState } from 'react';
import { useServices } from '../../utils/core/hooks/services';
import { useUndoOffer } from '../../utils/hifz/hooks';

/**
 * For a sheet that changes what is memorized. It closes once that is saved, so that the undo can be reached.
 * @param {() => void} onClose
 */
export function useMarking(onClose) {
  const { explainFailedSave } = useServices();
  const offerUndo = useUndoOffer();
  const [failure, setFailure] = useState('');
  /** @type {(change: Promise<import('../../utils/hifz/service').Undo>, message: string) => void} */
  const finish = (change, message) =>
    void change.then(
      (undo) => {
        onClose();
        offerUndo(message, undo);
      },
      (error) => setFailure(explainFailedSave(error)),
    );
  return { failure, finish };
}
