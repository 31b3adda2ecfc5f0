import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { useStringsOf } from '../../utils/core/hooks/services';
import { MAX_NOTE_LENGTH, typedLength } from '../../utils/core/rules/note';
import { quranStrings } from '../../utils/quran/strings';

/**
 * A long paste is kept whole and refused: `maxLength` would cut it without a word.
 * @param {{ note: string, onChange: (note: string) => void, onSave: () => void }} props
 */
export function NoteForm({ note, onChange, onSave }) {
  const t = useStringsOf(quranStrings);
  const length = typedLength(note);
  const isTooLong = length > MAX_NOTE_LENGTH;
  return (
    <>
      <Field
        multiline
        label={t.bookmarks.note}
        value={note}
        onChangeText={onChange}
        hint={t.bookmarks.noteCount(length)}
        error={isTooLong ? t.bookmarks.noteTooLong(length) : undefined}
      />
      <Button label={t.bookmarks.save} disabled={isTooLong} onPress={onSave} />
    </>
  );
}
