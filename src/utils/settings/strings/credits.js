import { defineStrings } from '../../core/strings/defineStrings.js';

export const creditStrings = defineStrings(() => ({
  commercial: 'يجوز الاستعمال التجاري.',
  notCommercial: 'لم يثبت إذن بالاستعمال التجاري.',
  notInstalled: 'غير مثبّت في هذه النسخة من التطبيق.',
  open: (/** @type {string} */ site) => `افتح ${site}`,
  linkFailed: 'تعذّر فتح الموقع.',
}));
