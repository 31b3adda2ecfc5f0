import { useServices, useSetting, useStrings } from '../../utils/core/hooks/services';
import { HIJRI_OFFSETS } from '../../utils/settings/rules/settings';
import { Stepper } from '../ui/Stepper';

export function HijriOffsetStepper() {
  const { changeSettings } = useServices();
  const t = useStrings().me;
  const offset = useSetting('hijriOffset');
  return (
    <Stepper
      value={offset}
      shown={t.offset(offset)}
      range={HIJRI_OFFSETS}
      lessLabel={t.earlier}
      moreLabel={t.later}
      onChange={(hijriOffset) => changeSettings({ hijriOffset })}
    />
  );
}
