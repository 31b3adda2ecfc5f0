import { defineStrings } from './defineStrings.js';

export const faultStrings = defineStrings(() => ({
  title: 'حدث خلل',
  failed: 'تعذّر عرض هذه الصفحة',
  help: 'كل ما حفظته باقٍ كما هو.',
}));
