import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrillForm } from '../../components/audio/DrillForm';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { DiscardQuestion } from '../../components/ui/DiscardQuestion';
import { ErrorText } from '../../components/ui/Field';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useBookmarkAt, useRemoveBookmark } from '../../utils/bookmarks/hooks';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { logged } from '../../utils/core/log';
import { cleanNote } from '../../utils/core/rules/note';
import { moveFocus } from '../../utils/platform/focus';
import { copyText, shareText } from '../../utils/platform/sharing';
import { readerParams, useSurahText } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { AyahOpening } from '../study/AyahOpening';
import { AyahStudy } from '../study/AyahStudy';
import { HeldWord } from '../study/HeldWord';
import { StudyLinks } from '../study/StudyLinks';
import { AyahAudio } from './AyahAudio';
import { HifzLinks } from './HifzLinks';
import { NoteForm } from './NoteForm';

/** @typedef {import('../study/AyahStudy').StudyView} StudyView */

/**
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, word?: number, isOverTafsir?: boolean, onClose: () => void,
 * }} props `word` is the one of the ayah's `wordsOf` that was held.
 */
export function AyahSheet({ ayah, word, isOverTafsir, onClose }) {
  const navigation = useAppNavigation();
  const { bookmarks, notice, quran, explainFailedSave } = useServices();
  const t = useStringsOf(quranStrings);
  const text = useSurahText(ayah.surah).ayahs?.[ayah.ayah - 1];
  const bookmark = useBookmarkAt(ayah);
  const removeBookmark = useRemoveBookmark();
  const [step, setStep] = useState(/** @type {'actions' | 'note' | 'discard' | 'drill'} */ ('actions'));
  // What is being studied, after the views that led to it.
  const [views, setViews] = useState(/** @type {StudyView[]} */ ([]));
  const [draft, setDraft] = useState('');
  const [error, setError] = useState('');
  const savedNote = bookmark?.note ?? '';

  /**
   * The sheet stays open until the work is done: a failure keeps what was typed, and iOS cannot
   * present its share sheet over one that is closing.
   * @param {Promise<unknown>} work
   * @param {(error: unknown) => string} explain
   */
  const closeAfter = (work, explain) => work.then(onClose, (cause) => setError(explain(cause)));
  /** @param {typeof shareText} send */
  async function quote(send) {
    const how = await send(t.quotation((await quran.load(ayah.surah, 'tanzil'))[ayah.ayah - 1], ayah));
    if (how === 'copied') notice.set({ message: t.copied });
  }
  // Safari lets a page copy or share only straight after the tap, so the text is read ahead.
  useEffect(() => void quran.load(ayah.surah, 'tanzil').catch(logged('read the text to copy')), [quran, ayah.surah]);

  const copy = () => closeAfter(quote(copyText), logged('send an ayah', t.copyFailed));
  const share = () => closeAfter(quote(shareText), logged('send an ayah', t.copyFailed));
  const announceSaved = () => notice.set({ message: t.bookmarks.saved });
  const save = () => closeAfter(bookmarks.save(ayah, draft).then(announceSaved), explainFailedSave);
  function openTafsir() {
    onClose();
    navigation.navigate('Tafsir', readerParams(ayah));
  }
  async function writeNote() {
    // Saving would replace a note that had not loaded yet, unseen.
    await bookmarks.load();
    setDraft(bookmarks.find(ayah)?.note ?? '');
    setError('');
    setStep('note');
  }

  const hasUnsavedNote = (step === 'note' || step === 'discard') && cleanNote(draft) !== savedNote;
  const isAtActions = step === 'actions' && views.length === 0;
  const study = (/** @type {StudyView} */ view) => setViews([view]);
  return (
    <Sheet title={t.reference(ayah)} onClose={hasUnsavedNote ? () => setStep('discard') : onClose}>
      {isAtActions ? (
        <>
          {word === undefined ? (
            <AyahOpening ayah={ayah} text={text} onOpen={study} />
          ) : (
            <HeldWord ayah={ayah} text={text} word={word} onOpen={study} />
          )}
          <StudyLinks ayah={ayah} onOpen={study} onLeave={onClose} />
          {savedNote !== '' && <Text color="muted">{savedNote}</Text>}
          <View style={styles.pair}>
            <Button
              grow
              icon="bookmark-outline"
              label={bookmark ? t.bookmarks.edit : t.bookmarks.add}
              onPress={writeNote}
            />
            {!isOverTafsir && (
              <Button grow kind="outlined" icon="book-open-outline" label={t.reader.tafsir} onPress={openTafsir} />
            )}
          </View>
          <View style={styles.pair}>
            <Button grow kind="outlined" icon="content-copy" label={t.copy} onPress={copy} />
            <Button grow kind="outlined" icon="share-variant-outline" label={t.share} onPress={share} />
          </View>
          {bookmark && (
            <Button
              kind="danger"
              icon="trash-can-outline"
              label={t.bookmarks.remove}
              onPress={() => closeAfter(removeBookmark(bookmark), explainFailedSave)}
            />
          )}
          <AyahAudio ayah={ayah} onRepeat={() => setStep('drill')} onDone={onClose} />
          <HifzLinks ayah={ayah} onLeave={onClose} />
        </>
      ) : (
        // The button that led here has gone.
        <View key={step} ref={moveFocus} collapsable={false} style={styles.step}>
          {views.length > 0 && (
            <AyahStudy ayah={ayah} text={text} views={views} onChange={setViews} onLeave={onClose} />
          )}
          {step === 'drill' && <DrillForm from={ayah} to={ayah} onDone={onClose} />}
          {step === 'note' && <NoteForm note={draft} onChange={setDraft} onSave={save} />}
          {step === 'discard' && (
            <DiscardQuestion
              question={t.bookmarks.discardQuestion}
              onKeep={() => setStep('note')}
              onDiscard={onClose}
            />
          )}
        </View>
      )}
      {error !== '' && <ErrorText>{error}</ErrorText>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  step: { gap: space.md },
});
