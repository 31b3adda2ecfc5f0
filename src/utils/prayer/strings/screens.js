import { defineStrings } from '../../core/strings/defineStrings.js';
import { METHODS } from '../rules/methods.js';
import { prayerStrings } from '../strings.js';

/** @typedef {import('../rules/methods.js').MethodId} MethodId */

/** @type {Record<MethodId, string>} */
const METHOD_NAMES = {
  ummAlQura: 'تقويم أم القرى',
  league: 'رابطة العالم الإسلامي',
  egypt: 'الهيئة المصرية العامة للمساحة',
  emirates: 'الإمارات',
  kuwait: 'الكويت',
  qatar: 'قطر',
  jordan: 'الأردن',
  morocco: 'المغرب',
  algeria: 'الجزائر',
  tunisia: 'تونس',
  turkey: 'رئاسة الشؤون الدينية التركية',
  karachi: 'جامعة العلوم الإسلامية بكراتشي',
  singapore: 'سنغافورة وماليزيا وإندونيسيا',
  tehran: 'معهد الجيوفيزياء بجامعة طهران',
  northAmerica: 'الجمعية الإسلامية لأمريكا الشمالية',
  moonsighting: 'لجنة رؤية الهلال',
  russia: 'الإدارة الدينية لمسلمي روسيا',
  france: 'اتحاد المنظمات الإسلامية في فرنسا',
};
const NIGHT_RULES = { angle: 'نسبة الزاوية', seventh: 'سُبع الليل', middle: 'نصف الليل' };
const DIRECTIONS = 'الشمال،الشمال الشرقي،الشرق،الجنوب الشرقي،الجنوب،الجنوب الغربي،الغرب،الشمال الغربي'.split('،');

