import { useState } from 'react';
import { useStringsOf } from '../../utils/core/hooks/services';
import { meStrings } from '../../utils/settings/strings/me';
import { IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FontSizeStepper } from './FontSizeStepper';

export function FontSizeButton() {
  const label = useStringsOf(meStrings).me.fontSize;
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
