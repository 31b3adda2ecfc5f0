// Looks words up among an index's sorted keys. They are compared by letter, since V8 is slow at `<` on Arabic strings.

/**
 * The first place among sorted keys that is not before `key`.
 * @param {string[]} keys
 * @param {string} key
 * @param {number} [shared] How many letters every key from `low` up to `high` is known to share with it.
 */
export function placeOf(keys, key, low = 0, high = keys.length, shared = 0) {
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = keys[middle];
    const length = other.length < key.length ? other.length : key.length;
    let difference = 0;
    for (let at = shared; at < length && difference === 0; at += 1) {
      difference = other.charCodeAt(at) - key.charCodeAt(at);
    }
    if ((difference || other.length - key.length) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The keys that differ from `key` by one letter, or by two that have changed places.
 * @param {string[]} keys
 * @param {string} key
 */
export function oneEditFrom(keys, key) {
  /** @type {Set<string>} */
  const found = new Set();
  /** @type {(form: string, low: number, high: number, shared: number) => unknown} */
  const seek = (form, low, high, shared) => keys[placeOf(keys, form, low, high, shared)] === form && found.add(form);
  // Only the letters that follow `head` in some key are tried, and each only among the keys that start so.
  for (let at = 0, low = 0, high = keys.length; at <= key.length && low < high; at += 1) {
    const [head, tail, rest] = [key.slice(0, at), key.slice(at), key.slice(at + 1)];
    seek(head + rest, low, high, at);
    seek(head + rest.slice(0, 1) + tail.slice(0, 1) + rest.slice(1), low, high, at);
    const last = high;
    let start = low;
    high = low;
    while (keys[start] === head) start += 1;
    while (start < last) {
      const begun = keys[start].slice(0, at + 1);
      const end = placeOf(keys, `${begun}\uffff`, start, last, at);
      seek(begun + tail, start, end, at + 1);
      seek(begun + rest, start, end, at + 1);
      if (begun[at] === tail[0]) [low, high] = [start, end];
      start = end;
    }
  }
  found.delete(key);
  return found;
}

const MOST_RECALLED = 200;
/** @type {WeakMap<string[], { ranges: Map<number, number[]>, entries: Map<string, number[]> }>} */
const memories = new WeakMap();

/** @param {string[]} keys */
function memoryOf(keys) {
  const memory = memories.get(keys) ?? { ranges: new Map(), entries: new Map() };
  if (memory.ranges.size === 0) memories.set(keys, memory);
  return memory;
}

/** @type {(keys: string[], forms: Iterable<string>) => number[]} The places of these forms. A key may repeat. */
export function entriesOf(keys, forms) {
  const { ranges } = memoryOf(keys);
  const entries = [];
  for (const form of forms) {
    // The keys that share a form's first two letters are found only once.
    const opening = form.charCodeAt(0) * 2 ** 12 + (form.charCodeAt(1) || 0);
    let range = ranges.get(opening);
    if (!range) ranges.set(opening, (range = ['', '\uffff'].map((end) => placeOf(keys, form.slice(0, 2) + end))));
    for (let at = placeOf(keys, form, range[0], range[1], form.length > 1 ? 2 : 1); keys[at] === form; at += 1)
      entries.push(at);
  }
  return entries;
}

/**
 * `entriesOf`, kept under a name. The same words are read again for the nearest wording, and at every keystroke.
 * @type {(keys: string[], name: string, listForms: () => Iterable<string>) => number[]}
 */
export function recall(keys, name, listForms) {
  const { entries } = memoryOf(keys);
  if (entries.size > MOST_RECALLED) entries.clear();
  let found = entries.get(name);
  if (!found) entries.set(name, (found = entriesOf(keys, listForms())));
  return found;
}
