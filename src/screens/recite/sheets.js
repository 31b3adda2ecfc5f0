import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuranText } from '../../components/quran/QuranText';
import { centered, layout, row, space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { readerParams, usePlainText } from '../../utils/quran/hooks';
import { ayahId, compareAyahs, isSameAyah } from '../../utils/quran/rules/quran';
import { hasSlipped, marksIn } from '../../utils/recite/rules/marks';
import { shownIn, wordId } from '../../utils/recite/rules/reveal';
import { spokenWords } from '../../utils/recite/rules/spokenWords';
import { reciteStrings } from '../../utils/recite/strings';
import { WordMark } from '../page/memorizing';
import { WORD_SIZE } from '../study/Words';

/** @typedef {import('./ReciteScreen').Link} Link */
/** @typedef {{ onOpen: (link: Partial<Link>) => void, onClose: () => void }} Handlers */

/**
 * An ayah's shown words, large enough for any finger and within a screen reader's reach. Hidden ones stay hidden.
 * @param {Handlers & {
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, page: import('../../utils/quran/rules/page').Page,
 *   portion: import('../../utils/recite/rules/portion').Portion, recital: import('../../utils/recite/recital').Recital,
 *   marks: import('../../utils/recite/rules/marks').Marks,
 * }} props
 */
export function SlipsSheet({ ayah, page, portion: { range }, recital, marks, onOpen, onClose }) {
  const t = useStringsOf(reciteStrings);
  const navigation = useAppNavigation();
  const plainText = usePlainText();
  const [spoken] = page.ayahs.filter((one) => isSameAyah(one.ayah, ayah)).map((one) => spokenWords(one, plainText));
  const words = recital.wordsIn(ayah);
  const count = useSyncExternalStore(recital.subscribe, () => shownIn(recital.get(), ayah));
  const shown = words.slice(0, count);

  /** @param {'Similar' | 'Tafsir'} name */
  function leaveFor(name) {
    onClose();
    navigation.navigate(name, readerParams(ayah));
  }
  /** @param {Partial<typeof range>} end The other end gives way to the page's own if it is on the wrong side. */
  function choose(end) {
    const { from, to } = { ...range, ...end };
    onClose();
    if (compareAyahs(from, to) <= 0) onOpen({ from: ayahId(from), to: ayahId(to) });
    else onOpen(end.from ? { from: ayahId(from) } : { to: ayahId(to) });
  }
  return (
    <Sheet title={t.reference(ayah)} onClose={onClose}>
      {shown.length > 0 && <Text variant="caption">{t.ayah.slips}</Text>}
      <View style={styles.words}>
        {shown.map((word) => {
          const own = marks[wordId(word)] ?? [];
          const isSlip = hasSlipped(marks, word);
          return (
            <Touchable
              key={word.index}
              role="checkbox"
              aria-checked={isSlip}
              aria-label={
                own.includes('earlierSlip') ? `${spoken[word.index]}، ${t.marks.earlierSlip}` : spoken[word.index]
              }
              onPress={() => recital.tap(word)}
              style={styles.word}
            >
              {own.map((mark) => (
                <WordMark key={mark} mark={mark} em={WORD_SIZE} />
              ))}
              <QuranText text={word.text} size={WORD_SIZE} color={isSlip ? 'danger' : 'ink'} />
            </Touchable>
          );
        })}
      </View>
      {count < words.length && (
        <Button icon="eye" label={t.ayah.reveal} onPress={() => recital.through(words.at(-1))} />
      )}
      <View style={layout.buttons}>
        {marksIn(marks, ayah).includes('lookAlike') && (
          <Button
            grow
            kind="outlined"
            icon="compare-horizontal"
            label={t.lookAlikes}
            onPress={() => leaveFor('Similar')}
          />
        )}
        <Button
          grow
          kind="outlined"
          icon="book-open-outline"
          label={t.reader.tafsir}
          onPress={() => leaveFor('Tafsir')}
        />
      </View>
      <View style={layout.buttons}>
        <Button grow kind="outlined" label={t.ayah.from} onPress={() => choose({ from: ayah })} />
        <Button grow kind="outlined" label={t.ayah.to} onPress={() => choose({ to: ayah })} />
      </View>
    </Sheet>
  );
}

/** @param {Handlers & { mode: 'learn' | 'revise', link: Link, isPart: boolean }} props */
export function OptionsSheet({ mode, link, isPart, onOpen, onClose }) {
  const { options: t, marks } = useStringsOf(reciteStrings);
  return (
    <Sheet title={t.title} onClose={onClose}>
      <Segments
        label={t.mode}
        options={t.modes}
        value={mode}
        onChange={(chosen) => (chosen === mode ? onClose() : onOpen({ ...link, mode: chosen }))}
      />
      {isPart && <Button kind="outlined" label={t.wholePage} onPress={() => onOpen({})} />}
      <Text>{t.help}</Text>
      {
        /** @type {import('../../utils/recite/rules/marks').Mark[]} */ (Object.keys(marks)).map((mark) => (
          <View key={mark} style={styles.meaning}>
            <View style={styles.sample}>
              <WordMark mark={mark} em={16} />
            </View>
            <Text style={layout.fill}>{marks[mark]}</Text>
          </View>
        ))
      }
      <Text variant="caption">{t.keys}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  word: { ...centered, paddingHorizontal: space.xs },
  meaning: { ...row, gap: space.md },
  sample: { width: 28, height: 28 },
});
