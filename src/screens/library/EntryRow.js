import { View } from 'react-native';
import { useProseType } from '../../components/quran/Prose';
import { layout, row, ruled, space, themedStyles, TYPE } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { previewOf, shortcutOf } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { useHasRoom } from './useHasRoom';
import { useOpenText } from './useOpenText';

/** Of a name's size, which follows the app's font size. */
const NOTE_SCALE = 0.6;
const NOTE_LINE = TYPE.caption.lineHeight / TYPE.caption.fontSize;

/** @param {{ item: import('../../utils/library/sql/texts').Entry & { section: import('../../utils/library/rules/library').Section } }} props */
export function EntryRow({ item: entry }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const { id, section, name, note, itemCount, numbers, within } = entry;
  const { openCategory, readItem } = useOpenText(section);
  const hasRoom = useHasRoom();
  const nameType = useProseType();
  const noteSize = Math.max(Math.round(nameType.fontSize * NOTE_SCALE), TYPE.caption.fontSize);
  const noteType = { fontSize: noteSize, lineHeight: Math.round(noteSize * NOTE_LINE) };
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
        {within ? (
          <Text variant="note" style={noteType}>
            {within}
          </Text>
        ) : null}
        {/* A chapter's hadiths all bear its name. */}
        <Text style={nameType}>{isItem && hadiths ? hadiths : name}</Text>
        {note ? (
          <Text variant="caption" style={noteType}>
            {isItem ? previewOf(note) : note}
          </Text>
        ) : null}
      </View>
      {extent && (
        <Text variant="note" style={[noteType, hasRoom && styles.extent]}>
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
