import { View } from 'react-native';
import { useStringsOf } from '../../utils/core/hooks/services';
import { ayahsIn } from '../../utils/library/rules/markedText';
import { libraryStrings } from '../../utils/library/strings';
import { useOpenReader, useSurahText } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { ruledAbove, space, themedStyles } from '../theme';
import { Button } from '../ui/Button';
import { Failure, Loading } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import { Heading, Text } from '../ui/Text';
import { Ayah } from './QuranText';

const AYAH_SIZE = 22;

/**
 * The ayahs that a quotation may be from, under the book's own words where those differ.
 * @param {{ words: string, quotation: import('../../utils/library/rules/markedText').Quotation, onClose: () => void }} props
 */
export function QuotationSheet({ words, quotation: { kind, places }, onClose }) {
  const t = useStringsOf(libraryStrings).quotation;
  return (
    <Sheet title={kind === 'differs' ? t.compare : t.several} onClose={onClose}>
      {kind === 'differs' && (
        <View>
          <Heading variant="overline">{t.inBook}</Heading>
          <Text variant="book">{words}</Text>
          <Text variant="caption">{t.differs}</Text>
        </View>
      )}
      {places.map((place, index) => (
        <Place key={index} place={place} onClose={onClose} />
      ))}
    </Sheet>
  );
}

/** @param {{ place: import('../../utils/library/rules/markedText').Span, onClose: () => void }} props */
function Place({ place, onClose }) {
  const styles = useStyles();
  const { reader } = useStringsOf(quranStrings);
  const t = useStringsOf(libraryStrings);
  const openReader = useOpenReader();
  const { ayahs, failed, reload } = useSurahText(place.surah);
  const refs = ayahsIn(place);
  function open() {
    onClose();
    openReader(refs[0], { visit: true });
  }
  return (
    <View role="group" aria-label={t.quotation.place(place)} style={styles.place}>
      <Heading variant="overline">{t.quotation.place(place)}</Heading>
      {ayahs && refs.map((at) => <Ayah key={at.ayah} at={at} text={ayahs[at.ayah - 1]} size={AYAH_SIZE} />)}
      {!ayahs && !failed && <Loading />}
      {failed && <Failure inline title={reader.failed} help={reader.failedHelp} onRetry={reload} />}
      <Button kind="outlined" icon="book-open-page-variant-outline" label={t.tafsir.openAyah} onPress={open} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { gap: space.sm, paddingTop: space.md, ...ruledAbove(colors) },
}));
