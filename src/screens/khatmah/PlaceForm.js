import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahActions } from '../../utils/khatmah/hooks';
import { LAST_PAGE, PAGES } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';

/** @param {{ page: number, onDone: () => void }} props */
export function PlaceForm({ page, onDone }) {
  const t = useStringsOf(khatmahStrings);
  const { explainFailedSave } = useServices();
  const actions = useKhatmahActions();
  const [typed, setTyped] = useState(t.number(page));
  const [failure, setFailure] = useState('');
  const wanted = numberIn(typed, PAGES);
  /** @param {number | null} nextPage */
  const move = (nextPage) =>
    nextPage && actions.moveTo(nextPage).then(onDone, (error) => setFailure(explainFailedSave(error)));
  return (
    <>
      <NumberField
        autoFocus
        label={t.nextPage}
        hint={wanted ? t.pageAndAyah(wanted) : undefined}
        range={PAGES}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => move(wanted)}
      />
      {failure !== '' && <ErrorText>{failure}</ErrorText>}
      <Button label={t.save} disabled={!wanted} onPress={() => move(wanted)} />
      <Button kind="plain" label={t.readAll} onPress={() => move(LAST_PAGE + 1)} />
    </>
  );
}
