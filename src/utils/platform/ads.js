import { Platform } from 'react-native';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  InterstitialAd,
  MaxAdContentRating,
  TestIds,
} from 'react-native-google-mobile-ads';
import config from '../../../ads.json';
import { unitsFor } from '../ads/rules';

const REQUEST = { requestNonPersonalizedAdsOnly: true };

export const hasAds = config.enabled;

/** @param {string} country */
const unitsIn = (country) => ({
  banner: TestIds.ADAPTIVE_BANNER,
  interstitial: TestIds.INTERSTITIAL,
  ...unitsFor(Platform.OS === 'ios' ? config.ios : config.android, country),
});

/** Shows the consent form where one is due. Offline it fails, and the user's last choice still applies. */
export const gatherConsent = () => AdsConsent.gatherConsent().then(Boolean, Boolean);

export const changeConsent = () => AdsConsent.showPrivacyOptionsForm().then(Boolean);

export async function readConsent() {
  const { canRequestAds, privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
  const canChange = privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
  return { isGiven: canRequestAds, canChange };
}

export async function startAdLibrary() {
  await mobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.G });
  await mobileAds().initialize();
}

/**
 * @param {string} country
 * @returns {{ loaded: boolean, load: () => void, show: () => Promise<void> }} `load` does nothing while it has an ad.
 */
export const createInterstitial = (country) =>
  InterstitialAd.createForAdRequest(unitsIn(country).interstitial, REQUEST);

/**
 * It has no height until an ad has loaded.
 * @param {{ country: string, onFailed: () => void }} props
 */
export const Banner = ({ country, onFailed }) => (
  <BannerAd
    unitId={unitsIn(country).banner}
    size={BannerAdSize.ANCHORED_ADAPTIVE_BANNER}
    requestOptions={REQUEST}
    onAdFailedToLoad={onFailed}
  />
);
