import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { cleanLine, typedLength, wordsKey } from '../../utils/core/rules/note';
import { useRecentPhrases } from '../../utils/tasbih/hooks';
import { MAX_PHRASE_LENGTH } from '../../utils/tasbih/rules/session';
import { PHRASES, tasbihStrings } from '../../utils/tasbih/strings';

const OWN_PHRASES_SHOWN = 5;

/**
 * @param {{
 *   phrase: string, warning?: string, draft: string, onDraft: (text: string) => void,
 *   onChoose: (goal: { phrase: string }) => void, onClose: () => void,
 * }} props The parent keeps the draft, so that closing the sheet loses no typing.
 */
export function PhraseSheet({ phrase, warning, draft, onDraft, onChoose, onClose }) {
  const t = useStringsOf(tasbihStrings);
  const recent = useRecentPhrases() ?? [];
  const own = recent.map((row) => row.phrase).filter((used) => !PHRASES.includes(used));
  const typed = cleanLine(draft);
  const length = typedLength(typed);
  const isTooLong = length > MAX_PHRASE_LENGTH;
  const isUsable = !isTooLong && wordsKey(typed) !== '';
  function chooseTyped() {
    if (!isUsable) return;
    onDraft('');
    onChoose({ phrase: typed });
  }

  return (
    <Sheet title={t.choosePhrase} onClose={onClose}>
      {warning && <Text variant="caption">{warning}</Text>}
      <View role="radiogroup" aria-label={t.choosePhrase}>
        {[...PHRASES, ...own.slice(0, OWN_PHRASES_SHOWN)].map((option) => (
          <ListRow
            key={option}
            {...{ role: 'radio', 'aria-checked': option === phrase }}
            aria-label={option}
            title={option}
            color={option === phrase ? 'accent' : 'ink'}
            trailing={option === phrase && <Icon name="check" />}
            onPress={() => onChoose({ phrase: option })}
          />
        ))}
      </View>
      <Field
        label={t.ownPhrase}
        value={draft}
        onChangeText={onDraft}
        onSubmitEditing={chooseTyped}
        hint={t.phraseLength(length)}
        error={isTooLong ? t.phraseTooLong(length) : undefined}
      />
      <Button label={t.usePhrase} disabled={!isUsable} onPress={chooseTyped} />
    </Sheet>
  );
}
