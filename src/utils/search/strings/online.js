import { defineStrings } from '../../core/strings/defineStrings.js';

export const onlineSearchStrings = defineStrings(() => ({
  setting: 'البحث عبر الإنترنت',
  settingHelp: 'يضيف صيغًا أخرى لكلماتك. تُرسل كلمات البحث وحدها، ولا تُرسل إلا حين تضغط زر البحث.',
  status: {
    idle: 'النتائج من جهازك',
    asking: 'جارٍ البحث عبر الإنترنت',
    answered: 'النتائج من جهازك وعبر الإنترنت',
    failed: 'النتائج عبر الإنترنت غير متاحة',
    offline: 'النتائج عبر الإنترنت غير متاحة',
  },
  ask: 'ابحث عبر الإنترنت',
}));
