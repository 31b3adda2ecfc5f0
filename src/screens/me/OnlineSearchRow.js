import { useSettingState } from '../../components/settings/useSettingState';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useStringsOf } from '../../utils/core/hooks/services';
import { config } from '../../utils/platform/config';
import { onlineSearchStrings } from '../../utils/search/strings/online';

export function OnlineSearchRow() {
  const t = useStringsOf(onlineSearchStrings);
  const [isOn, setOn] = useSettingState('onlineSearch');
  if (!config.searchUrl) return null;
  return <SwitchRow title={t.setting} detail={t.settingHelp} isOn={isOn} onChange={setOn} />;
}
