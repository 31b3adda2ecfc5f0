import { View } from 'react-native';
import { filled, layout, row, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { usePlayer } from '../../utils/audio/hooks/player';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';

/**
 * Where a drill stands. It announces nothing, since a screen reader would talk over the reciter and the listener.
 * @param {{ drill: import('../../utils/audio/rules/drill').Drill }} props
 */
export function DrillPlace({ drill }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings).drill;
  const player = usePlayer();
  const { isSilent } = drill.step;
  return (
    <View testID="drill" style={[styles.panel, isSilent && styles.turn]}>
      <View style={styles.head}>
        <Text variant="strong" color="accent" style={layout.stretch}>
          {isSilent ? `${t.yourTurn}: ${t.ayah(drill)}` : t.ayah(drill)}
        </Text>
        <Button kind="plain" label={t.end} onPress={player.endDrill} />
      </View>
      <Text variant="caption">{t.range(drill)}</Text>
      {(drill.times > 1 || drill.rounds > 1) && <Text variant="caption">{t.counts(drill).join('، ')}</Text>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { paddingStart: space.md, paddingBottom: space.sm, ...filled(colors.tint) },
  turn: { backgroundColor: colors.highlight },
  head: { ...row, flexWrap: 'wrap' },
}));
