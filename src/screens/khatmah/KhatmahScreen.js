import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Binding } from '../../components/ui/Binding';
import { Button, IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useKhatmahActions, useLatestKhatmah } from '../../utils/khatmah/hooks';
import { isFinished, onDay, portionOf } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { CatchUp } from './CatchUp';
import { NewKhatmah } from './NewKhatmah';
import { Options } from './Options';
import { ComingDays, Progress } from './Progress';
import { TodayPortion } from './TodayPortion';

export function KhatmahScreen() {
  const t = useStringsOf(khatmahStrings);
  const today = useTodayKey();
  const query = useLatestKhatmah();
  const history = <IconButton icon="history" label={t.history} to="KhatmahHistory" />;
  return (
    // The form and the plan each open at their top.
    <Screen
      key={String(query.data === null || Boolean(query.data?.closedOn))}
      title={t.title}

      actions={history}
      query={query}
      scrolls
    >
      {(latest) => (
        <View style={styles.page}>
          {latest && !latest.closedOn ? (
            <Running khatmah={onDay(latest, today)} />
          ) : (
            <NoneRunning last={latest} today={today} />
          )}
        </View>
      )}
    </Screen>
  );
}

/** @param {{ khatmah: import('../../utils/khatmah/rules/plan').Khatmah }} props */
function Running({ khatmah }) {
  const portion = portionOf(khatmah);
  return (
    <>
      <TodayPortion nextPage={khatmah.nextPage} portion={portion} />
      {portion.behind > 0 && <CatchUp khatmah={khatmah} behind={portion.behind} />}
      <Progress khatmah={khatmah} />
      <ComingDays khatmah={khatmah} />
      <Options khatmah={khatmah} />
    </>
  );
}

/** @param {{ last: import('../../utils/khatmah/rules/plan').Khatmah | null, today: string }} props */
function NoneRunning({ last, today }) {
  const t = useStringsOf(khatmahStrings);
  const { reportFailedSave } = useServices();
  const { resume } = useKhatmahActions();
  return (
    <>
      <Binding>
        {last && isFinished(last) && (
          <Text variant="strong" color="gilt" center>
            {t.finished}
          </Text>
        )}
        <Heading variant="display" color="onBinding" center>
          {t.begin}
        </Heading>
        <Text color="onBinding" center>
          {t.beginHelp}
        </Text>
      </Binding>
      {last && !isFinished(last) && last.nextPage > last.firstPage && (
        <Button
          kind="outlined"
          icon="restore"
          label={t.resume(last.nextPage)}
          onPress={() => resume(last).catch(reportFailedSave)}
        />
      )}
      <NewKhatmah today={today} />
    </>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md, paddingTop: space.lg } });
