import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { findEntry, listActs, PARADISE, saveEntry } from '../../utils/data/paradise';
import { actOfPhrase } from '../../utils/domain/paradise';
import { useContent, useUserData } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useService, useServices, useStringsOf } from '../../utils/hooks/services';
import { tasbihStrings } from '../../utils/i18n/tasbih';
import { createTasbih } from '../../utils/services/tasbih';
import { useSession } from './useSession';

/**
 * Offers to log a complete session in the garden, if its phrase is one of the acts.
 * @param {{ phrase: string }} props
 */
export function GardenOffer({ phrase }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(tasbihStrings);
  const { user, now, reportFailedSave } = useServices();
  const { current } = useService(createTasbih);
  const id = useSession((session) => session.id) ?? '';
  const acts = useContent('catalog', listActs).value;
  const logged = useUserData(PARADISE, findEntry, id).value;
  const match = useMemo(() => acts && actOfPhrase(acts, phrase), [acts, phrase]);
  // The count is read only when it is needed, so that a tap does not draw this again.
  const units = () => (current.get()?.count ?? 0) * (match?.unitsPerSaying ?? 0);
  const isAllLogged = useSession(() => units() <= (logged?.units ?? 0));

  if (!match || logged === undefined) return null;
  if (isAllLogged) {
    return <Button kind="plain" icon="check" label={t.planted} onPress={() => navigation.navigate('Paradise')} />;
  }
  const record = () => {
    const entry = { id, actId: match.actId, units: units(), createdAt: now().getTime() };
    user.write(PARADISE, (db) => saveEntry(db, entry)).catch(reportFailedSave);
  };
  return <Button kind="plain" icon="sprout" label={logged ? t.plantMore : t.plant} onPress={record} />;
}
