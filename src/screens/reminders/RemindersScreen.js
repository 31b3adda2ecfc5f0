import { useState } from 'react';
import { View } from 'react-native';
import { layout, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { AlertText, Heading, Text } from '../../components/ui/Text';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { hasNotifications } from '../../utils/platform/notifications';
import { PRAYERS } from '../../utils/prayer/rules/settings';
import { prayerStrings } from '../../utils/prayer/strings';
import { useReminderActions, useReminderProblem } from '../../utils/reminders/hooks';
import { PRACTICE_RULES } from '../../utils/reminders/rules/kinds';
import { ADHKAR_AFTER_MINUTES } from '../../utils/reminders/rules/schedule';
import { MINUTES_BEFORE, PRACTICES } from '../../utils/reminders/rules/settings';
import { reminderStrings } from '../../utils/reminders/strings';
import { meStrings } from '../../utils/settings/strings/me';
import { CalendarFileButton } from './CalendarFileButton';
import { LabelledStepper } from './LabelledStepper';
import { TimeSheet } from './TimeSheet';

export function RemindersScreen() {
  const styles = useStyles();
  const t = useStringsOf(reminderStrings);
  const prayer = useStringsOf(prayerStrings);
  const { city } = useSetting('prayer');
  const { on, minutesBefore } = useSetting('reminders');
  const { turn, change } = useReminderActions();
  const footer = hasNotifications ? (
    <Problem />
  ) : (
    <Footer>
      <CalendarFileButton kinds={on} />
    </Footer>
  );
  return (
    <Screen title={useStringsOf(meStrings).me.reminders} scrolls footer={footer}>
      <Text color="muted" style={styles.intro}>
        {hasNotifications ? t.onPhone : t.inBrowser}
      </Text>
      <Heading style={styles.group}>{t.groups.prayers}</Heading>
      <ListRow
        to="City"
        icon="map-marker-outline"
        title={city?.name ?? t.chooseCity}
        detail={city ? undefined : t.chooseCityHelp}
      />
      {city && (
        <>
          {PRAYERS.map((name) => (
            <SwitchRow
              key={name}
              title={prayer.name(name)}
              isOn={on.includes(name)}
              onChange={(isOn) => turn(name, isOn)}
            />
          ))}
          <LabelledStepper
            words={t.before}
            value={minutesBefore}
            range={MINUTES_BEFORE}
            onChange={(minutes) => change({ minutesBefore: minutes })}
          />
        </>
      )}
      <Heading style={styles.group}>{t.groups.practices}</Heading>
      {PRACTICES.map((kind) => (
        <PracticeRow key={kind} kind={kind} hasCity={city !== null} />
      ))}
    </Screen>
  );
}

/** @param {{ kind: import('../../utils/reminders/rules/settings').Practice, hasCity: boolean }} props */
function PracticeRow({ kind, hasCity }) {
  const t = useStringsOf(reminderStrings);
  const { on, times } = useSetting('reminders');
  const { turn, change } = useReminderActions();
  const [isChoosing, setChoosing] = useState(false);
  const { name, when } = t.practices[kind];
  const follows = hasCity && PRACTICE_RULES[kind].follows;
  const time = t.time.shown(times[kind]);
  return (
    <>
      <SwitchRow
        title={name}
        detail={follows ? t.after(follows, ADHKAR_AFTER_MINUTES) : when}
        isOn={on.includes(kind)}
        onChange={(isOn) => turn(kind, isOn)}
      />
      {on.includes(kind) && !follows && (
        <ListRow
          icon="clock-outline"
          title={t.time.label}
          aria-label={`${t.time.of(name)}، ${time}`}
          trailing={
            <Text variant="strong" color="accent">
              {time}
            </Text>
          }
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <TimeSheet
          title={t.time.of(name)}
          minutes={times[kind]}
          onChange={(minutes) => change({ times: { ...times, [kind]: minutes } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** It stays in sight, whichever switch brought it on. */
function Problem() {
  const { problems } = useStringsOf(reminderStrings);
  const { problem, solve } = useReminderProblem();
  if (!problem) return null;
  return (
    <Footer>
      <AlertText>{problems[problem].text}</AlertText>
      <Button label={problems[problem].action} onPress={solve} />
    </Footer>
  );
}

/** @param {import('react').PropsWithChildren} props */
function Footer({ children }) {
  const bottom = useFootInset();
  return <View style={[useStyles().footer, { paddingBottom: bottom + space.sm }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  intro: { marginTop: space.md },
  group: { marginTop: space.xl },
  footer: {
    ...layout.gutters,
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.ornament,
  },
}));
