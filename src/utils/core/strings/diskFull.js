const MAKE_ROOM = 'وفّر مساحة ثم أعد المحاولة.';

/** What a full disk stopped. */
export const DISK_FULL = {
  save: `تعذّر الحفظ لأن مساحة التخزين ممتلئة. ${MAKE_ROOM}`,
  open: `تعذّر الفتح لأن مساحة التخزين ممتلئة. ${MAKE_ROOM}`,
  export: `تعذّر إنشاء الملف لأن مساحة التخزين ممتلئة. ${MAKE_ROOM}`,
  import: `مساحة التخزين لا تكفي لاستعادة النسخة، ولم تتغير بياناتك. ${MAKE_ROOM}`,
};
