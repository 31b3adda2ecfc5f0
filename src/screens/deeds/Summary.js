import { View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { useStringsOf } from '../../utils/hooks/services';
import { useLive } from '../../utils/hooks/useSpoken';
import { deedsStrings } from '../../utils/i18n/deeds';

/** @param {{ percent: number, title: string, detail: string }} props */
export function Summary({ percent, title, detail }) {
  const styles = useStyles();
  const t = useStringsOf(deedsStrings);
  const live = useLive(`${title}: ${t.percent(percent)}، ${detail}`);
  return (
    <View accessible {...live} style={styles.summary}>
      <ProgressRing fraction={percent / 100} size={88} thickness={6}>
        <Text
          testID="deeds-percent"
          variant="strong"
          color="accent"
          center
          maxFontSizeMultiplier={1.2}
          style={styles.percent}
        >
          {t.percent(percent)}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    ...row,
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
  },
  percent: { fontSize: 20, lineHeight: 32 },
  texts: { flex: 1 },
}));
