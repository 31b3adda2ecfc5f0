import { parseQuery } from './query.js';

/** What is left of a longer saying must be a quotation in its own right. */
const QUOTATION = '(?=\\S+ \\S+ \\S)';

/**
 * Model-labelled: words that say what kind of text is meant, in the spelling of keys. The first that fits is used.
 * @type {[string[], string, string?][]} The types, the words before the rest, and any that may follow it.
 */
const LEADS = [
  [['dream'], '(ما )?((تفسير|تاويل|معني) )?(حلم|الحلم|منام|رويا|حلمت( اني| ان)?) ', '( في (المنام|الحلم))?'],
  [['dream'], '(ما )?((تفسير|تاويل|معني) )?((رويه|رايت) )?', ' في (المنام|الحلم|منامي)'],
  [['ayah', 'tafsir'], '(ما )?(تفسير|معني) (ايه |الايه |قوله تعالي )?'],
  [['ayah'], '(ال)?(ايه|ايات) (عن |فيها )?|(قال|قوله|قول|يقول) (الله )?(تعالي|عز وجل) '],
  [['bukhari'], '(شرح |نص )?(ال)?(حديث|احاديث) (عن |فيه |الرسول |النبي )?|(صحيح )?البخاري '],
  [['bukhari'], `(قال|قول|يقول) (رسول الله|الرسول|النبي) (صلي الله عليه وسلم )?(?!صلي )${QUOTATION}`],
  [['dhikr', 'fortress'], '(ال)?(دعاء|دعا|ادعيه|اذكار) (عند |قبل )?|ذكر '],
  [['fatwa'], '((ما )?(هو )?حكم|فتوي|فتاوي|هل يجوز) (عن |في )?'],
  [['fiqh'], '(فقه|احكام) '],
  [['reciter', 'track'], '(القاري|تلاوه|بصوت) '],
  [['track', 'video'], '(خطبه|محاضره|درس) (عن )?'],
  [['video'], '(فيديو|مقطع) (عن )?'],
];

/**
 * Reads «حديث إنما الأعمال» as «إنما الأعمال», sought among the hadiths.
 * @param {import('./query.js').TypedWord[]} words
 */
export function findNamedBook(words) {
  const keys = words.map(({ key }) => key).join(' ');
  for (const [types, before, after = ''] of LEADS) {
    const [start, end] = [keys.match(`^(${before})`)?.[0].length, keys.search(`${after}$`)];
    if (start === undefined || end <= start) continue;
    // A spelling is as long as its key.
    const query = parseQuery(
      words
        .map(({ spelling }) => spelling)
        .join(' ')
        .slice(start, end),
    );
    if (query.kind === 'words') return { types, query };
  }
  return undefined;
}
