import { View } from 'react-native';
import { column, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { LiveText } from '../../components/ui/Text';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { libraryStrings } from '../../utils/library/strings';

/**
 * Steps through the places in a text that a search matched.
 * @param {{ matches: ReturnType<typeof import('../../utils/search/hooks/useMatches').useMatches> }} props
 */
export function MatchBar({ matches }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings).match;
  if (!matches) return null;
  const { current, count, move } = matches;
  return (
    <View style={styles.bar}>
      <LiveText variant="overline" style={styles.status}>
        {t.status(current + 1, count)}
      </LiveText>
      {count > 1 && (
        <>
          <IconButton repeats icon="chevron-up" label={t.previous} onPress={() => move(-1)} />
          <IconButton repeats icon="chevron-down" label={t.next} onPress={() => move(1)} />
        </>
      )}
      <IconButton
        icon="close"
        color="muted"
        label={t.close}
        onPress={() => navigation.setParams({ match: undefined })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...column,
    ...row,
    paddingStart: space.lg + space.xs,
    paddingEnd: space.xs,
    backgroundColor: colors.surface,
    ...ruledAbove(colors),
  },
  status: { flex: 1 },
}));
