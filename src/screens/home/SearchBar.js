import { card, layout, row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';

export function SearchBar() {
  const styles = useStyles();
  return (
    <Touchable to="Search" style={styles.bar}>
      <Icon name="magnify" color="muted" />
      <Text color="muted" style={layout.fill}>
        {useStringsOf(homeStrings).home.search}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { ...row, gap: space.md, paddingHorizontal: space.md, ...card(colors, colors.outline) },
}));
