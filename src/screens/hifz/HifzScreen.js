import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, row, space } from '../../components/theme';
import { Binding } from '../../components/ui/Binding';
import { Button, IconButton } from '../../components/ui/Button';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { NumberStar } from '../../components/ui/Star';
import { Heading, Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useHifzToday } from '../../utils/hifz/hooks';
import { LAST_PAGE, pagesKnown } from '../../utils/hifz/rules/known';
import { planDay, reciteParams } from '../../utils/hifz/rules/plan';
import { hifzStrings } from '../../utils/hifz/strings';
import { MarkSheet } from './MarkSheet';
import { TodayList } from './TodayList';

export function HifzScreen() {
  const t = useStringsOf(hifzStrings);
  const today = useTodayKey();
  const map = <IconButton icon="view-grid-outline" label={t.map.title} to="HifzMap" />;
  return (
    <Screen title={t.title} actions={map} query={useHifzToday(today)} scrolls>
      {(stored) => <Overview {...stored} today={today} />}
    </Screen>
  );
}

/** @param {{ records: import('../../utils/hifz/rules/record').PageRecord[], hasDueSlips: boolean, today: string }} props */
function Overview({ records, hasDueSlips, today }) {
  const t = useStringsOf(hifzStrings);
  const plan = planDay(records, useSetting('hifz'), today);
  const [isMarking, setMarking] = useState(false);
  const hasBegun = records.length > 0;
  const amount = pagesKnown(records);
  return (
    <View style={styles.page}>
      {hasBegun ? <TodayList plan={plan} /> : <Welcome first={plan.tasks[0]} onMark={() => setMarking(true)} />}
      <View>
        {hasBegun && (
          <>
            <GroupLabel>{t.mine}</GroupLabel>
            <ListRow
              icon="view-grid-outline"
              title={t.amount(amount, LAST_PAGE)}
              below={
                <View aria-hidden style={styles.bar}>
                  <ProgressBar fraction={amount / LAST_PAGE} label={t.mine} />
                </View>
              }
              to="HifzMap"
            />
            <ListRow
              icon="playlist-edit"
              title={t.marking.title}
              detail={t.marking.help}
              onPress={() => setMarking(true)}
            />
          </>
        )}
        <ListRow icon="calendar-check-outline" title={t.plan.title} detail={t.plan.help} to="HifzSettings" />
        {(hasBegun || hasDueSlips) && <GroupLabel>{t.tests}</GroupLabel>}
        {hasDueSlips && (
          <ListRow
            icon="history"
            title={t.testMistakes}
            detail={t.testMistakesHelp}
            to={['Quiz', { scope: 'mistakes' }]}
          />
        )}
        {hasBegun && (
          <ListRow icon="head-lightbulb-outline" title={t.testMemorized} to={['Quiz', { scope: 'memorized' }]} />
        )}
      </View>
      {isMarking && <MarkSheet records={records} onClose={() => setMarking(false)} />}
    </View>
  );
}

/** @param {{ first?: import('../../utils/hifz/rules/plan').Task, onMark: () => void }} props */
function Welcome({ first, onMark }) {
  const t = useStringsOf(hifzStrings);
  return (
    <>
      <Binding>
        <Heading variant="display" color="onBinding" center>
          {t.welcome}
        </Heading>
        <Text color="onBinding" center>
          {t.welcomeHelp}
        </Text>
      </Binding>
      {t.steps.map(([title, help], index) => (
        <View key={title} accessible style={styles.step}>
          <NumberStar number={index + 1} />
          <View style={layout.fill}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{help}</Text>
          </View>
        </View>
      ))}
      <Button icon="playlist-edit" label={t.marking.title} onPress={onMark} />
      {first?.range && (
        <Button kind="outlined" label={t.beginWith(first.range.from.surah)} to={['Recite', reciteParams(first)]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingTop: space.lg },
  step: { ...row, gap: space.md },
  bar: { paddingVertical: space.xs },
});
