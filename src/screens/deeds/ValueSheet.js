import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Sheet } from '../../components/ui/Sheet';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useDeedActions } from '../../utils/deeds/hooks';
import { VALUES } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';

/** @param {{ deed: import('../../utils/deeds/rules/deeds').DeedOnDay, day: string, onClose: () => void }} props */
export function ValueSheet({ deed, day, onClose }) {
  const { explainFailedSave } = useServices();
  const actions = useDeedActions();
  const shared = useStrings();
  const t = useStringsOf(deedsStrings);
  const [typed, setTyped] = useState(shared.number(deed.value));
  const [failure, setFailure] = useState('');
  const value = numberIn(typed, VALUES);
  function save() {
    if (value !== null)
      actions.record(deed.id, day, value).then(onClose, (error) => setFailure(explainFailedSave(error)));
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
