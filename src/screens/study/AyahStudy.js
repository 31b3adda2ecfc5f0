import { StyleSheet, View } from 'react-native';
import { QuranText } from '../../components/quran/QuranText';
import { row, TARGET } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Loading } from '../../components/ui/Message';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { wordsOf } from '../../utils/quran/rules/words';
import { useAyahStudy } from '../../utils/study/hooks';
import { studyStrings } from '../../utils/study/strings';
import { Meaning } from './Meaning';
import { WordCard } from './WordCard';
import { Words } from './Words';

/** @typedef {'words' | 'meanings' | number} StudyView All the words, the explained ones, or one word. */

/**
 * The steps of an ayah's sheet that are about its words.
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, text?: string, views: StudyView[],
 *   onChange: (views: StudyView[]) => void, onLeave: () => void,
 * }} props The last of `views` is shown, and "back" goes to the one before it.
 */
export function AyahStudy({ ayah, text, views, onChange, onLeave }) {
  const t = useStringsOf(studyStrings);
  const study = useAyahStudy(ayah);
  if (!text) return <Loading />;

  const words = wordsOf(text);
  const earlier = views.slice(0, -1);
  const view = views[earlier.length];
  const word = typeof view === 'number' && view in words ? view : null;
  const hasMeanings = Boolean(study.data?.meanings?.length);
  const list = view === 'meanings' && hasMeanings ? view : 'words';
  const replace = (/** @type {StudyView} */ other) => onChange([...earlier, other]);
  return (
    <>
      <View style={row}>
        <IconButton icon="arrow-right" label={t.back} onPress={() => onChange(earlier)} />
        <View style={[styles.fill, word !== null && styles.centred]}>
          {word !== null && (
            <QuranText testID="chosen-word" text={words[word]} spoken={spokenQuran(words[word])} size={32} center />
          )}
          {word === null && hasMeanings && (
            <Segments label={t.meanings} options={t.lists} value={list} onChange={replace} />
          )}
        </View>
      </View>
      <Loaded inline query={study}>
        {({ meanings }) =>
          word !== null ? (
            <WordCard {...{ ayah, words, word, meanings, onLeave }} onChoose={replace} />
          ) : list === 'meanings' ? (
            <>
              {meanings?.map((meaning, at) => (
                <Meaning key={at} meaning={meaning} words={words} />
              ))}
              <Text variant="caption">{t.book}</Text>
            </>
          ) : (
            <>
              <Text variant="caption">{t.chooseWord(hasMeanings)}</Text>
              <Words ayah={ayah} words={words} onChoose={(chosen) => onChange([...views, chosen])} />
            </>
          )
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, centred: { marginEnd: TARGET } });
