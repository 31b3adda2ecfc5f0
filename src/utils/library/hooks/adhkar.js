import { useData } from '../../core/hooks/queries';
import { useService, useStore } from '../../core/hooks/services';
import { usePeriod } from '../../core/hooks/useToday';
import { createAdhkar } from '../adhkarService';
import { stillCounts } from '../rules/adhkarTime';
import { stepsOf } from '../rules/dhikrSteps';
import { readChapter } from '../sql/texts';
import { withTracks } from './texts';

export const useAdhkar = () => useService(createAdhkar);

const minuteOf = (/** @type {Date} */ moment) => moment.toISOString().slice(0, 16);

/** The counts of the occasions under way, by item. Null until they have been read. */
export function useCounts() {
  const now = usePeriod(minuteOf).moment.getTime();
  const running = useStore(useAdhkar().counts)?.filter(([, , endsAt]) => stillCounts(endsAt, now));
  return running ? Object.fromEntries(running.map(([id, count]) => [id, count])) : null;
}

/**
 * @param {import('../rules/library').Section} section
 * @param {string} category
 */
export const useChapter = (section, category) =>
  useData(['chapter', section, category], ['catalog'], async ({ content }) => {
    const items = await withTracks(content, await content.read('catalog', (db) => readChapter(db, section, category)));
    return { items, steps: items.map(stepsOf) };
  });
