import { useState } from 'react';
import { ErrorText } from '../../components/ui/Field';
import { NumberForm } from '../../components/ui/NumberForm';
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
  const [failure, setFailure] = useState('');
  /** @param {number} value */
  const save = (value) =>
    actions.record(deed.id, day, value).then(onClose, (error) => setFailure(explainFailedSave(error)));
  return (
    <Sheet title={deed.title} onClose={onClose}>
      <NumberForm
        autoFocus
        label={t.value}
        hint={t.dailyTarget(deed.target ?? 1)}
        range={VALUES}
        initial={deed.value}
        submitLabel={shared.save}
        onSubmit={save}
      >
        {failure !== '' && <ErrorText>{failure}</ErrorText>}
      </NumberForm>
    </Sheet>
  );
}
