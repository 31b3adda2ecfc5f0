import { fewestHeld, findWordings, MISTAKE, MOST_TO_DOUBT, readLoosely } from './nearness.js';

/** @typedef {import('./ayahMatches.js').AyahIndex} AyahIndex */
/** @typedef {import('./nearness.js').Step} Step */

/** How many words more than were typed a wording may span. */
const SLACK = 2;

/**
 * The matching words around the rarest of the typed words, one of which any near wording must have.
 * @param {AyahIndex} index
 * @param {import('./nearness.js').LooseReading} reading
 * @param {number} limit
 */
function findMatches({ wordOfKey, text, counts, placesOf }, { steps, count }, limit) {
  /** @type {Map<number, Step[]>} */
  const stepsOf = new Map();
  const typed = Array.from({ length: count }, () => ({ total: 0, words: /** @type {number[]} */ ([]) }));
  for (const step of steps) {
    const word = wordOfKey[step.entry];
    stepsOf.set(word, [...(stepsOf.get(word) ?? []), step]);
    for (const own of typed.slice(step.from, step.to)) {
      own.total += counts[word];
      own.words.push(word);
    }
  }
  const rarest = typed.sort((a, b) => a.total - b.total).slice(0, count - fewestHeld(count, limit) + 1);

  const reach = count + SLACK;
  const matches = [];
  let place = 0;
  for (const centre of Uint32Array.from(placesOf(rarest.flatMap(({ words }) => words))).sort()) {
    for (place = Math.max(place, centre - reach); place <= centre + reach; place += 1) {
      const own = stepsOf.get(text[place]);
      if (own) matches.push({ place, steps: own });
    }
  }
  return matches;
}

/**
 * The ayahs whose wording is nearest to a query's, each with its distance as its cost.
 * @param {AyahIndex} index
 * @param {import('./query.js').TypedWord[]} words
 * @param {number} most The greatest distance that is wanted.
 * @returns {import('./ayahMatches.js').AyahMatch[]}
 */
export function matchNearAyahs(index, words, most) {
  const { keys, text, ayahStarts } = index;
  /** @param {boolean} doubtsEveryWord */
  function measure(doubtsEveryWord) {
    const reading = readLoosely(keys, words, doubtsEveryWord);
    const limit = Math.min(reading.limit, most);
    return findWordings(findMatches(index, reading, limit), reading.count, limit);
  }
  /** @param {import('./nearness.js').Wording} wording */
  const wordsOf = ({ places }) => places.map((place) => text[place]).join();
  const plain = measure(false);
  // Doubting every word takes longest, so it is left for when no one wording explains the query by one mistake.
  const isClear =
    plain[0]?.distance <= MISTAKE.wrongAtEdge && plain.every((other) => wordsOf(other) === wordsOf(plain[0]));
  const wordings = isClear || words.length > MOST_TO_DOUBT ? plain : measure(true);

  /** @type {Map<number, import('./ayahMatches.js').AyahMatch>} */
  const matches = new Map();
  for (const { distance, places } of wordings) {
    // A wording that runs over several ayahs belongs to the one at its middle.
    const ayah = index.ayahAt(places[(places.length - 1) >> 1]);
    const own = places.filter((place) => place >= ayahStarts[ayah] && place < ayahStarts[ayah + 1]);
    if (!matches.has(ayah))
      matches.set(ayah, { ayah, cost: distance + Number(own.length < places.length), places: own });
  }
  /** @param {number} ayah */
  const lengthOf = (ayah) => ayahStarts[ayah + 1] - ayahStarts[ayah];
  return [...matches.values()].sort(
    (a, b) => a.cost - b.cost || lengthOf(a.ayah) - lengthOf(b.ayah) || a.ayah - b.ayah,
  );
}
