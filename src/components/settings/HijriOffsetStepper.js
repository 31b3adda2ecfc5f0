import { useStringsOf } from '../../utils/core/hooks/services';
import { HIJRI_OFFSETS } from '../../utils/settings/rules/settings';
import { meStrings } from '../../utils/settings/strings/me';
import { Stepper } from '../ui/Stepper';
import { useSettingState } from './useSettingState';

export function HijriOffsetStepper() {
  const t = useStringsOf(meStrings).me;
  const [offset, setOffset] = useSettingState('hijriOffset');
  return (
    <Stepper
      value={offset}
      shown={t.offset(offset)}
      range={HIJRI_OFFSETS}
      lessLabel={t.earlier}
      moreLabel={t.later}
      onChange={setOffset}
    />
  );
}
