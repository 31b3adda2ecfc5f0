import { MARGIN } from './nearness.js';

/** How well a group's first result answers the query. Less is better, and a near wording's fit is its distance. */
export const FIT = {
  /** An ayah that holds the phrase. */
  quoted: -4,
  /** The whole of a title or a name. */
  named: -3,
  /** The rest of the query, in the book that its first words name. */
  meant: -2,
  titled: -1,
  phrase: 0,
  /** Every word is in a title, but not side by side. */
  inTitle: 9,
  scattered: 50,
  /** Almost any two words are one letter from some others, and any three are near some wording. */
  guess: 100,
};

/** So few words are likelier to name a topic than to quote a text. */
export const MOST_KEYWORDS = 3;

/** @param {number} count Of typed words. A title may hold those of a longer phrase by chance. */
export const titleFit = (count) => FIT.inTitle * (count > MOST_KEYWORDS ? 2 : 1);

/** @typedef {{ type: string, fit?: number, isCorrected?: boolean, isNear?: boolean }} Ranked */

/** @param {Ranked} group */
export const fitOf = ({ fit = FIT.scattered }) => fit;

/** @param {Ranked} group */
export const isExact = (group) => fitOf(group) <= FIT.phrase;

/** @param {Ranked} group */
const isInexact = ({ isCorrected, isNear }) => Boolean(isCorrected || isNear);

/**
 * The fit of a phrase with a mistake. In a short one, only a small mistake leaves enough to go by.
 * @param {number} distance
 * @param {number} count Of typed words.
 */
export const nearFit = (distance, count) =>
  count >= 5 || (count >= 3 && distance < 3 * count) ? distance : FIT.guess + distance;

/**
 * Moves up a group of the book that the query names. Such groups keep their order.
 * @type {<G extends Ranked>(group: G) => G}
 */
export const favour = (group) => ({
  ...group,
  fit: isExact(group) ? Math.min(fitOf(group), FIT.meant + fitOf(group) / 10) : fitOf(group) - 0.5,
});

/**
 * The best group of each type, best first. Equals keep their order. Inexact groups are kept only where one of them is
 * the best of all, and only those that are nearly as good.
 * @template {Ranked} G
 * @param {G[]} groups
 */
export function rankGroups(groups) {
  const sorted = groups
    .map((group, at) => ({ group, at }))
    .sort((a, b) => fitOf(a.group) - fitOf(b.group) || a.at - b.at)
    .map(({ group }) => group);
  const [best] = sorted;
  const kept = sorted.filter((group) => !isInexact(group) || (isInexact(best) && fitOf(group) <= fitOf(best) + MARGIN));
  return kept.filter((group) => kept.find(({ type }) => type === group.type) === group);
}
