import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { logged } from '../../utils/core/log';
import { locateCountry } from '../../utils/platform/location';
import { regionStrings } from '../../utils/settings/strings/region';
import { Preference } from './Preference';

export function RegionRow() {
  const { changeCountry, notice } = useServices();
  const t = useStringsOf(regionStrings);
  const isLocated = useSetting('country') !== null;
  const [isBusy, setBusy] = useState(false);

  async function locate() {
    // Not `disabled`, which would drop the focus.
    if (isBusy) return;
    setBusy(true);
    const country = await locateCountry().catch(logged('find the country', null));
    setBusy(false);
    if (country) changeCountry(country);
    else notice.set({ message: t.failed });
  }

  return (
    <Preference label={t.title} detail={t.summary(isLocated, useWeekStart())}>
      {isLocated ? (
        <Button kind="outlined" label={t.forget} onPress={() => changeCountry(null)} />
      ) : (
        <Button kind="outlined" label={isBusy ? t.locating : t.locate} onPress={locate} />
      )}
    </Preference>
  );
}
