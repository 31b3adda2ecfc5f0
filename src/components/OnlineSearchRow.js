import { useServices, useSetting, useStringsOf } from '../utils/hooks/services';
import { onlineSearchStrings } from '../utils/i18n/onlineSearch';
import { config } from '../utils/platform/config';
import { SwitchRow } from './SwitchRow';

export function OnlineSearchRow() {
  const t = useStringsOf(onlineSearchStrings);
  const { changeSettings } = useServices();
  const isOn = useSetting('onlineSearch');
  if (!config.searchUrl) return null;
  return (
    <SwitchRow
      title={t.setting}
      detail={t.settingHelp}
      isOn={isOn}
      onChange={(onlineSearch) => changeSettings({ onlineSearch })}
    />
  );
}
