import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { HIJRI_OFFSETS } from '../../utils/settings/rules/settings';
import { meStrings } from '../../utils/settings/strings/me';
import { Stepper } from '../ui/Stepper';

export function HijriOffsetStepper() {
  const { changeSettings } = useServices();
  const t = useStringsOf(meStrings).me;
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
