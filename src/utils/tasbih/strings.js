import { defineStrings } from '../core/strings/defineStrings.js';
import { MAX_PHRASE_LENGTH } from './rules/session.js';

/** @typedef {import('./rules/session.js').Session} Session */

export const PHRASES = [
  'سبحان الله',
  'الحمد لله',
  'الله أكبر',
  'لا إله إلا الله',
  'أستغفر الله',
  'سبحان الله وبحمده',
  'سبحان الله العظيم وبحمده',
  'لا حول ولا قوة إلا بالله',
  'اللهم صلِّ على محمد',
];

export const tasbihStrings = defineStrings((n) => ({
  title: 'المسبحة',
  outOf: (/** @type {number} */ target) => `من ${n(target)}`,
  progress: (/** @type {Session} */ { count, target }) => `${n(count)} من ${n(target)}`,
  tapHelp: 'المس أي موضع من اللوحة لتعدّ',
  complete: 'بلغت هدفك، ولك أن تواصل',
  undo: 'أنقص واحدة',
  reset: 'ابدأ من الصفر',
  resetQuestion: 'هل تبدأ من الصفر؟',
  resetKeeps: 'اكتملت هذه الجلسة وستبقى في السجل.',
  resetDrops: 'لم تبلغ هدفك بعد، فلن تظهر هذه الجلسة في السجل.',
  resetConfirm: 'صفّر العدّاد',
  changeRestarts: 'إن غيّرته بدأ العدّ من الصفر، وبقي عدّك الحالي في السجل.',

  changePhrase: (/** @type {string} */ phrase) => `غيّر الذكر: ${phrase}`,
  choosePhrase: 'اختر الذكر',
  ownPhrase: 'أو اكتب ذكرًا آخر',
  phraseLength: (/** @type {number} */ length) => `${n(length)} من ${n(MAX_PHRASE_LENGTH)}`,
  phraseTooLong: (/** @type {number} */ length) =>
    `الحد الأقصى ${n(MAX_PHRASE_LENGTH)} حرفًا، وطول ما كتبت ${n(length)}.`,
  usePhrase: 'ابدأ بهذا الذكر',

  target: (/** @type {number} */ target) => `الهدف: ${n(target)}`,
  chooseTarget: 'اختر الهدف',
  ownTarget: 'أو اكتب عددًا آخر',
  useTarget: 'اعتمد الهدف',

  plant: 'سجّلها في جنتك',
  plantMore: 'سجّل الزيادة في جنتك',
  planted: 'سُجّلت، افتح جنتك',

  history: 'سجل التسبيح',
  unfinished: (/** @type {string} */ when) => `لم تكتمل، ${when}`,
  inGarden: (/** @type {string} */ when) => `${when}، في جنتك`,
  resume: 'أكملها',
  noHistory: 'لا توجد جلسات مكتملة بعد',
  noHistoryHelp: 'تظهر الجلسة هنا حين تبلغ هدفها.',
}));
