import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useServices, useSetting, useStringsOf } from '../../utils/hooks/services';
import { useWeekStart } from '../../utils/hooks/useWeekStart';
import { regionStrings } from '../../utils/i18n/region';
import { locateCountry } from '../../utils/platform/location';

export function RegionRow() {
  const { changeCountry, notice } = useServices();
  const t = useStringsOf(regionStrings);
  const isLocated = useSetting('country') !== null;
  const [isBusy, setBusy] = useState(false);

  async function locate() {
    setBusy(true);
    const country = await locateCountry().catch(() => null);
    setBusy(false);
    if (country) changeCountry(country);
    else notice.set({ message: t.failed });
  }

  return (
    <ListRow
      title={t.title}
      detail={t.summary(isLocated, useWeekStart())}
      disabled={isBusy}
      onPress={isLocated ? () => changeCountry(null) : locate}
      trailing={
        <Text variant="strong" color="accent">
          {isLocated ? t.forget : t.locate}
        </Text>
      }
    />
  );
}
