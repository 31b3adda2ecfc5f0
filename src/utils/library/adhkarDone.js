import { ADHKAR_CHAPTERS } from './rules/adhkarDue';
import { saidAfter } from './rules/afterPrayer';
import { sessionProgress, stepsOf } from './rules/dhikrSteps';
import { readChapterCounts } from './sql/dhikrCounts';
import { readChapter } from './sql/texts';

/**
 * If the current adhkar of a kind are done, when their counts start afresh; otherwise 0. They are done at any moment
 * before that. It changes with the topic `DHIKR_COUNTS`, and opens no catalog unless they were begun.
 * @param {Pick<import('../services').Services, 'user' | 'content' | 'now'>} services
 * @param {import('./rules/adhkarDue').Recitation} name
 * @param {import('../prayer/rules/settings').PrayerName} [prayer] The last one, for the adhkar that follow it.
 */
export async function adhkarDoneUntil({ user, content, now }, name, prayer) {
  const chapters = ADHKAR_CHAPTERS[name];
  const counts = await user.read((db) => readChapterCounts(db, chapters, now()));
  for (const chapter of chapters) {
    const rows = counts.filter(([, , , chapterId]) => chapterId === chapter);
    if (rows.length === 0) continue;
    const section = chapter.startsWith('dhikr') ? 'dhikr' : 'fortress';
    const items = await content.read('catalog', (db) => readChapter(db, section, chapter));
    const { done, total } = sessionProgress(saidAfter(items, prayer).map(stepsOf), Object.fromEntries(rows));
    if (total > 0 && done === total) return Math.min(...rows.map(([, , endsAt]) => endsAt));
  }
  return 0;
}
