import { View } from 'react-native';
import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { deedsStrings } from '../../utils/deeds/strings';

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
