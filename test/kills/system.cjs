// What the services import from React Native and from the modules that store nothing.
module.exports = {
  Platform: { OS: process.env.PHONE_OS },
  AppState: { addEventListener: () => ({ remove() {} }) },
  AccessibilityInfo: { isScreenReaderEnabled: async () => false, addEventListener() {} },
  Vibration: { vibrate() {} },
  getCountry: () => 'EG',
  async loadFonts() {},
};
