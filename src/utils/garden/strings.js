import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { REWARDS } from './rules.js';

/** @typedef {import('./rules.js').Act} Act */
/** @typedef {import('./rules.js').Reward} Reward */
/** @typedef {import('./rules.js').Totals} Totals */

/** @type {Record<Reward | Act['unit'], [one: string, two: string, few: string, many: string, other: string]>} */
const NOUNS = {
  tree: ['شجرة واحدة', 'شجرتان', 'أشجار', 'شجرة', 'شجرة'],
  treasure: ['كنز واحد', 'كنزان', 'كنوز', 'كنزًا', 'كنز'],
  house: ['بيت واحد', 'بيتان', 'بيوت', 'بيتًا', 'بيت'],
  palace: ['قصر واحد', 'قصران', 'قصور', 'قصرًا', 'قصر'],
  time: ['مرة واحدة', 'مرتان', 'مرات', 'مرة', 'مرة'],
  day: ['يوم واحد', 'يومان', 'أيام', 'يومًا', 'يوم'],
  mosque: ['مسجد واحد', 'مسجدان', 'مساجد', 'مسجدًا', 'مسجد'],
};

export const paradiseStrings = defineStrings((n) => {
  /** @type {(count: number, noun: keyof typeof NOUNS) => string} */
  const amount = (count, noun) => countingIn(n)(...NOUNS[noun])(count);

  return {
    title: 'ابنِ جنتك',
    amount,
    rewards: { tree: 'الأشجار', treasure: 'الكنوز', house: 'البيوت', palace: 'القصور' },
    garden(/** @type {Totals} */ totals) {
      const earned = REWARDS.filter((reward) => totals[reward] > 0).map((reward) => amount(totals[reward], reward));
      return earned.length > 0 ? `رسم حديقة فيها ${earned.join('، و')}` : 'رسم حديقة تنتظر أول غرس';
    },
    encouragement: 'هذه الحديقة رسم للتشجيع على العمل، وليست صورة للجنة ولا حسابًا للأجر، فالأجر عند الله وحده.',
    acts: 'سجّل عملًا',
    rate: (/** @type {Act} */ { reward, perUnit, unit, unitsRequired }) =>
      `${amount(perUnit, reward)} لكل ${unitsRequired === 1 ? NOUNS[unit][4] : amount(unitsRequired, unit)}`,
    remaining: (/** @type {number} */ units, /** @type {Act} */ act) => `الباقي: ${amount(units, act.unit)}`,
    howMany: { time: 'عدد المرات', day: 'عدد الأيام', mosque: 'عدد المساجد' },
    record: 'سجّل',
    gained: (/** @type {number} */ count, /** @type {Reward} */ reward) => `الجديد في حديقتك: ${amount(count, reward)}`,
    recorded: 'سُجّل العمل',
    evidence: (/** @type {string} */ reference) => `الدليل: ${n(reference)}`,

    log: 'سجل الأعمال',
    noEntries: 'لم تسجّل عملًا بعد',
    noEntriesHelp: 'سجّل عملًا من القائمة أسفل الحديقة ليظهر هنا.',
    unknownAct: 'عمل غير متاح في هذا الإصدار',
    remove: (/** @type {string} */ entry) => `احذف: ${entry}`,
    removed: 'حُذف من السجل',
  };
});
