import { useStringsOf } from '../../utils/core/hooks/services';
import { downloadStrings } from '../../utils/downloads/strings';
import { SwitchRow } from '../ui/SwitchRow';
import { useSettingState } from './useSettingState';

export function WifiOnlyRow() {
  const t = useStringsOf(downloadStrings);
  const [isOn, setOn] = useSettingState('wifiOnly');
  return <SwitchRow title={t.wifiOnly} detail={t.wifiOnlyHelp} isOn={isOn} onChange={setOn} />;
}
