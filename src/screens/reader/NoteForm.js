import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { useStrings } from '../../utils/core/hooks/services';
import { MAX_NOTE_LENGTH, typedLength } from '../../utils/core/rules/note';

/**
 * A long paste is kept whole and refused: `maxLength` would cut it without a word.
 * @param {{ note: string, onChange: (note: string) => void, onSave: () => void }} props
 */
export function NoteForm({ note, onChange, onSave }) {
  const t = useStrings();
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
