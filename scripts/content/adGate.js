/** Google's own account, whose ads earn nothing. */
const TEST_PUBLISHER = 'ca-app-pub-3940256099942544';

/**
 * The sources that stop a build: those that it would ship, beside live ads, without commercial rights.
 * @template {{ commercial: boolean }} Source
 * @param {{ enabled: boolean }} ads The contents of ads.json.
 * @param {Source[]} shipped
 */
export function unclearedBesideAds(ads, shipped) {
  const publishers = JSON.stringify(ads).match(/ca-app-pub-\d+/g) ?? [];
  const isLive = ads.enabled && publishers.some((publisher) => publisher !== TEST_PUBLISHER);
  return isLive ? shipped.filter((source) => !source.commercial) : [];
}
