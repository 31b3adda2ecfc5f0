import { addDays, dayKey } from '../core/rules/dayKeys';
import { completeDeed, DEEDS, findSuggested } from './sql';

const NOON = 12;

/**
 * Ticks the deed of those adhkar, if the user has it. Evening adhkar that end after midnight are the day before's.
 * It reports a failure to save, and never rejects.
 * @param {import('../services').Services} services
 * @param {'morningAdhkar' | 'eveningAdhkar'} suggestion
 */
export async function completeSuggestedDeed({ user, now, reportFailedSave }, suggestion) {
  const moment = now();
  const day = addDays(dayKey(moment), suggestion === 'eveningAdhkar' && moment.getHours() < NOON ? -1 : 0);
  await user
    .write(DEEDS, async (db) => {
      const deed = await findSuggested(db, suggestion);
      if (deed) await completeDeed(db, deed.id, day, moment);
    })
    .catch(reportFailedSave);
}
