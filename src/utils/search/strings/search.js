import { listenStrings } from '../../audio/strings/listen.js';
import { defineStrings } from '../../core/strings/defineStrings.js';
import { countingIn } from '../../core/strings/plural.js';
import { libraryStrings } from '../../library/strings.js';
import { watchStrings } from '../../video/strings.js';
import { MAX_QUERY_LENGTH } from '../rules/query.js';

export const searchStrings = defineStrings((n, digits) => {
  /** @type {Record<string, string>} */
  const groups = {
    ayah: 'القرآن الكريم',
    ...libraryStrings(digits).sections,
    ...listenStrings(digits).groups,
    video: watchStrings(digits).videos,
  };
  const results = countingIn(n)('نتيجة واحدة', 'نتيجتان', 'نتائج', 'نتيجة', 'نتيجة');

  return {
    groups,
    results,
    box: 'ابحث في القرآن والكتب',
    shortBox: libraryStrings(digits).search,
    filter: 'أقسام النتائج',
    all: 'الكل',
    /** @type {(name: string, count: number) => string} */
    filterLabel: (name, count) => `${name}، ${results(count)}`,
    corrected: (/** @type {number} */ count) => `${results(count)} بهجاء قريب`,
    nearest: (/** @type {number} */ count) => `أقرب صياغة: ${results(count)}`,
    showAll: 'عرض الكل',
    showAllOf: (/** @type {string} */ name) => `عرض الكل: ${name}`,
    recent: 'ما بحثت عنه مؤخرًا',
    clearRecent: 'امسح السجل',
    recentCleared: 'مُسح سجل البحث',
    searching: 'جارٍ البحث في الكتب',
    failed: 'تعذّر البحث',
    /** @param {string[]} types */
    failedHelp: (types) =>
      `لم يشمل البحث: ${types.map((type) => groups[type]).join('، ')}. تأكد من وجود مساحة فارغة في جهازك.`,
    intro: 'ابحث في القرآن والأذكار والحديث والفقه',
    introHelp: `اكتب كلمة أو جزءًا من آية كما تنطقه، بلا تشكيل. وللانتقال إلى موضع اكتبه، مثل «البقرة\u00a0${n(255)}» أو «صفحة\u00a0${n(241)}» أو «جزء\u00a0عم» أو «البخاري\u00a0${n(6405)}».`,
    nothing: 'لم نجد نتائج',
    nothingHelp: 'جرّب كلمات أقل، أو كلمة أخرى بالمعنى نفسه.',
    noWords: 'لا توجد كلمات عربية في بحثك',
    noWordsHelp: `اكتب كلمة عربية، أو رقم سورة وآية مثل \u200e${n('2:255')}\u200e.`,
    tooLong: 'نص البحث طويل جدًا',
    tooLongHelp: `الحد الأقصى ${n(MAX_QUERY_LENGTH)} حرف. تكفي بضع كلمات متتابعة من النص.`,
  };
});
