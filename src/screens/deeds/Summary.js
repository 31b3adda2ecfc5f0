import { View } from 'react-native';
import { card, layout, row, space, themedStyles } from '../../components/theme';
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
        <Text testID="deeds-percent" variant="figure" color="accent" center maxFontSizeMultiplier={1.2}>
          {t.percent(percent)}
        </Text>
      </ProgressRing>
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { ...row, gap: space.lg, padding: space.lg, ...card(colors) },
}));
