import { useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/Field';
import { NumberField, numberIn } from '../../components/NumberField';
import { Sheet } from '../../components/Sheet';
import { DEEDS, setEntry } from '../../utils/data/deeds';
import { VALUES } from '../../utils/domain/deeds';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { deedsStrings } from '../../utils/i18n/deeds';

/** @param {{ deed: import('../../utils/domain/deeds').DeedOnDay, day: string, onClose: () => void }} props */
export function ValueSheet({ deed, day, onClose }) {
  const { user, now, explainFailedSave } = useServices();
  const shared = useStrings();
  const t = useStringsOf(deedsStrings);
  const [typed, setTyped] = useState(shared.number(deed.value));
  const [failure, setFailure] = useState('');
  const value = numberIn(typed, VALUES);
  function save() {
    if (value !== null)
      user
        .write(DEEDS, (db) => setEntry(db, deed.id, day, value, now()))
        .then(onClose, (error) => setFailure(explainFailedSave(error)));
  }
  return (
    <Sheet title={deed.title} onClose={onClose}>
      <NumberField
        autoFocus
        label={t.value}
        hint={t.plan(deed.target)}
        range={VALUES}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {failure !== '' && <ErrorText>{failure}</ErrorText>}
      <Button label={shared.save} disabled={value === null} onPress={save} />
    </Sheet>
  );
}
