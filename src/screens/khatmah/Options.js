import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useDeeds } from '../../utils/deeds/hooks';
import { useKhatmahActions } from '../../utils/khatmah/hooks';
import { dayCount, replan } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { DeedChoice } from './DeedChoice';
import { PlaceForm } from './PlaceForm';
import { PlanForm } from './PlanForm';

/** @param {{ khatmah: import('../../utils/khatmah/rules/plan').Khatmah }} props */
export function Options({ khatmah }) {
  const t = useStringsOf(khatmahStrings);
  const hijriOffset = useSetting('hijriOffset');
  const { change } = useKhatmahActions();
  const deeds = useDeeds();
  const [open, setOpen] = useState(/** @type {'plan' | 'place' | 'deed' | 'stop' | null} */ (null));
  const close = () => setOpen(null);
  const deed = deeds.data?.find(({ id, archived }) => id === khatmah.deedId && !archived);

  /** @type {(name: NonNullable<typeof open>, icon: import('../../components/ui/Icon').IconName, detail?: string) => import('react').ReactNode} */
  const option = (name, icon, detail) => (
    <ListRow icon={icon} title={t.options[name]} detail={detail} onPress={() => setOpen(name)} />
  );

  return (
    <View>
      <GroupLabel>{t.plan}</GroupLabel>
      {option('plan', 'calendar-check-outline', `${t.pace(khatmah)}، ${t.ending(khatmah.endsOn, hijriOffset)}`)}
      {option('place', 'bookmark-outline', t.pageAndAyah(khatmah.nextPage))}
      {option('deed', 'clipboard-check-outline', deed?.title ?? t.noDeed)}
      {option('stop', 'pause')}
      {open === 'stop' && (
        <ConfirmSheet
          question={t.stopQuestion}
          warning={t.stopWarning}
          confirm={t.options.stop}
          onConfirm={() => change((current) => ({ ...current, closedOn: current.day }))}
          onClose={close}
        />
      )}
      {open && open !== 'stop' && (
        <Sheet title={t.options[open]} onClose={close}>
          {open === 'plan' && (
            <PlanForm
              today={khatmah.day}
              days={Math.max(dayCount(khatmah.day, khatmah.endsOn), 1)}
              dailyPages={khatmah.dailyPages}
              submitLabel={t.save}
              plan={(goal) => replan(khatmah, goal)}
              onSubmit={(_, goal) => change((current) => replan(current, goal)).then(close)}
            />
          )}
          {open === 'place' && <PlaceForm page={khatmah.nextPage} onDone={close} />}
          {open === 'deed' && <DeedChoice deeds={deeds} chosen={deed?.id ?? null} onDone={close} />}
        </Sheet>
      )}
    </View>
  );
}
