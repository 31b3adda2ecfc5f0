import { useState } from 'react';
import { useData } from '../../core/hooks/queries';
import { useService, useSetting, useStore } from '../../core/hooks/services';
import { useMinute } from '../../core/hooks/useToday';
import { prayersAround } from '../../prayer/rules/times';
import { createAdhkar } from '../adhkarService';
import { ADHKAR_CHAPTERS } from '../rules/adhkarDue';
import { stillCounts } from '../rules/adhkarTime';
import { saidAfter } from '../rules/afterPrayer';
import { stepsOf } from '../rules/dhikrSteps';
import { readChapter } from '../sql/texts';
import { withTracks } from './texts';

export const useAdhkar = () => useService(createAdhkar);

/** The counts of the occasions under way, by item. Null until they have been read. */
export function useCounts() {
  const now = useMinute().getTime();
  const running = useStore(useAdhkar().counts)?.filter(([, , endsAt]) => stillCounts(endsAt, now));
  return running ? Object.fromEntries(running.map(([id, count]) => [id, count])) : null;
}

/**
 * @param {import('../rules/library').Section} section
 * @param {string} category
 */
export const useChapter = (section, category) =>
  useData(['chapter', section, category], ['catalog'], async ({ content }) =>
    withTracks(content, await content.read('catalog', (db) => readChapter(db, section, category))),
  );

/**
 * A chapter's items as they are said after a prayer, and their steps. As a hook, it is not worked out at each tap.
 * @param {import('../sql/texts').Item[]} whole
 * @param {import('../../prayer/rules/settings').PrayerName} [prayer]
 */
export function useSteps(whole, prayer) {
  'use memo';
  const items = saidAfter(whole, prayer);
  return { items, steps: items.map(stepsOf) };
}

/**
 * The prayer that a chapter follows, if it is the after-prayer one and a city is chosen. It does not change under a
 * recitation that has begun.
 * @param {string} category
 * @param {boolean} isBegun
 */
export function usePrayerBefore(category, isBegun) {
  const settings = { prayer: useSetting('prayer'), hijriOffset: useSetting('hijriOffset') };
  const now = useMinute().getTime();
  const latest = category === ADHKAR_CHAPTERS.afterPrayer[0] ? prayersAround(now, settings)?.previous.name : undefined;
  const [prayer, setPrayer] = useState(latest);
  if (prayer !== latest && !isBegun) setPrayer(latest);
  return prayer;
}
