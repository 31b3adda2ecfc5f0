import { View } from 'react-native';
import { Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { previewOf, shortcutOf } from '../../utils/domain/library';
import { useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { useHasRoom } from './useHasRoom';
import { useOpenText } from './useOpenText';

/** @param {{ item: import('../../utils/data/library').Entry & { section: import('../../utils/domain/library').Section } }} props */
export function EntryRow({ item: entry }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const { id, section, name, note, itemCount, numbers, within } = entry;
  const { openCategory, readItem } = useOpenText(section);
  const hasRoom = useHasRoom();
  const shortcut = shortcutOf(section, entry);
  const [first, last] = numbers;
  const isItem = itemCount === null;
  const hadiths = first && last ? t.hadith.numbers(first, last) : null;
  const extent = !isItem && (hadiths ?? t.itemCount[section](itemCount));
  return (
    <Touchable
      testID={id}
      onPress={() => (shortcut ? readItem(shortcut) : openCategory(id))}
      style={[styles.entry, hasRoom && styles.row]}
    >
      <View style={hasRoom && styles.texts}>
        {within ? (
          <Text variant="caption" color="gold">
            {within}
          </Text>
        ) : null}
        {/* A chapter's hadiths all bear its name. */}
        <Text style={styles.name}>{isItem && hadiths ? hadiths : name}</Text>
        {note ? <Text variant="caption">{isItem ? previewOf(note) : note}</Text> : null}
      </View>
      {extent && (
        <Text variant="caption" color="gold" style={hasRoom && styles.extent}>
          {extent}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.md },
  entry: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  texts: { flex: 1 },
  name: { fontFamily: 'Naskh', fontSize: 20, lineHeight: 40 },
  extent: { maxWidth: '35%' },
}));