export const prayerScreenStrings = defineStrings((n, digits) => {
  const shared = prayerStrings(digits);
  /** @type {(number: number) => string} */
  const decimal = (number) => (digits === 'arabic' ? n(number).replace('.', '٫') : n(number));
  /** @type {(angle: number) => string} */
  const degrees = (angle) => `${decimal(angle)}°`;
  /** @type {(angle: number) => string} */
  const rounded = (angle) => degrees(Math.round(Math.abs(angle) * 100) / 100);
  /** @type {(distance: number) => string} */
  const km = (distance) => `${n(distance)}\u00a0كم`;
  /** @type {(rule: string) => string} */
  const estimated = (rule) => `يطول الشفق هنا هذه الأيام، فقُدِّر الفجر والعشاء بقاعدة «${rule}».`;
  /** @type {(minutes: number) => string} */
  const moved = (minutes) => `${minutes < 0 ? 'مقدَّم' : 'مؤخَّر'} ${shared.duration(Math.abs(minutes))}`;

  return {
    ...shared,
    noCity: 'اختر مدينتك لتعرف مواقيتها',
    noCityHelp: 'تُحسب المواقيت والقبلة على جهازك، دون اتصال، ولا يُرسَل موقعك إلى أحد.',
    chooseCity: 'اختر مدينتك',
    unknownCity: 'لم نجد المدينة التي في هذا الرابط',
    unknownCityHelp: 'ابحث عنها باسمها.',
    changeCity: 'غيّر المدينة',
    adopt: 'اجعلها مدينتي',
    middleOfNight: 'منتصف الليل',
    lastThird: 'الثلث الأخير من الليل',
    moved,
    reminders: 'التذكيرات',
    /** @type {(name: string, minutesAhead: number) => string} */
    otherZone: (name, minutesAhead) =>
      `الأوقات بتوقيت ${name}، وهو ${minutesAhead > 0 ? 'يسبق ساعة جهازك' : 'متأخر عن ساعة جهازك'} بمقدار ${shared.duration(Math.abs(minutesAhead))}.`,
    /** @type {Record<import('../rules/times.js').Estimate, string>} */
    estimates: {
      angle: estimated(NIGHT_RULES.angle),
      seventh: estimated(NIGHT_RULES.seventh),
      middle: estimated(NIGHT_RULES.middle),
      seasonal: `تقدّر لجنة رؤية الهلال الفجر والعشاء هنا بحسب فصول السنة، وبسُبع الليل فوق خط العرض ${degrees(55)}.`,
      polar: `لا تظهر علامات الأوقات كلها هنا هذه الأيام، فقُدِّرت المواقيت بقاعدة «خط العرض ${degrees(45)}»، أي بمواقيته على خط الطول نفسه.`,
    },
    methodName: (/** @type {MethodId} */ id) => METHOD_NAMES[id],
    /** @param {MethodId} id */
    methodSummary(id) {
      const { fajr, isha, ishaMinutes = 0, ramadanIshaMinutes } = METHODS[id];
      const inRamadan = ramadanIshaMinutes ? `، و${n(ramadanIshaMinutes)} في رمضان` : '';
      return `الفجر ${degrees(fajr)}، والعشاء ${isha ? degrees(isha) : `بعد المغرب بـ${n(ishaMinutes)} دقيقة${inRamadan}`}`;
    },
    month: {
      title: 'جدول الشهر',
      today: 'اليوم',
      /** @type {(date: import('../../core/rules/dayKeys.js').CalendarDate) => string} */
      short: ({ day, month }) => `${n(day)}\u200f/\u200f${n(month)}`,
    },
    settings: {
      title: 'إعدادات المواقيت',
      city: 'المدينة',
      none: 'لم تُختر بعد',
      method: 'طريقة الحساب',
      byCountry: 'بحسب البلد',
      asr: 'وقت العصر',
      asrSchools: { majority: 'الجمهور', hanafi: 'الحنفية' },
      asrHelp: { majority: 'حين يصير ظل الشيء مثله.', hanafi: 'حين يصير ظل الشيء مثليه.' },
      hanafiAsr: 'العصر على مذهب الحنفية',
      highLatitude: 'الفجر والعشاء حيث يطول الشفق',
      nightRules: NIGHT_RULES,
      nightRuleHelp: {
        angle: `لا يزيد الشفق على جزء من الليل بقدر زاويته من ${n(60)}.`,
        seventh: 'لا يتأخر العشاء عن السُّبع الأول من الليل، ولا يسبق الفجر سُبعه الأخير.',
        middle: 'لا يتأخر العشاء عن نصف الليل، ولا يسبقه الفجر، وقد يلتقيان في الصيف.',
      },
      onlyHigh: `تسري القاعدة بعد خط العرض ${degrees(48)} فقط.`,
      ownRule: 'للجنة رؤية الهلال قاعدتها الخاصة. اختر طريقة حساب أخرى لتختار القاعدة.',
      adjustments: 'طابِق مواقيت مسجدك',
      adjustmentsHelp: 'قدّم كل وقت أو أخّره بالدقائق.',
      /** @type {(minutes: number) => string} */
      adjustment: (minutes) =>
        minutes === 0 ? 'بلا تعديل' : `\u2066${minutes < 0 ? '−' : '+'}${n(Math.abs(minutes))}\u2069 د`,
      earlier: (/** @type {string} */ name) => `قدّم ${name} دقيقة`,
      later: (/** @type {string} */ name) => `أخّر ${name} دقيقة`,
      turnsAtMaghrib: 'يبدأ اليوم الهجري عند المغرب',
      turnsAtMaghribHelp: 'أما الأعمال والختمة فيبدأ يومها عند منتصف الليل.',
    },
    city: {
      search: 'اسم المدينة بالعربية أو اللاتينية',
      nearest: 'أقرب مدينة إليّ',
      locating: 'جارٍ تحديد موقعك',
      notLocated: 'تعذّر تحديد موقعك. اسمح بالوصول إليه من الإعدادات، أو اكتب اسم مدينتك.',
      /** @type {(name: string, distance: number) => string} */
      tooFar: (name, distance) =>
        `أقرب مدينة نعرفها ${name}، على بُعد ${km(distance)}. اخترها، أو أدخل إحداثياتك لمواقيت أدق.`,
      unknownZone: 'لا يعرف جهازك توقيت هذه المدينة. حدّث نظامه، أو اختر مدينة قريبة.',
      none: 'لم نجد مدينة بهذا الاسم',
      noneHelp: 'جرّب اسمها بالحروف اللاتينية، أو أقرب مدينة كبيرة، أو أدخل الإحداثيات.',
      /** @type {(found: import('../rules/cities.js').Found) => string} */
      detail: ({ countryName, latinName, landmark }) =>
        [countryName, landmark && `على ${km(landmark.km)} من \u2068${landmark.name}\u2069`, latinName]
          .filter(Boolean)
          .join(' · '),
      coordinates: 'الإحداثيات',
      axes: { latitude: 'خط العرض', longitude: 'خط الطول' },
      hints: {
        latitude: `مثل ${decimal(21.42)}، وهو سالب جنوبًا. أو الصق الرقمين معًا.`,
        longitude: `مثل ${decimal(39.83)}، وهو سالب غربًا.`,
      },
      errors: {
        latitude: `اكتب عددًا لا يتجاوز ${n(90)}، موجبًا أو سالبًا.`,
        longitude: `اكتب عددًا لا يتجاوز ${n(180)}، موجبًا أو سالبًا.`,
      },
      /** @type {(point: import('../rules/cities.js').Point, nearest: { city: { name: string }, km: number }) => string} */
      placed: ({ latitude, longitude }, nearest) =>
        `${rounded(latitude)} ${latitude < 0 ? 'جنوبًا' : 'شمالًا'}، ${rounded(longitude)} ${longitude < 0 ? 'غربًا' : 'شرقًا'}، على ${km(nearest.km)} من ${nearest.city.name}`,
      near: (/** @type {string} */ name) => `قرب ${name}`,
      ownPlace: 'موقعك المحدّد',
      zone: 'التوقيت',
      cityZone: (/** @type {string} */ name) => `توقيت ${name}`,
      deviceZone: 'توقيت جهازي',
      save: 'احفظ الموقع',
    },
    qibla: {
      title: 'القبلة',
      degrees,
      north: 'الشمال',
      /** @type {(bearing: number) => string} */
      towards: (bearing) => `نحو ${DIRECTIONS[Math.round(bearing / 45) % 8]}`,
      measured: 'من الشمال الجغرافي، باتجاه عقارب الساعة',
      distance: (/** @type {number} */ distance) => `تبعد الكعبة ${km(distance)}`,
      inMakkah: 'أنت في مكة المكرمة',
      inMakkahHelp: 'يختلف اتجاه الكعبة هنا من حيّ إلى حيّ. اتبع محراب أقرب مسجد، أو أدخل إحداثياتك.',
      states: {
        none: 'البوصلة غير متاحة. وجّه أعلى الشاشة نحو الشمال، فيشير السهم إلى القبلة.',
        sideways: 'أدر الشاشة إلى الوضع الطولي لتعمل البوصلة.',
        tilted: 'أمسك الجهاز أفقيًا، وشاشته إلى أعلى.',
        disturbed: 'البوصلة مشوّشة. ابتعد عن المعادن والمغناطيس، وحرّك الجهاز على شكل الرقم 8.',
        right: 'استدر يمينًا',
        left: 'استدر يسارًا',
        facing: 'القبلة أمامك تقريبًا',
      },
      notAllowedYet: 'شغّل البوصلة، أو وجّه أعلى الشاشة نحو الشمال، فيشير السهم إلى القبلة.',
      allow: 'شغّل البوصلة',
      caution: 'البوصلة تقريبية، وتتأثر بالمعادن القريبة منها.',
    },
  };
});
