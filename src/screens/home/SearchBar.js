import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';

export function SearchBar() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Search', {})} style={styles.bar}>
      <Icon name="magnify" color="muted" />
      <Text color="muted" style={styles.label}>
        {useStringsOf(homeStrings).home.search}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...row,
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  label: { flex: 1 },
}));
