import { useState } from 'react';
import { View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { NumberField, numberIn } from '../../components/ui/NumberField';
import { Sheet } from '../../components/ui/Sheet';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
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
  const { number } = useStrings();
  const { notice, now, newId, explainFailedSave } = useServices();
  const { save } = useGardenActions();
  const evidence = useEvidence(act.id);
  const [id] = useState(newId);
  const [text, setText] = useState(number(unitsToNext(act, 0)));
  const [failure, setFailure] = useState('');
  const units = numberIn(text, UNITS);

  async function record() {
    if (!units) return;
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
      <NumberField
        label={t.howMany[act.unit]}
        range={UNITS}
        value={text}
        onChangeText={setText}
        onSubmitEditing={record}
        hint={t.rate(act)}
        error={failure || undefined}
      />
      <Button label={t.record} disabled={!units} onPress={record} />
      <Loaded inline query={evidence}>
        {(hadiths) =>
          hadiths.map(({ reference, grading, text: hadith }) => (
            <View key={reference} style={styles.hadith}>
              <Heading variant="strong" color="accent">
                {t.evidence(reference)}
              </Heading>
              <Text variant="caption" color="gold">
                {grading}
              </Text>
              <Prose selectable>{hadith}</Prose>
            </View>
          ))
        }
      </Loaded>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  hadith: { gap: space.xs, marginTop: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
