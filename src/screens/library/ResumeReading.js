import { View } from 'react-native';
import { column, layout, row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { homeStrings } from '../../utils/home/strings';
import { useBookPlace } from '../../utils/library/hooks/summaries';
import { SECTIONS } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { useHasRoom } from './useHasRoom';
import { useOpenText } from './useOpenText';

/**
 * The way back to where the reader stopped: in one work, or else in the section's book that was read last.
 * It sits below the contents, so that its arrival moves no row.
 * @param {{ section: import('../../utils/library/rules/library').Section, work?: string }} props
 */
export function ResumeReading({ section, work }) {
  const styles = useStyles();
  const bottom = useFootInset();
  const { home } = useStringsOf(homeStrings);
  const t = useStringsOf(libraryStrings);
  const { openCategory, readItem } = useOpenText(section);
  const hasRoom = useHasRoom();
  const item = useBookPlace(section, work);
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
      <View style={layout.fill}>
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
}));
