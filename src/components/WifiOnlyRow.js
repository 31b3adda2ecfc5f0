import { useServices, useSetting, useStringsOf } from '../utils/hooks/services';
import { downloadStrings } from '../utils/i18n/downloads';
import { SwitchRow } from './SwitchRow';

export function WifiOnlyRow() {
  const t = useStringsOf(downloadStrings);
  const { changeSettings } = useServices();
  return (
    <SwitchRow
      title={t.wifiOnly}
      detail={t.wifiOnlyHelp}
      isOn={useSetting('wifiOnly')}
      onChange={(wifiOnly) => changeSettings({ wifiOnly })}
    />
  );
}
