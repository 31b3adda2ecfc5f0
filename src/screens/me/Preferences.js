import { Basmala } from '../../components/quran/QuranText';
import { FontSizeStepper } from '../../components/settings/FontSizeStepper';
import { HijriOffsetStepper } from '../../components/settings/HijriOffsetStepper';
import { useSettingState } from '../../components/settings/useSettingState';
import { filled, space, themedStyles } from '../../components/theme';
import { Segments } from '../../components/ui/Segments';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useToday } from '../../utils/core/hooks/useToday';
import { localDate } from '../../utils/core/rules/dayKeys';
import { useChosenView, usePlainText } from '../../utils/quran/hooks';
import { meStrings } from '../../utils/settings/strings/me';
import { Preference } from './Preference';

export function Preferences() {
  const styles = useStyles();
  const t = useStringsOf(meStrings);
  const { fontSize, hijriOffset } = useStore(useServices().settings);
  const [theme, setTheme] = useSettingState('theme');
  const [digits, setDigits] = useSettingState('digits');
  const [, setView] = useSettingState('view');
  const view = useChosenView();
  const hijri = toHijri(localDate(useToday()), hijriOffset);
  usePlainText();
  return (
    <>
      <Preference label={t.mushaf.view}>
        <Segments label={t.mushaf.view} options={t.mushaf.views} value={view} onChange={setView} />
      </Preference>
      <Preference label={t.me.fontSize} below={<Basmala size={fontSize} style={styles.sample} />}>
        <FontSizeStepper />
      </Preference>
      <Preference label={t.me.theme}>
        <Segments label={t.me.theme} options={t.me.themes} value={theme} onChange={setTheme} />
      </Preference>
      <Preference label={t.me.digits}>
        <Segments
          label={t.me.digits}
          options={t.me.digitSamples}
          spoken={t.me.digitNames}
          value={digits}
          onChange={setDigits}
        />
      </Preference>
      <Preference label={t.me.hijriOffset} detail={t.date.hijri(hijri)}>
        <HijriOffsetStepper />
      </Preference>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sample: { padding: space.sm, ...filled(colors.surface) },
}));
