const MAKE_ROOM = 'أفرغ بعضها ثم أعد المحاولة.';

/** What a full disk stopped. */
export const DISK_FULL = {
  save: `تعذّر الحفظ لأن مساحة التخزين ممتلئة. ${MAKE_ROOM}`,
  open: `تعذّر الفتح لأن مساحة التخزين ممتلئة. ${MAKE_ROOM}`,
  export: `تعذّر إنشاء الملف لأن مساحة التخزين ممتلئة. ${MAKE_ROOM}`,
  import: `لم تتغير بياناتك، فمساحة التخزين لا تتسع للنسخة. ${MAKE_ROOM}`,
};
