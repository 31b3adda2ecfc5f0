import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { previewOf, shortcutOf } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { useHasRoom } from './useHasRoom';
import { useOpenText } from './useOpenText';

/** @param {{ item: import('../../utils/library/sql/texts').Entry & { section: import('../../utils/library/rules/library').Section } }} props */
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
      <View style={hasRoom && layout.fill}>
        {within ? <Text variant="note">{within}</Text> : null}
        {/* A chapter's hadiths all bear its name. */}
        <Text variant="book">{isItem && hadiths ? hadiths : name}</Text>
        {note ? <Text variant="caption">{isItem ? previewOf(note) : note}</Text> : null}
      </View>
      {extent && (
        <Text variant="note" style={hasRoom && styles.extent}>
          {extent}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.md },
  entry: { paddingVertical: space.sm, ...ruled(colors) },
  extent: { maxWidth: '35%' },
}));
