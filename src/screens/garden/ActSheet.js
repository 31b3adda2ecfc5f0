import { useState } from 'react';
import { View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { ruledAbove, space, themedStyles } from '../../components/theme';
import { Loaded } from '../../components/ui/Loaded';
import { NumberForm } from '../../components/ui/NumberForm';
import { Sheet } from '../../components/ui/Sheet';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useEvidence, useGardenActions } from '../../utils/garden/hooks';
import { rewardsOf, UNITS, unitsToNext } from '../../utils/garden/rules';
import { paradiseStrings } from '../../utils/garden/strings';

/**
 * Logs an act, above its evidence.
 * @param {{
 *   act: import('../../utils/garden/rules').Act, unitsSoFar: number, onGrown: () => void, onClose: () => void,
 * }} props
 */
export function ActSheet({ act, unitsSoFar, onGrown, onClose }) {
  const styles = useStyles();
  const t = useStringsOf(paradiseStrings);
  const { notice, now, newId, explainFailedSave } = useServices();
  const { save } = useGardenActions();
  const evidence = useEvidence(act.id);
  const [id] = useState(newId);
  const [failure, setFailure] = useState('');

  /** @param {number} units */
  async function record(units) {
    try {
      await save({ id, actId: act.id, units, createdAt: now().getTime() });
    } catch (error) {
      setFailure(explainFailedSave(error));
      return;
    }
    const gained = rewardsOf(act, unitsSoFar + units) - rewardsOf(act, unitsSoFar);
    notice.set({ message: gained > 0 ? t.gained(gained, act.reward) : t.recorded });
    onClose();
    if (gained > 0) onGrown();
  }

  return (
    <Sheet title={act.title} onClose={onClose}>
      <NumberForm
        label={t.howMany[act.unit]}
        hint={t.rate(act)}
        error={failure || undefined}
        range={UNITS}
        initial={unitsToNext(act, 0)}
        submitLabel={t.record}
        onSubmit={record}
      />
      <Loaded inline query={evidence}>
        {(hadiths) =>
          hadiths.map(({ reference, grading, text: hadith }) => (
            <View key={reference} style={styles.hadith}>
              <Heading variant="emphasis">{t.evidence(reference)}</Heading>
              <Text variant="note">{grading}</Text>
              <Prose selectable>{hadith}</Prose>
            </View>
          ))
        }
      </Loaded>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  hadith: { gap: space.xs, marginTop: space.sm, paddingTop: space.md, ...ruledAbove(colors) },
}));
