// react-native-google-mobile-ads' interface, with its rules for loading and showing.
import { useEffect } from 'react';
import { View } from 'react-native';

/** What Google would answer, and what the app has asked of it. */
export const google = {};
const forget = () => Object.assign(google, { consents: true, fills: true, formRequired: false, calls: [], shown: 0 });
forget();
afterEach(forget);

const record = (name) => async (argument) => void google.calls.push(argument ? [name, argument] : name);

export default () => ({ setRequestConfiguration: record('configure'), initialize: record('initialize') });

export const TestIds = { ADAPTIVE_BANNER: 'test-banner', INTERSTITIAL: 'test-interstitial' };
export const MaxAdContentRating = { G: 'G' };
export const BannerAdSize = { ANCHORED_ADAPTIVE_BANNER: 'ANCHORED_ADAPTIVE_BANNER' };
export const AdsConsentPrivacyOptionsRequirementStatus = { REQUIRED: 'REQUIRED' };

export const AdsConsent = {
  gatherConsent: record('gatherConsent'),
  showPrivacyOptionsForm: record('privacyOptions'),
  getConsentInfo: async () => ({
    canRequestAds: google.consents,
    privacyOptionsRequirementStatus: google.formRequired ? 'REQUIRED' : 'NOT_REQUIRED',
  }),
};

export const InterstitialAd = {
  createForAdRequest(unitId, options) {
    google.calls.push([unitId, options]);
    return {
      loaded: false,
      load() {
        this.loaded ||= google.fills;
      },
      async show() {
        if (!this.loaded) throw new Error('The requested InterstitialAd has not loaded and could not be shown.');
        this.loaded = false;
        google.shown += 1;
      },
    };
  },
};

export function BannerAd({ onAdFailedToLoad, ...props }) {
  useEffect(() => void (google.fills || onAdFailedToLoad(new Error('no-fill'))), [onAdFailedToLoad]);
  return <View testID="banner" {...props} />;
}
