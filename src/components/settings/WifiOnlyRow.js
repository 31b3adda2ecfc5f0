import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { downloadStrings } from '../../utils/downloads/strings';
import { SwitchRow } from '../ui/SwitchRow';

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
