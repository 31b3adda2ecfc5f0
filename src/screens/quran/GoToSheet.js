import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { useStringsOf } from '../../utils/core/hooks/services';
import { parseAyahRef, parsePage } from '../../utils/quran/rules/quran';
import { closestSurahs } from '../../utils/quran/rules/surahFilter';
import { quranStrings } from '../../utils/quran/strings';

const MOST_SUGGESTIONS = 4;

/** @param {{ onGo: (ref: import('../../utils/quran/rules/quran').AyahRef) => void, onClose: () => void, opensAt?: 'ayah' | 'page' }} props */
export function GoToSheet({ onGo, onClose, opensAt = 'ayah' }) {
  const t = useStringsOf(quranStrings);
  const [mode, setMode] = useState(opensAt);
  const [typed, setTyped] = useState({ surah: '', ayah: '', page: '' });
  const [errors, setErrors] = useState(/** @type {Partial<typeof typed>} */ ({}));
  const candidates = closestSurahs(typed.surah);
  const surah = candidates.length === 1 ? candidates[0] : undefined;

  function submit() {
    if (mode === 'ayah' && !surah) {
      const isFew = candidates.length > 0 && candidates.length <= MOST_SUGGESTIONS;
      setErrors({ surah: isFew ? t.goTo.whichSurah(candidates) : t.goTo.unknownSurah });
      return;
    }
    const ref = mode === 'ayah' && surah ? parseAyahRef(surah.number, typed.ayah).ref : parsePage(typed.page);
    if (!ref) {
      setErrors(mode === 'page' ? { page: t.goTo.noSuchPage } : { ayah: surah && t.noSuchAyah(surah) });
      return;
    }
    onClose();
    onGo(ref);
  }

  /** @param {keyof typeof typed} name */
  const bind = (name) => ({
    value: typed[name],
    error: errors[name],
    returnKeyType: /** @type {const} */ ('go'),
    onSubmitEditing: submit,
    onChangeText(/** @type {string} */ text) {
      setTyped({ ...typed, [name]: text });
      setErrors({});
    },
  });

  return (
    <Sheet title={t.goTo.title} onClose={onClose}>
      <Segments
        label={t.goTo.title}
        options={{ ayah: t.goTo.ayah, page: t.goTo.page }}
        value={mode}
        onChange={setMode}
      />
      {mode === 'ayah' ? (
        <>
          <Field {...bind('surah')} label={t.index.filter} hint={surah && t.surahTitle(surah.number)} />
          <Field {...bind('ayah')} label={t.goTo.ayahNumber} hint={surah && t.noSuchAyah(surah)} inputMode="numeric" />
        </>
      ) : (
        <Field {...bind('page')} label={t.goTo.pageNumber} hint={t.goTo.noSuchPage} inputMode="numeric" autoFocus />
      )}
      <Button label={t.goTo.submit} onPress={submit} />
    </Sheet>
  );
}
