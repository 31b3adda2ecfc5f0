import { Button } from '../../components/ui/Button';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useActs, useGardenEntry } from '../../utils/garden/hooks';
import { actOfPhrase, entryOfSession } from '../../utils/garden/rules';
import { useSession, useTasbih } from '../../utils/tasbih/hooks';
import { tasbihStrings } from '../../utils/tasbih/strings';

/**
 * Offers to log a complete session in the garden, if its phrase is one of the acts.
 * @param {{ phrase: string }} props
 */
export function GardenOffer({ phrase }) {
  const t = useStringsOf(tasbihStrings);
  const { current, sendToGarden } = useTasbih();
  const id = useSession((session) => session.id) ?? '';
  const acts = useActs().data;
  const sent = useGardenEntry(id);
  const match = acts && actOfPhrase(acts, phrase);
  // Not the count itself, so that a tap does not draw this again.
  const isAllSent = useSession(({ count }) => count * (match?.unitsPerSaying ?? 0) <= (sent?.units ?? 0));

  if (!acts || !match || sent === undefined) return null;
  if (isAllSent) {
    return <Button kind="plain" icon="check" label={t.planted} to="Paradise" />;
  }
  const send = () => {
    const session = current.get();
    const entry = session && entryOfSession(acts, session);
    if (entry) sendToGarden(entry);
  };
  return <Button kind="plain" icon="sprout" label={sent ? t.plantMore : t.plant} onPress={send} />;
}
