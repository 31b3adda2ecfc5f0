import { ADHKAR_CHAPTERS } from './rules/adhkarDue';
import { sessionProgress, stepsOf } from './rules/dhikrSteps';
import { readChapterCounts } from './sql/dhikrCounts';
import { readChapter } from './sql/texts';

/**
 * If the current morning or evening adhkar are done, when their counts start afresh; otherwise 0. They are done at
 * any moment before that. It changes with the topic `DHIKR_COUNTS`, and opens no catalog unless they were begun.
 * @param {Pick<import('../services').Services, 'user' | 'content' | 'now'>} services
 * @param {import('./rules/adhkarDue').AdhkarTime} time
 */
export async function adhkarDoneUntil({ user, content, now }, time) {
  for (const chapter of ADHKAR_CHAPTERS[time]) {
    const rows = await user.read((db) => readChapterCounts(db, chapter, now()));
    if (rows.length === 0) continue;
    const section = chapter.startsWith('dhikr') ? 'dhikr' : 'fortress';
    const items = await content.read('catalog', (db) => readChapter(db, section, chapter));
    const { done, total } = sessionProgress(items.map(stepsOf), Object.fromEntries(rows));
    if (total > 0 && done === total) return Math.min(...rows.map(([, , endsAt]) => endsAt));
  }
  return 0;
}
