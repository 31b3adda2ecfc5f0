import { COST, createReader, toPhrase } from './readings.js';

/**
 * The Qur'an as a run of words in everyday spelling.
 * @typedef {object} AyahIndex
 * @property {string[]} spellings Each distinct word.
 * @property {string[]} keys Sorted: every way in which a word is written, Uthmani included.
 * @property {Uint16Array} wordOfKey For each key, its place in `spellings`.
 * @property {Uint16Array} text The whole Qur'an, as places in `spellings`.
 * @property {Uint32Array} ayahStarts Where each ayah starts in `text`, and then its end.
 * @property {Uint16Array} counts How often each of `spellings` occurs.
 * @property {(words: Iterable<number>) => number[]} placesOf Where in `text` these words stand, in no order.
 * @property {(place: number) => number} ayahAt
 * @property {Uint8Array} shownAt For each word of `text`, its place among the words of the displayed ayah.
 */

/**
 * `ayah` counts from 0, and `places` are in `text`.
 * @typedef {{ ayah: number, cost: number, places: number[], isScattered?: boolean }} AyahMatch
 */

/** @typedef {import('./readings.js').Reading} Reading */
/** @typedef {import('./readings.js').Phrase} Phrase */
/** @typedef {{ to: number, cost: number }} Step */

/** People leave these out, but seldom add one by mistake. */
const DELIBERATE = 'أإآؤئة';
/** Keyboards that have one letter for several of Arabic's. */
const NEUTRAL = 'ٱکیےہھۃە';

/**
 * Tells apart words with one key, such as إن and أن.
 * @param {string} typed
 * @param {string} spelling Compared from its end, since it may have a prefix.
 */
function spellingCost(typed, spelling) {
  let cost = 0;
  for (let back = 1; back <= typed.length; back += 1) {
    const letter = typed[typed.length - back];
    if (letter !== spelling[spelling.length - back] && !NEUTRAL.includes(letter)) {
      cost += DELIBERATE.includes(letter) ? 4 : 1;
    }
  }
  return Math.min(cost, 5);
}

/**
 * For each place in the phrase's letters, the words that can come next.
 * @param {AyahIndex} index
 * @param {Phrase} phrase
 * @param {Reading[]} readings
 */
function toSteps({ spellings, wordOfKey }, phrase, readings) {
  const typed = phrase.words.map(({ spelling }) => spelling).join('');
  /** @type {(Map<number, Step[]> | undefined)[]} */
  const steps = [];
  for (const { from, to, entry, cost } of readings) {
    const word = wordOfKey[entry];
    const misspelt = cost < COST.completed ? spellingCost(typed.slice(from, to), spellings[word]) : 0;
    const next = (steps[from] ??= new Map());
    /** @type {Step[]} */
    const known = next.get(word) ?? [];
    const same = known.find((step) => step.to === to);
    if (same) same.cost = Math.min(same.cost, cost + misspelt);
    else next.set(word, [...known, { to, cost: cost + misspelt }]);
  }
  return steps;
}

/**
 * For each place in the phrase's letters, the least that the rest can cost, whatever the words' order in the Qur'an.
 * @param {ReturnType<typeof toSteps>} steps
 * @param {number} length
 */
function leastCosts(steps, length) {
  const least = Array.from({ length: length + 1 }, (_, from) => (from === length ? 0 : Infinity));
  for (let from = length - 1; from >= 0; from -= 1) {
    steps[from]?.forEach((next) =>
      next.forEach(({ to, cost }) => (least[from] = Math.min(least[from], cost + least[to]))),
    );
  }
  return least;
}

/**
 * @param {AyahIndex} index
 * @param {ReturnType<typeof toSteps>} steps
 * @param {number} length The number of letters in the phrase.
 * @returns {AyahMatch[]}
 */
