import { useState } from 'react';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahActions } from '../../utils/khatmah/hooks';
import { newKhatmah, PAGES } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { FIRST_AYAH, JUZ_STARTS, pageOf } from '../../utils/quran/rules/quran';
import { PlanForm } from './PlanForm';

const RANGES = { juz: { min: 1, max: JUZ_STARTS.length }, page: PAGES };
const USUAL_DAYS = 30;

/** @param {{ today: string }} props */
export function NewKhatmah({ today }) {
  const t = useStringsOf(khatmahStrings);
  const { newId, place } = useServices();
  const { begin } = useKhatmahActions();
  const readingPage = pageOf(useStore(place) ?? FIRST_AYAH);
  const [id] = useState(newId);
  const [start, setStart] = useState(/** @type {'first' | 'place' | 'juz' | 'page'} */ ('first'));
  const [typed, setTyped] = useState({ juz: t.number(1), page: t.number(readingPage) });

  const field = start === 'juz' || start === 'page' ? start : null;
  const number = field ? numberIn(typed[field], RANGES[field]) : start === 'place' ? readingPage : 1;
  const page = number && start === 'juz' ? pageOf(JUZ_STARTS[number - 1]) : number;
  const hint = page ? t.toTheEnd(page) : undefined;
  return (
    <PlanForm
      today={today}
      days={USUAL_DAYS}
      submitLabel={t.submit}
      plan={(goal) => (page ? newKhatmah(id, page, today, goal) : null)}
      onSubmit={begin}
    >
      <Text variant="strong">{t.start}</Text>
      <Segments label={t.start} options={t.starts} value={start} onChange={setStart} />
      {field ? (
        <NumberField
          label={t.startNumbers[field]}
          hint={hint}
          range={RANGES[field]}
          value={typed[field]}
          onChangeText={(text) => setTyped({ ...typed, [field]: text })}
        />
      ) : (
        start === 'place' && <Text variant="caption">{hint}</Text>
      )}
    </PlanForm>
  );
}
