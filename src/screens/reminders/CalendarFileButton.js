import { Button } from '../../components/ui/Button';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { addDays, dayKey } from '../../utils/core/rules/dayKeys';
import { saveDocument } from '../../utils/platform/documents';
import { hasNotifications } from '../../utils/platform/notifications';
import { PRAYERS } from '../../utils/prayer/rules/settings';
import { calendarFile } from '../../utils/reminders/rules/calendarFile';
import { deviceClock, occurrencesOn } from '../../utils/reminders/rules/schedule';
import { reminderStrings } from '../../utils/reminders/strings';

const MONTH = { length: 31 };

/**
 * Saves a month as a calendar file with alarms. A phone has reminders of its own, and shows nothing.
 * @param {{
 *   days?: string[], kinds?: readonly import('../../utils/reminders/rules/settings').Kind[],
 *   settings?: Partial<import('../../utils/settings/rules/settings').Settings>,
 * }} props By default it holds the five prayers of a month from today. `settings` is for a city that is only visited.
 */
export function CalendarFileButton({ days, kinds = PRAYERS, settings: visited }) {
  const { settings, notice, now } = useServices();
  const t = useStringsOf(reminderStrings).file;

  async function save() {
    const chosen = { ...settings.get(), ...visited };
    const month = days ?? Array.from(MONTH, (_, index) => addDays(dayKey(now()), index));
    const occurrences = month.flatMap((day) => occurrencesOn(day, kinds, chosen, deviceClock));
    if (occurrences.length === 0) return notice.set({ message: t.empty });
    const text = calendarFile(occurrences, chosen, now().getTime());
    await saveDocument({ name: `reminders-${month[0]}.ics`, text, type: 'text/calendar' });
    notice.set({ message: t.saved });
  }

  return hasNotifications ? null : <Button kind="outlined" icon="calendar-export" label={t.save} onPress={save} />;
}
