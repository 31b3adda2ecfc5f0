import { useState } from 'react';
import { Button } from '../../components/Button';
import { useServices, useSetting, useStringsOf } from '../../utils/hooks/services';
import { useWeekStart } from '../../utils/hooks/useWeekStart';
import { regionStrings } from '../../utils/i18n/region';
import { locateCountry } from '../../utils/platform/location';
import { logged } from '../../utils/services/log';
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
