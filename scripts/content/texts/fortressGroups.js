import { importFortress } from './fortress.js';
import { listDifferences } from './fortressDifferences.js';

/** @type {[key: string, name: string, firstItems: number[]][]} Model-labelled. A chapter goes by its first item's number. */
const GROUPS = [
  ['day', 'الصباح والمساء والنوم', [1, 75, 99, 112, 113, 114]],
  ['home', 'البيت واللباس', [5, 6, 7, 9, 10, 11, 16, 18, 267]],
  [
    'prayer',
    'الوضوء والمسجد والصلاة',
    [12, 13, 19, 20, 21, 22, 27, 33, 38, 41, 48, 50, 52, 53, 55, 66, 74, 116, 119, 138],
  ],
  ['remembrance', 'التسبيح والاستغفار', [140, 219, 248, 254, 266]],
  ['distress', 'الهم والكرب والخوف', [120, 122, 126, 129, 131, 132, 136, 139, 144, 193, 245]],
  ['refuge', 'التعوذ والتحصين', [133, 141, 146, 199, 203, 205, 244, 247]],
  ['food', 'الطعام والشراب والصيام', [176, 178, 180, 182, 183, 184, 185, 186, 187, 246]],
  ['travel', 'الركوب والسفر', [206, 207, 208, 209, 210, 211, 212, 214, 215, 216, 217]],
  ['people', 'المجالس ومعاملة الناس', [188, 189, 194, 195, 196, 197, 198, 200, 201, 202, 204, 224, 227, 230, 231, 232]],
  ['joy', 'الزواج والمولود وما يسرّ', [145, 190, 191, 192, 218, 240, 242]],
  ['illness', 'المرض والموت', [147, 149, 150, 153, 154, 155, 156, 160, 162, 163, 164, 165, 243]],
  ['nature', 'المطر والريح والهلال والحيوان', [166, 168, 169, 172, 173, 174, 175, 228, 229]],
  ['pilgrimage', 'الحج والعمرة', [233, 234, 235, 236, 237, 238, 239]],
];

/** @type {import('./tables.js').Importer} */
export function importFortressInGroups(read, drop) {
  const chapters = importFortress(read, drop);
  listDifferences(chapters, read, drop);
  const groups = GROUPS.map(([key, name, firstItems]) => ({
    id: `fortress:group:${key}`,
    name,
    children: chapters.filter(({ items = [] }) => firstItems.includes(Number(items[0].number))),
  }));
  const ungrouped = chapters.find((chapter) => !groups.some(({ children }) => children.includes(chapter)));
  if (ungrouped) throw new Error(`${ungrouped.id} is in no group.`);
  return groups;
}
