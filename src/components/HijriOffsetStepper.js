import { HIJRI_OFFSETS } from '../utils/domain/settings';
import { useServices, useSetting, useStrings } from '../utils/hooks/services';
import { Stepper } from './Stepper';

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
