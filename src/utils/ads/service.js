import { createNowPlaying } from '../audio/nowPlaying';
import { logged } from '../core/log';
import { createStore } from '../core/store';
import { changeConsent, createInterstitial, gatherConsent, readConsent, startAdLibrary } from '../platform/ads';
import { allowsAds, allowsInterstitial } from './rules';

/** @typedef {import('./rules').Place} Place */

// The consent form waits until the user has stayed a moment on a screen that has ads.
const SETTLE_MS = 3000;

/** @param {import('../services').Services} services */
export function createAds({ get, now, country, lastInterstitial }) {
  const consent = createStore({ isGiven: false, canChange: false });
  const { isOn } = get(createNowPlaying);
  const launchedAt = now().getTime();
  /** @type {Place | undefined} */
  let place;
  /** @type {ReturnType<typeof createInterstitial> | undefined} */
  let interstitial;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let settling;
  let hasAsked = false;

  async function followConsent() {
    const answer = await readConsent();
    if (answer.isGiven && !interstitial) {
      await Promise.all([startAdLibrary(), lastInterstitial.load()]);
      // A clock that was set back would otherwise hold ads off until it had caught up.
      if (lastInterstitial.get() > now().getTime()) await lastInterstitial.save(now().getTime());
      interstitial = createInterstitial(country());
      interstitial.load();
    }
    consent.set(answer);
  }

  function ask() {
    hasAsked = true;
    // An ad that fails is no concern of the user's.
    gatherConsent().then(followConsent).catch(logged('start the ads'));
  }

  return {
    consent,
    changeConsent: () => changeConsent().then(followConsent),
    /** @param {Place} to The screen that the user has come to. */
    visit(to) {
      const from = place;
      place = to;
      clearTimeout(settling);
      if (!allowsAds(to)) return;
      if (!hasAsked) settling = setTimeout(ask, SETTLE_MS);
      if (!interstitial || !consent.get().isGiven) return;
      const move = { from, to, launchedAt, now: now().getTime(), lastShownAt: lastInterstitial.get() };
      if (!interstitial.loaded) interstitial.load();
      else if (allowsInterstitial({ ...move, isAudioOn: isOn() })) {
        lastInterstitial.save(move.now);
        interstitial.show().catch(logged('show an ad'));
      }
    },
  };
}
