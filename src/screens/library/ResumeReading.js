import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { column, row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { BOOK_PLACES, listBookPlaces } from '../../utils/data/bookPlaces';
import { openingWords } from '../../utils/domain/arabic';
import { sectionOf, SECTIONS } from '../../utils/domain/library';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { useFootInset } from '../../utils/hooks/useFootInset';
import { useSummaries } from '../../utils/hooks/useSummaries';
import { libraryStrings } from '../../utils/i18n/library';
import { useHasRoom } from './useHasRoom';
import { useOpenText } from './useOpenText';

/**
 * The way back to where the reader stopped: in one work, or else in the section's book that was read last.
 * It sits below the contents, so that its arrival moves no row.
 * @param {{ section: import('../../utils/domain/library').Section, work?: string }} props
 */
export function ResumeReading({ section, work }) {
  const styles = useStyles();
  const bottom = useFootInset();
  const { home } = useStrings();
  const t = useStringsOf(libraryStrings);
  const { openCategory, readItem } = useOpenText(section);
  const hasRoom = useHasRoom();
  const item = useSummaries(BOOK_PLACES, async (db) =>
    (await listBookPlaces(db))
      .filter(({ book, id }) => (work ? book === work : sectionOf(id) === section))
      .map(({ id }) => id),
  ).value?.[0];
  if (!item) return null;
  const chapter = SECTIONS[section].isRecited ? item.trail.at(-1) : undefined;
  const where = `${home.continueReading}: ${t.origin(item)}`;
  const title = openingWords(chapter?.name ?? item.title);
  return (
    <Touchable
      testID="resume-book"
      aria-label={`${where}، ${title}`}
      onPress={() => (chapter ? openCategory(chapter.id) : readItem(item.id))}
      style={[styles.bar, { paddingBottom: bottom + space.md }]}
    >
      <View style={styles.texts}>
        <Text variant="label" color="gilt">
          {hasRoom ? where : home.continueReading}
        </Text>
        {hasRoom && <Text color="onBinding">{title}</Text>}
      </View>
      <Icon name="book-open-page-variant-outline" color="gilt" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...column,
    ...row,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.binding,
    borderTopWidth: 2,
    borderColor: colors.ornament,
  },
  texts: { flex: 1 },
}));