function matchInOrder({ text, ayahStarts, placesOf, ayahAt }, steps, length) {
  const least = leastCosts(steps, length);
  if (least[0] >= 2 * COST.typo) return [];
  let best = { cost: Infinity, end: 0 };
  /** @type {(place: number, from: number, cost: number) => void} */
  const walk = (place, from, cost) => {
    if (cost + least[from] >= Math.min(2 * COST.typo, best.cost)) return;
    if (from === length) best = { cost, end: place };
    else for (const step of steps[from]?.get(text[place]) ?? []) walk(place + 1, step.to, cost + step.cost);
  };

  /** @type {Map<number, AyahMatch>} */
  const within = new Map();
  /** @type {Map<number, AyahMatch>} */
  const across = new Map();
  for (const start of placesOf(steps[0]?.keys() ?? [])) {
    best.cost = Infinity;
    walk(start, 0, 0);
    if (best.cost === Infinity) continue;
    const first = ayahAt(start);
    const matches = best.end <= ayahStarts[first + 1] ? within : across;
    for (let place = start, ayah = first; place < best.end; place += 1) {
      if (place === ayahStarts[ayah + 1]) ayah += 1;
      const match = matches.get(ayah) ?? { ayah, cost: best.cost, places: [] };
      match.cost = Math.min(match.cost, best.cost);
      match.places.push(place);
      matches.set(ayah, match);
    }
  }
  return [...(within.size > 0 ? within : across).values()];
}

/**
 * Ayahs that hold every typed word, in any order. Words that lie closer together rank higher.
 * @param {AyahIndex} index
 * @param {Phrase} phrase
 * @returns {AyahMatch[]}
 */
function matchAnywhere({ spellings, keys, wordOfKey, text, ayahStarts, placesOf, ayahAt }, phrase) {
  const { words } = phrase;
  if (words.length < 2 || words.length > 8) return [];
  const reader = createReader(keys, phrase, { anyPrefix: true });
  reader.dropPrefixes();
  if (new Set(reader.readings.map(({ from }) => from)).size < words.length) return [];
  /** For each word of the Qur'an, a bit for each typed word that it matches. */
  const typedAs = new Uint8Array(spellings.length);
  for (const { from, entry } of reader.readings) {
    typedAs[wordOfKey[entry]] |= 1 << words.findIndex((word) => word.from === from);
  }
  const longest = words.reduce((best, word) => (word.key.length > best.key.length ? word : best));
  const rare = reader.readings.filter(({ from }) => from === longest.from).map(({ entry }) => wordOfKey[entry]);
  const matches = [];
  for (const ayah of new Set(placesOf(rare).map(ayahAt))) {
    let found = 0;
    const end = ayahStarts[ayah + 1];
    for (let place = ayahStarts[ayah]; place < end; place += 1) found |= typedAs[text[place]];
    if (found !== (1 << words.length) - 1) continue;
    const places = [];
    for (let place = ayahStarts[ayah]; place < end; place += 1) {
      if (typedAs[text[place]]) places.push(place);
    }
    matches.push({ ayah, cost: COST.scattered + places[places.length - 1] - places[0], places, isScattered: true });
  }
  return matches;
}

/**
 * The ayahs that a query means, best first and then in the mushaf's order.
 * @param {AyahIndex} index
 * @param {import('./query.js').TypedWord[]} words
 */
export function matchAyahs(index, words) {
  const phrase = toPhrase(words);
  const reader = createReader(index.keys, phrase, { anyPrefix: false });
  const inOrder = () => matchInOrder(index, toSteps(index, phrase, reader.readings), phrase.letters.length);
  const anywhere = () => matchAnywhere(index, phrase);

  reader.respace(() => true);
  // One word also finds its longer forms: صبر finds صبروا.
  const wantsLongerForms = words.length === 1 && phrase.letters.length >= 3;
  if (wantsLongerForms) reader.complete();

  /** @type {(() => AyahMatch[])[]} Each is tried only if those before it found nothing. */
  const attempts = [
    () => {
      const matches = inOrder();
      if (words.length !== 2 || !matches.length || matches.some(({ cost }) => cost < COST.prefixed)) return matches;
      // موسى فرعون is not a quotation, though one ayah has موسى وفرعون.
      const quoted = new Set(matches.map(({ ayah }) => ayah));
      return [...matches, ...anywhere().filter(({ ayah }) => !quoted.has(ayah))];
    },
    () => {
      if (!wantsLongerForms && phrase.letters.length > 1) reader.complete();
      reader.dropPrefixes();
      const matches = inOrder();
      // In a longer phrase, a last word that seems unfinished may as well be mistyped.
      return matches.length > 0 && words.length > 2 && reader.allowTypo() ? inOrder() : matches;
    },
    // Two real words are likelier to be keywords than a mistyped phrase.
    () => (words.length === 2 ? anywhere() : []),
    () => (reader.allowTypo() ? inOrder() : []),
    anywhere,
  ];
  for (const attempt of attempts) {
    const matches = attempt();
    if (matches.length > 0) return matches.sort((a, b) => a.cost - b.cost || a.ayah - b.ayah);
  }
  return [];
}
