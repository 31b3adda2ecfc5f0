import { useState } from 'react';
import { useStrings } from '../../utils/core/hooks/services';
import { IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FontSizeStepper } from './FontSizeStepper';

export function FontSizeButton() {
  const label = useStrings().me.fontSize;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="format-size" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} undimmed onClose={() => setOpen(false)}>
          <FontSizeStepper />
        </Sheet>
      )}
    </>
  );
}
