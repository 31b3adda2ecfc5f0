import { Button } from '../../components/Button';
import { findEntry, listActs, PARADISE, saveEntry } from '../../utils/data/paradise';
import { entryForSession } from '../../utils/domain/paradise';
import { useContent, useUserData } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { tasbihStrings } from '../../utils/i18n/tasbih';
import { useSession } from './useSession';

/** Offers to log a complete session in the garden, if its phrase is one of the acts. */
export function GardenOffer() {
  const navigation = useAppNavigation();
  const t = useStringsOf(tasbihStrings);
  const { user, now, reportFailedSave } = useServices();
  const session = useSession((current) => current);
  const acts = useContent('catalog', listActs).value;
  const logged = useUserData(PARADISE, findEntry, session?.id ?? '').value;
  const entry = session && acts && entryForSession(acts, session);

  if (!entry || logged === undefined) return null;
  const record = () =>
    user.write(PARADISE, (db) => saveEntry(db, { ...entry, createdAt: now().getTime() })).catch(reportFailedSave);
  return logged && logged.units >= entry.units ? (
    <Button kind="plain" icon="check" label={t.planted} onPress={() => navigation.navigate('Paradise')} />
  ) : (
    <Button kind="plain" icon="sprout" label={logged ? t.plantMore : t.plant} onPress={record} />
  );
}
