import { useStringsOf } from '../../utils/core/hooks/services';
import { FONT_SIZES } from '../../utils/settings/rules/settings';
import { meStrings } from '../../utils/settings/strings/me';
import { Stepper } from '../ui/Stepper';
import { useSettingState } from './useSettingState';

export function FontSizeStepper() {
  const t = useStringsOf(meStrings);
  const [size, setSize] = useSettingState('fontSize');
  return (
    <Stepper
      value={size}
      shown={t.number(size)}
      range={FONT_SIZES}
      lessLabel={t.me.smaller}
      moreLabel={t.me.larger}
      onChange={setSize}
    />
  );
}
