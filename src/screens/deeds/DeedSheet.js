import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Confirmation } from '../../components/ui/ConfirmSheet';
import { DiscardQuestion } from '../../components/ui/DiscardQuestion';
import { ErrorText, Field } from '../../components/ui/Field';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { cleanLine } from '../../utils/core/rules/note';
import { useDeedActions } from '../../utils/deeds/hooks';
import { EVERY_DAY, TARGETS, titleProblem } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';
import { WeekdayChoice } from './WeekdayChoice';

/** @typedef {import('../../utils/deeds/rules/deeds').Deed} Deed */

const USUAL_TARGET = 10;

/**
 * Adds a deed, which comes with no title, or edits, archives, restores or deletes one.
 * @param {{ deed: Deed, onClose: () => void }} props
 */
export function DeedSheet({ deed, onClose }) {
  const { explainFailedSave } = useServices();
  const actions = useDeedActions();
  const shared = useStrings();
  const t = useStringsOf(deedsStrings);
  const [title, setTitle] = useState(deed.title);
  const [kind, setKind] = useState(/** @type {'bool' | 'number'} */ (deed.target === null ? 'bool' : 'number'));
  const [typedTarget, setTypedTarget] = useState(shared.number(deed.target ?? USUAL_TARGET));
  const [repeat, setRepeat] = useState(/** @type {'daily' | 'weekly'} */ (deed.weekdays === null ? 'daily' : 'weekly'));
  const [chosenDays, setChosenDays] = useState(deed.weekdays ?? 0);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [failure, setFailure] = useState('');
  const [isDiscarding, setDiscarding] = useState(false);
  const [removal, setRemoval] = useState(/** @type {{ days: number } | null} */ (null));

  const isNew = deed.title === '';
  const problem = titleProblem(title);
  const target = kind === 'bool' ? null : numberIn(typedTarget, TARGETS);
  const weekdays = repeat === 'daily' || chosenDays === EVERY_DAY ? null : chosenDays;
  const isChanged =
    cleanLine(title) !== deed.title || (!isNew && (target !== deed.target || weekdays !== deed.weekdays));

  /** @param {unknown} error */
  function fail(error) {
    setRemoval(null);
    setFailure(explainFailedSave(error));
  }
  /** @param {boolean} archived */
  function save(archived) {
    setSubmitted(true);
    // The form says what is wrong.
    if (problem || weekdays === 0 || (kind === 'number' && target === null)) setRemoval(null);
    else actions.save({ ...deed, title, target, weekdays, archived }).then(onClose, fail);
  }
  const submit = () => save(deed.archived);
  const askToRemove = () => actions.countDays(deed.id).then((days) => setRemoval({ days }), fail);

  if (removal) {
    return (
      <Sheet title={t.removeQuestion} onClose={() => setRemoval(null)}>
        <Confirmation
          warning={t.removeWarning(deed.title, removal.days)}
          confirm={t.removeConfirm}
          onConfirm={() => actions.remove(deed.id).then(onClose)}
          onClose={() => setRemoval(null)}
        >
          {!deed.archived && (
            <>
              <Text color="muted">{t.archiveHelp}</Text>
              <Button kind="outlined" label={t.archive} onPress={() => save(true)} />
            </>
          )}
        </Confirmation>
      </Sheet>
    );
  }
  return (
    <Sheet title={isNew ? t.newDeed : t.edit} onClose={isChanged ? () => setDiscarding(true) : onClose}>
      {isDiscarding ? (
        <DiscardQuestion question={t.discardQuestion} onKeep={() => setDiscarding(false)} onDiscard={onClose} />
      ) : (
        <>
          <Field
            autoFocus={isNew}
            label={t.name}
            hint={isNew ? t.nameExample : undefined}
            error={problem && (wasSubmitted || problem === 'tooLong') ? t.titleProblems[problem] : undefined}
            value={title}
            onChangeText={setTitle}
            onSubmitEditing={submit}
          />
          <Segments label={t.kind} options={t.kinds} value={kind} onChange={setKind} />
          {kind === 'number' && (
            <NumberField
              label={t.target}
              range={TARGETS}
              value={typedTarget}
              onChangeText={setTypedTarget}
              onSubmitEditing={submit}
            />
          )}
          <Segments label={t.weekdays} options={t.repeats} value={repeat} onChange={setRepeat} />
          {repeat === 'weekly' && (
            <WeekdayChoice label={t.repeats.weekly} value={chosenDays} onChange={setChosenDays} />
          )}
          {weekdays === 0 && wasSubmitted && <ErrorText>{t.noWeekday}</ErrorText>}
          {deed.suggestion === 'fast' && <Text variant="caption">{t.fastHelp}</Text>}
          {!isNew && <Text variant="caption">{t.fromToday}</Text>}
          {failure !== '' && <ErrorText>{failure}</ErrorText>}
          <Button label={shared.save} onPress={submit} />
          {!isNew && (
            <View style={layout.buttons}>
              <Button
                grow
                kind="outlined"
                label={deed.archived ? t.restore : t.archive}
                onPress={() => save(!deed.archived)}
              />
              <Button grow kind="danger" label={t.remove} onPress={askToRemove} />
            </View>
          )}
        </>
      )}
    </Sheet>
  );
}
