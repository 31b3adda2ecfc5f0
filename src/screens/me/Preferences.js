import { View } from 'react-native';
import { FontSizeStepper } from '../../components/FontSizeStepper';
import { HijriOffsetStepper } from '../../components/HijriOffsetStepper';
import { QuranText } from '../../components/QuranText';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { localDate, toHijri } from '../../utils/domain/hijri';
import { BASMALA } from '../../utils/domain/quran';
import { useServices, useStore, useStrings } from '../../utils/hooks/services';
import { useToday } from '../../utils/hooks/useToday';

export function Preferences() {
  const styles = useStyles();
  const t = useStrings();
  const { settings, changeSettings } = useServices();
  const { fontSize, theme, digits, hijriOffset } = useStore(settings);
  const hijri = toHijri(localDate(useToday()), hijriOffset);
  return (
    <>
      <Preference
        label={t.me.fontSize}
        below={<QuranText text={BASMALA} size={fontSize} center style={styles.sample} />}
      >
        <FontSizeStepper />
      </Preference>
      <Preference label={t.me.theme}>
        <Segments
          label={t.me.theme}
          options={t.me.themes}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />
      </Preference>
      <Preference label={t.me.digits}>
        <Segments
          label={t.me.digits}
          options={t.me.digitSamples}
          spoken={t.me.digitNames}
          value={digits}
          onChange={(value) => changeSettings({ digits: value })}
        />
      </Preference>
      <Preference label={t.me.hijriOffset} detail={t.home.hijri(hijri)}>
        <HijriOffsetStepper />
      </Preference>
    </>
  );
}

/** @param {{ label: string, detail?: string, below?: import('react').ReactNode, children: import('react').ReactNode }} props */
function Preference({ label, detail, below, children }) {
  const styles = useStyles();
  return (
    <View style={styles.preference}>
      <View style={styles.line}>
        <View style={styles.label}>
          <Text>{label}</Text>
          {detail && <Text variant="caption">{detail}</Text>}
        </View>
        <View style={styles.control}>{children}</View>
      </View>
      {below}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preference: { gap: space.md, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  // A narrow screen wraps the control onto a line of its own.
  line: { ...row, flexWrap: 'wrap', gap: space.sm },
  label: { flexGrow: 1, flexBasis: 150 },
  control: { flexGrow: 1, flexBasis: 196 },
  sample: { padding: space.sm, backgroundColor: colors.surface, borderRadius: RADIUS },
}));
