import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { ListRow } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { MAX_DEEDS } from '../../utils/deeds/rules/deeds';
import { useKhatmahActions } from '../../utils/khatmah/hooks';
import { khatmahStrings } from '../../utils/khatmah/strings';

/** @param {{ deeds: ReturnType<typeof import('../../utils/deeds/hooks').useDeeds>, chosen: string | null, onDone: () => void }} props */
export function DeedChoice({ deeds, chosen, onDone }) {
  const t = useStringsOf(khatmahStrings);
  const { explainFailedSave } = useServices();
  const { change, addPortionDeed } = useKhatmahActions();
  const [failure, setFailure] = useState('');
  const fail = (/** @type {unknown} */ error) => setFailure(explainFailedSave(error));
  const choose = (/** @type {string | null} */ deedId) =>
    change((khatmah) => ({ ...khatmah, deedId })).then(onDone, fail);
  return (
    <Loaded query={deeds} inline>
      {(all) => (
        <>
          <Text color="muted">{t.deedHelp}</Text>
          {failure !== '' && <ErrorText>{failure}</ErrorText>}
          <View role="radiogroup" aria-label={t.options.deed}>
            {[{ id: null, title: t.noDeed }, ...all.filter(({ archived }) => !archived)].map(({ id, title }) => (
              <ListRow
                key={id}
                role="radio"
                aria-checked={id === chosen}
                title={title}
                icon={id === chosen ? 'radiobox-marked' : 'radiobox-blank'}
                onPress={() => choose(id)}
              />
            ))}
          </View>
          {all.length < MAX_DEEDS && !all.some(({ suggestion, archived }) => suggestion === 'portion' && !archived) && (
            <Button kind="outlined" icon="plus" label={t.addDeed} onPress={() => addPortionDeed().then(onDone, fail)} />
          )}
        </>
      )}
    </Loaded>
  );
}
