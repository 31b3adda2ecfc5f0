import { useState } from 'react';
import { View } from 'react-native';
import { Destinations, useGoTo } from '../../components/quran/Destinations';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { useStringsOf } from '../../utils/core/hooks/services';
import { closestSurahs } from '../../utils/quran/rules/surahFilter';
import { quranStrings } from '../../utils/quran/strings';
import { parseBesideSurahs, parseDestination } from '../../utils/search/rules/destinations';
import { destinationStrings } from '../../utils/search/strings/destinations';

const MOST_SUGGESTIONS = 4;

/** @param {{ onGo: (ref: import('../../utils/quran/rules/quran').AyahRef) => void, onClose: () => void, opensAt?: 'ayah' | 'page' }} props */
export function GoToSheet({ onGo, onClose, opensAt = 'ayah' }) {
  const t = useStringsOf(quranStrings);
  const { examples, outOfRange } = useStringsOf(destinationStrings);
  const goTo = useGoTo({ onGo });
  const [mode, setMode] = useState(opensAt);
  const [typed, setTyped] = useState({ surah: '', ayah: '', page: '' });
  const [errors, setErrors] = useState(/** @type {Partial<typeof typed>} */ ({}));
  const candidates = closestSurahs(typed.surah);
  const surah = candidates.length === 1 ? candidates[0] : undefined;
  const named = parseBesideSurahs(typed.surah);

  /** @type {(field: keyof typeof typed, parsed: ReturnType<typeof parseDestination>, unread: string) => void} */
  function go(field, { places: [place], problem }, unread) {
    if (!place) return setErrors({ [field]: problem ? outOfRange(problem).help : unread });
    onClose();
    return void goTo(place);
  }

  function submit() {
    if (mode === 'page') return go('page', parseDestination(`page:${typed.page}`), t.goTo.noSuchPage);
    if (named.places.length > 0 || named.problem) return go('surah', named, t.goTo.unknownSurah);
    if (surah) return go('ayah', parseDestination(`${surah.number}:${typed.ayah.trim() || 1}`), t.noSuchAyah(surah));
    const isFew = candidates.length > 0 && candidates.length <= MOST_SUGGESTIONS;
    return setErrors({ surah: isFew ? t.goTo.whichSurah(candidates) : t.goTo.unknownSurah });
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
          <Field {...bind('surah')} label={t.index.filter} hint={surah ? t.surahTitle(surah.number) : examples} />
          {named.places.length > 0 ? (
            <View>
              <Destinations places={named.places} onGo={onGo} onLeave={onClose} />
            </View>
          ) : (
            <Field
              {...bind('ayah')}
              label={t.goTo.ayahNumber}
              hint={surah && t.noSuchAyah(surah)}
              inputMode="numeric"
            />
          )}
        </>
      ) : (
        <Field {...bind('page')} label={t.goTo.pageNumber} hint={t.goTo.noSuchPage} inputMode="numeric" autoFocus />
      )}
      <Button label={t.goTo.submit} onPress={submit} />
    </Sheet>
  );
}
