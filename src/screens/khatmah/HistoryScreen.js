import { IconButton } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { RecordRow } from '../../components/ui/RecordRow';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahActions, useLatestKhatmah, usePastKhatmahs } from '../../utils/khatmah/hooks';
import { dayCount, isFinished, LAST_PAGE } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';

export function HistoryScreen() {
  const t = useStringsOf(khatmahStrings);
  return (
    <Screen title={t.history}>
      <QueryList
        query={usePastKhatmahs()}
        empty={{ icon: 'history', title: t.noHistory, help: t.noHistoryHelp }}
        Row={PastKhatmah}
        rowHeight={72}
      />
    </Screen>
  );
}

/** @param {{ item: import('../../utils/khatmah/rules/plan').Khatmah }} props */
function PastKhatmah({ item: khatmah }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(khatmahStrings);
  const { reportFailedSave } = useServices();
  const { remove, resume } = useKhatmahActions();
  const { firstPage, nextPage, startedOn, day } = khatmah;
  const date = t.hijri(day, useSetting('hijriOffset'));
  const outcome = isFinished(khatmah) ? t.finishedIn(dayCount(startedOn, day)) : t.stoppedAt(nextPage);
  // Only one runs at a time.
  const canResume = useLatestKhatmah().data?.closedOn && !isFinished(khatmah);
  return (
    <RecordRow
      testID="past-khatmah"
      title={firstPage === 1 ? t.whole : t.span({ first: firstPage, last: LAST_PAGE })}
      amount={outcome}
      detail={canResume ? `${date}. ${t.tapToResume}` : date}
      onPress={canResume ? () => resume(khatmah).then(() => navigation.popTo('Khatmah'), reportFailedSave) : undefined}
      action={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={`${t.remove}: ${outcome}، ${date}`}
          onPress={() => remove(khatmah).catch(reportFailedSave)}
        />
      }
    />
  );
}
