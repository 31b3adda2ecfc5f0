import { createContext, use } from 'react';
import { SpeakerRow } from '../../components/audio/SpeakerRow';
import { TrackRow } from '../../components/audio/TrackRow';
import { QURAN_LINE_HEIGHT, QuranText } from '../../components/quran/QuranText';
import { ruled, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { VideoRow } from '../../components/video/VideoRow';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useVisitItem } from '../../utils/library/hooks/useVisitItem';
import { libraryStrings } from '../../utils/library/strings';
import { useOpenReader, usePlainText } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { wordsToMark } from '../../utils/search/rules/highlights';

const AYAH_SIZE = 21;

/** What was typed. It is a ref, so that a key draws no row again. */
export const TypedText = createContext({ current: '' });

/** @param {{ result: import('../../utils/search/sql/sources').Result }} props */
export function ResultRow({ result }) {
  if ('video' in result) return <VideoRow item={result.video} />;
  if ('track' in result) return <TrackRow track={result.track} showsSpeaker />;
  if ('reciter' in result) return <SpeakerRow item={result.reciter} />;
  return 'ref' in result ? <AyahRow result={result} /> : <ItemRow result={result} />;
}

/** @param {{ result: import('../../utils/search/sql/sources').AyahResult }} props */
function AyahRow({ result: { id, ref, excerpt, start, end } }) {
  const styles = useStyles();
  const openReader = useOpenReader();
  const reference = useStringsOf(quranStrings).reference(ref);
  const plainText = usePlainText();
  return (
    <Touchable
      testID={`result-${id}`}
      aria-label={plainText && `${reference}: ${plainText(ref, start, end)}`}
      onPress={() => openReader(ref, { visit: true })}
      style={styles.row}
    >
      <Text variant="overline">{reference}</Text>
      <Text style={styles.ayah}>
        {excerpt.map(({ text, isMatch }, at) => (
          <QuranText key={at} text={text} size={AYAH_SIZE} {...(isMatch && matchProps(styles.match))} />
        ))}
      </Text>
    </Touchable>
  );
}

/** @param {{ result: import('../../utils/search/sql/sources').ItemResult }} props */
function ItemRow({ result: { id, item, title, excerpt } }) {
  const styles = useStyles();
  const visit = useVisitItem();
  const typed = use(TypedText);
  const { reference } = useStringsOf(quranStrings);
  const t = useStringsOf(libraryStrings);
  const { section } = item;
  const [, surah, ayah] = id.split(':').map(Number);
  const origin = section === 'tafsir' ? t.named(t.book(item), reference({ surah, ayah })) : t.origin(item);
  return (
    <Touchable
      testID={`result-${id}`}
      onPress={() => visit(item, wordsToMark(typed.current, [...title, ...excerpt]))}
      style={styles.row}
    >
      {origin !== t.sections[section] && <Text variant="overline">{origin}</Text>}
      {section !== 'tafsir' && <Marked runs={title} variant="strong" />}
      <Marked runs={excerpt} style={styles.excerpt} />
    </Touchable>
  );
}

/** @param {{ runs: import('../../utils/search/sql/sources').Run[], variant?: 'strong', style?: import('react-native').TextStyle }} props */
function Marked({ runs, variant, style }) {
  const styles = useStyles();
  return (
    <Text variant={variant} style={style}>
      {runs.map(({ text, isMatch }, at) =>
        isMatch ? (
          <Text key={at} variant={variant} {...matchProps([style, styles.match])}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** @param {import('react-native').StyleProp<import('react-native').TextStyle>} style */
const matchProps = (style) => /** @type {const} */ ({ testID: 'match', color: 'accent', style });

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.md, ...ruled(colors) },
  ayah: { fontFamily: 'Hafs', fontSize: AYAH_SIZE, lineHeight: AYAH_SIZE * QURAN_LINE_HEIGHT },
  excerpt: { fontFamily: 'Naskh', fontSize: 18, lineHeight: 35 },
  match: { backgroundColor: colors.tint },
}));
