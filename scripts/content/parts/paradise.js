import { importBukhari } from '../texts/bukhari.js';
import { skeleton, tidy } from '../texts/text.js';

/**
 * Where a hadith is, and words by which to know it. The words are never shown: the text is the source's.
 * @typedef {{ reference: string, grading: string, knownBy: string }
 *   & ({ bukhari: number } | { file: string, idInBook: number })} Citation
 * @typedef {Pick<import('../../../src/utils/garden/rules.js').Act, 'id' | 'title' | 'reward'>
 *   & Partial<import('../../../src/utils/garden/rules.js').Act> & { evidence: Citation[] }} Listing
 */

const SAHIH = 'صحيح';
const SAHIH_DISPUTED = 'صحّحه الألباني، وضعّفه زبير علي زئي';

/** @type {Listing[]} Users' entries store these ids. */
const ACTS = [
  {
    id: 'palm',
    title: 'قول: سبحان الله العظيم وبحمده',
    reward: 'tree',
    phrases: { 'سبحان الله العظيم وبحمده': 1 },
    evidence: [
      {
        reference: 'جامع الترمذي 3464',
        grading: SAHIH_DISPUTED,
        file: 'tirmidhi-48',
        idInBook: 95,
        knownBy: 'سبحان الله العظيم وبحمده غرست له نخلة',
      },
    ],
  },
  {
    id: 'four-words',
    title: 'تسبيحة أو تحميدة أو تهليلة أو تكبيرة',
    reward: 'tree',
    phrases: {
      'سبحان الله': 1,
      'الحمد لله': 1,
      'لا إله إلا الله': 1,
      'الله أكبر': 1,
      'سبحان الله والحمد لله ولا إله إلا الله والله أكبر': 4,
    },
    evidence: [
      {
        reference: 'سنن ابن ماجه 3807',
        grading: SAHIH_DISPUTED,
        file: 'ibnmajah-33',
        idInBook: 151,
        knownBy: 'يغرس لك بكل واحدة شجرة',
      },
    ],
  },
  {
    id: 'hawqala',
    title: 'قول: لا حول ولا قوة إلا بالله',
    reward: 'treasure',
    phrases: { 'لا حول ولا قوة إلا بالله': 1 },
    evidence: [{ reference: 'صحيح البخاري 6384', grading: SAHIH, bukhari: 6384, knownBy: 'كنز من كنوز الجنة' }],
  },
  {
    id: 'twelve-rakahs',
    title: 'اثنتا عشرة ركعة تطوعًا في يوم وليلة',
    unit: 'day',
    reward: 'house',
    evidence: [
      {
        reference: 'صحيح مسلم 728',
        grading: SAHIH,
        file: 'muslim-6',
        idInBook: 124,
        knownBy: 'عشرة ركعة في يوم وليلة بني له بهن بيت',
      },
    ],
  },
  {
    id: 'mosque',
    title: 'بناء مسجد',
    unit: 'mosque',
    reward: 'house',
    evidence: [
      { reference: 'صحيح البخاري 450', grading: SAHIH, bukhari: 450, knownBy: 'من بنى مسجدا' },
      { reference: 'صحيح مسلم 533', grading: SAHIH, file: 'muslim-5', idInBook: 29, knownBy: 'من بنى مسجدا' },
    ],
  },
  {
    id: 'character',
    title: 'ترك المراء، أو ترك الكذب، أو حُسن الخلق',
    reward: 'house',
    evidence: [
      {
        reference: 'سنن أبي داود 4800',
        grading: 'حسّنه الألباني',
        file: 'abudawud-43',
        idInBook: 28,
        knownBy: 'ببيت في ربض الجنة لمن ترك المراء',
      },
    ],
  },
  {
    id: 'ikhlas',
    title: 'قراءة سورة الإخلاص',
    reward: 'palace',
    unitsRequired: 10,
    phrases: { 'سورة الإخلاص': 1 },
    evidence: [
      {
        reference: 'سنن الدارمي، فضائل القرآن',
        grading: 'مرسل، واختلف أهل العلم في ثبوته',
        file: 'darimi-23',
        idInBook: 124,
        knownBy: 'عشر مرات بني له بها قصر',
      },
    ],
  },
];

/** @type {(node: any) => { number: number, body: string }[]} */
const hadithsUnder = (node) => node.items ?? node.children.flatMap(hadithsUnder);

/** @type {import('../database.js').Part} */
export const part = {
  database: 'catalog',
  sources: ['paradise/', 'bukhari/'],
  tables: `
    CREATE TABLE paradise_act (
      id TEXT NOT NULL, title TEXT NOT NULL, unit TEXT NOT NULL, reward TEXT NOT NULL,
      per_unit INTEGER NOT NULL, units_required INTEGER NOT NULL, phrases TEXT NOT NULL
    );
    CREATE TABLE paradise_evidence (
      act_id TEXT NOT NULL, reference TEXT NOT NULL, grading TEXT NOT NULL, text TEXT NOT NULL
    )`,
  write(db, read) {
    const bukhari = importBukhari(read, () => {}).flatMap(hadithsUnder);

    /** @param {Citation} citation */
    function textOf(citation) {
      if ('bukhari' in citation) return bukhari.find(({ number }) => number === citation.bukhari)?.body ?? '';
      /** @type {{ hadiths: { idInBook: number, arabic: string }[] }} */
      const { hadiths } = JSON.parse(read(`paradise/${citation.file}.json`));
      return tidy(hadiths.find(({ idInBook }) => idInBook === citation.idInBook)?.arabic ?? '');
    }

    const addAct = db.prepare('INSERT INTO paradise_act VALUES (?, ?, ?, ?, ?, ?, ?)');
    const addEvidence = db.prepare('INSERT INTO paradise_evidence VALUES (?, ?, ?, ?)');
    for (const { id, title, unit = 'time', reward, perUnit = 1, unitsRequired = 1, phrases = {}, evidence } of ACTS) {
      addAct.run(id, title, unit, reward, perUnit, unitsRequired, JSON.stringify(phrases));
      for (const citation of evidence) {
        const text = textOf(citation);
        if (!skeleton(text).includes(skeleton(citation.knownBy))) {
          throw new Error(`The hadith found for ${citation.reference} is not the one that the act "${id}" cites.`);
        }
        addEvidence.run(id, citation.reference, citation.grading, text);
      }
    }
  },
};
