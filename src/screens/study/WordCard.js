import { StyleSheet, View } from 'react-native';
import { row } from '../../components/theme';
import { EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { LiveText, Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { useRootsAt } from '../../utils/study/hooks';
import { meaningsOf } from '../../utils/study/rules/meanings';
import { studyStrings } from '../../utils/study/strings';
import { Meaning } from './Meaning';

/**
 * A word's meaning and root. The way to its neighbours is at the foot, where it stays put as the sheet's height changes.
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, words: string[], word: number,
 *   meanings: import('../../utils/study/sql').Meaning[] | null, onChoose: (word: number) => void, onLeave: () => void,
 * }} props
 */
export function WordCard({ ayah, words, word, meanings, onChoose, onLeave }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(studyStrings);
  const roots = useRootsAt(ayah, word);
  const own = meaningsOf(meanings, word);
  const position = t.wordNumber(word + 1, words.length);
  /** @param {string} root */
  function open(root) {
    onLeave();
    navigation.navigate('Root', { root });
  }
  return (
    <>
      {own.map((meaning, at) => (
        <Meaning key={at} meaning={meaning} words={words} isUnderItsWord />
      ))}
      {own.length > 0 && <Text variant="caption">{t.book}</Text>}
      <View style={styles.roots}>
        <Loaded inline query={roots}>
          {(found) =>
            found?.length === 0 ? (
              <Text color="muted">{t.noRoot}</Text>
            ) : (
              found?.map((root) => (
                <ListRow
                  key={root.root}
                  title={t.root(root.root)}
                  color="accent"
                  detail={t.rootSize(root)}
                  trailing={<Icon name="chevron-left" color="muted" />}
                  onPress={() => open(root.root)}
                />
              ))
            )
          }
        </Loaded>
      </View>
      <View style={row}>
        <IconButton {...EARLIER} label={t.previousWord} disabled={word === 0} onPress={() => onChoose(word - 1)} />
        <LiveText variant="caption" center aria-label={`${position}: ${spokenQuran(words[word])}`} style={styles.fill}>
          {position}
        </LiveText>
        <IconButton
          {...LATER}
          label={t.nextWord}
          disabled={word === words.length - 1}
          onPress={() => onChoose(word + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ roots: { minHeight: 65, justifyContent: 'center' }, fill: { flex: 1 } });
