import { useState } from 'react';
import { View } from 'react-native';
import { filled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { LiveText, Text } from '../../components/ui/Text';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { addDays } from '../../utils/core/rules/dayKeys';
import { dayCount, PAGES } from '../../utils/khatmah/rules/plan';
import { endOfRamadan } from '../../utils/khatmah/rules/ramadan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { DayPicker } from './DayPicker';

/** @typedef {import('../../utils/khatmah/rules/plan').Goal} Goal */

/**
 * Asks when to finish, and shows what that comes to before it is saved.
 * @param {import('react').PropsWithChildren<{
 *   today: string, days: number, dailyPages?: number | null, submitLabel: string,
 *   plan: (goal: Goal) => import('../../utils/khatmah/rules/plan').Khatmah | null,
 *   onSubmit: (planned: import('../../utils/khatmah/rules/plan').Khatmah, goal: Goal) => Promise<unknown>,
 * }>} props `days` and `dailyPages` fill it at first. `plan` gives null while a field among the children is wrong.
 */
export function PlanForm({ today, days, dailyPages, submitLabel, plan, onSubmit, children }) {
  const styles = useStyles();
  const t = useStringsOf(khatmahStrings);
  const hijriOffset = useSetting('hijriOffset');
  const { explainFailedSave } = useServices();
  const [kind, setKind] = useState(/** @type {'days' | 'date' | 'pages'} */ (dailyPages ? 'pages' : 'days'));
  const [typed, setTyped] = useState({ days: t.number(days), pages: t.number(dailyPages ?? 20) });
  const [date, setDate] = useState(addDays(today, days - 1));
  const [failure, setFailure] = useState('');
  const ramadan = endOfRamadan(today, hijriOffset);

  const number = kind === 'date' ? dayCount(today, date) : numberIn(typed[kind], PAGES);
  const goal =
    number === null ? null : kind === 'pages' ? { dailyPages: number } : { endsOn: addDays(today, number - 1) };
  const planned = goal && plan(goal);
  const submit = () => planned && onSubmit(planned, goal).catch((error) => setFailure(explainFailedSave(error)));

  return (
    <>
      <Text variant="strong">{t.goal}</Text>
      <Segments label={t.goal} options={t.goals} value={kind} onChange={setKind} />
      {kind === 'date' ? (
        <DayPicker today={today} value={date} onChange={setDate} />
      ) : (
        <NumberField
          label={t.amounts[kind]}
          hint={t.amountHints[kind]}
          range={PAGES}
          value={typed[kind]}
          onChangeText={(text) => setTyped({ ...typed, [kind]: text })}
        />
      )}
      {ramadan && (
        <Button
          kind="outlined"
          icon={kind === 'date' && date === ramadan ? 'check' : 'moon-waning-crescent'}
          label={t.ramadan}
          onPress={() => {
            setKind('date');
            setDate(ramadan);
          }}
        />
      )}
      {children}
      {planned && (
        <View accessible testID="khatmah-preview" style={styles.preview}>
          <LiveText variant="title" center>
            {t.pace(planned)}
          </LiveText>
          <Text center>{t.ending(planned.endsOn, hijriOffset)}</Text>
          <Text variant="caption" center>
            {`${t.gregorian(planned.endsOn)}، ${t.inDays(dayCount(today, planned.endsOn))}`}
          </Text>
        </View>
      )}
      {failure !== '' && <ErrorText>{failure}</ErrorText>}
      <Button label={submitLabel} disabled={!planned} onPress={submit} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { padding: space.sm, ...filled(colors.tint) },
}));
