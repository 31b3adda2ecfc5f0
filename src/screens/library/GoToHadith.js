import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { useFindHadith } from '../../utils/library/hooks/texts';
import { previewOf } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { quranStrings } from '../../utils/quran/strings';
import { parseDestination } from '../../utils/search/rules/destinations';
import { useOpenText } from './useOpenText';

/** @typedef {{ error?: string, records?: import('../../utils/library/sql/texts').Summary[] }} Outcome */

/** @param {{ onClose: () => void }} props */
export function GoToHadith({ onClose }) {
  const find = useFindHadith();
  const common = useStringsOf(quranStrings);
  const t = useStringsOf(libraryStrings).hadith;
  const { readItem } = useOpenText('bukhari');
  const [typed, setTyped] = useState('');
  const [{ error, records }, setOutcome] = useState(/** @type {Outcome} */ ({}));

  /** @param {string} id */
  function open(id) {
    onClose();
    readItem(id);
  }

  async function submit() {
    const number = parseDestination(typed).places.find((place) => place.type === 'bukhari')?.number ?? 0;
    const found = await find(number);
    if (!found) setOutcome({ error: common.loadFailed });
    else if (found.records.length === 1) open(found.records[0].id);
    else if (found.records.length > 1) setOutcome(found);
    else if (number >= 1 && number <= found.highest) setOutcome({ error: t.absent });
    else setOutcome({ error: common.outOfRange({ min: 1, max: found.highest }) });
  }

  return (
    <Sheet title={t.goTo} onClose={onClose}>
      <Field
        autoFocus
        label={t.number}
        value={typed}
        error={error}
        hint={records && t.several}
        inputMode="numeric"
        returnKeyType="go"
        blurOnSubmit={false}
        onSubmitEditing={submit}
        onChangeText={(text) => {
          setTyped(text);
          setOutcome({});
        }}
      />
      {records ? (
        records.map((record) => (
          <ListRow
            key={record.id}
            testID={record.id}
            title={openingWords(record.title)}
            detail={`${t.of(record)}: ${previewOf(record.opening)}`}
            onPress={() => open(record.id)}
          />
        ))
      ) : (
        <Button label={common.goTo.submit} onPress={submit} />
      )}
    </Sheet>
  );
}
