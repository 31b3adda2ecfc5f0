import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { previewOf, shortcutOf } from '../../utils/domain/library';
import { useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { useOpenText } from './useOpenText';

/** @param {{ item: import('../../utils/data/library').Entry & { section: import('../../utils/domain/library').Section } }} props */
export function EntryRow({ item: entry }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const { id, section, name, note, itemCount, numbers } = entry;
  const { openCategory, readItem } = useOpenText(section);
  const shortcut = shortcutOf(section, entry);
  const [first, last] = numbers;
  const isCounted = itemCount && !shortcut;
  const extent =
    section === 'bukhari' && first && last
      ? t.hadith.numbers(first, last)
      : isCounted && t.itemCount[section](itemCount);
  const detail = note && (itemCount ? note : previewOf(note));
  return (
    <Touchable testID={id} onPress={() => (shortcut ? readItem(shortcut) : openCategory(id))} style={styles.row}>
      <View style={styles.texts}>
        <Text style={styles.name}>{name}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {extent ? (
          <Text variant="caption" color="gold">
            {extent}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-left" color="ornament" size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.md, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  texts: { flex: 1 },
  name: { fontFamily: 'Naskh', fontSize: 20, lineHeight: 38 },
}));
