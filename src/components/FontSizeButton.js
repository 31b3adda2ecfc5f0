import { useState } from 'react';
import { IconButton } from './Button';
import { FontSizeStepper } from './FontSizeStepper';
import { Sheet } from './Sheet';
import { useStrings } from '../utils/hooks/services';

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
