import { defineStrings } from './defineStrings.js';

export const faultStrings = defineStrings(() => ({
  title: 'حدث خلل',
  failed: 'تعذّر عرض هذه الصفحة',
  help: 'كل ما حفظته باقٍ كما هو.',
  copyDetails: 'انسخ تفاصيل الأعطال',
  detailsHelp: 'سجل تقني قصير لا يتضمن بياناتك',
  copied: 'التفاصيل الآن في الحافظة، فالصقها في رسالتك',
}));
