// Where each word of the Qur'an stands, so that no query has to pass over all of them.

/** @param {{ spellings: string[], text: Uint16Array, ayahStarts: Uint32Array }} index */
export function listPlaces({ spellings, text, ayahStarts }) {
  // A chain for each word. Places are held plus one, so that 0 ends it.
  const first = new Uint32Array(spellings.length);
  const next = new Uint32Array(text.length);
  const counts = new Uint16Array(spellings.length);
  for (let place = text.length - 1; place >= 0; place -= 1) {
    next[place] = first[text[place]];
    first[text[place]] = place + 1;
    counts[text[place]] += 1;
  }

  return {
    counts,

    /** @param {Iterable<number>} words */
    placesOf(words) {
      const places = [];
      for (const word of words) for (let link = first[word]; link > 0; link = next[link - 1]) places.push(link - 1);
      return places;
    },

    /** @param {number} place */
    ayahAt(place) {
      let [low, high] = [0, ayahStarts.length - 1];
      while (high - low > 1) {
        const middle = (low + high) >> 1;
        if (ayahStarts[middle] <= place) low = middle;
        else high = middle;
      }
      return low;
    },
  };
}
