import { addDays } from '../../core/rules/dayKeys.js';
import { wordsKey } from '../../core/rules/note.js';
import { laterSide, versionOf } from '../../storage/backup/rules/choices.js';
import { isSamePlan, planOn, valueOf } from './deeds.js';
import { linkByTitle } from './suggestions.js';

/** @typedef {import('../../storage/backup/rules/choices.js').Row} Row */
/** @typedef {import('../../storage/backup/rules/choices.js').Side} Side */
/** @typedef {import('../../storage/backup/sql.js').Tables} Tables */
/** @typedef {{ deed: Row, plans: any[], entries: Map<string, any> }} History Plans run from the newest to the oldest. */

/** @type {(tables: Tables) => Map<string, History>} */
function historiesIn({ deed: deeds = [], deed_plan: plans = [], deed_entry: entries = [] }) {
  /** @type {Map<unknown, History>} */
  const histories = new Map(deeds.map((deed) => [deed.id, { deed, plans: [], entries: new Map() }]));
  for (const plan of plans) histories.get(plan.deed_id)?.plans.push(plan);
  for (const entry of entries) histories.get(entry.deed_id)?.entries.set(String(entry.day), entry);
  for (const history of histories.values()) history.plans.sort((a, b) => (a.since < b.since ? 1 : -1));
  return /** @type {Map<string, History>} */ (histories);
}

/** @type {(history: History, day: string) => Row | null} What a day shows as done of a deed, if anything. */
function doneOn({ deed, plans, entries }, day) {
  const plan = planOn(plans, day);
  const value = plan && !plan.archived ? valueOf(entries.get(day), plan) : 0;
  return value > 0 ? { title: deed.title, day, target: plan.target, value } : null;
}

/**
 * A day with an entry keeps the plan that it was made under. Any other takes the plan that was set last.
 * @type {(both: Record<Side, History>, sides: Map<string, Side>) => Row[]}
 */
function joinPlans(both, sides) {
  const starts = new Set([...both.device.plans, ...both.file.plans].map(({ since }) => since));
  const turns = new Set([...starts, ...[...sides.keys()].flatMap((day) => [day, addDays(day, 1)])]);
  /** @param {string} day */
  function sideOn(day) {
    const [device, file] = [planOn(both.device.plans, day), planOn(both.file.plans, day)];
    if (!device || !file) return file ? 'file' : 'device';
    return device.since === file.since ? laterSide(device, file) : file.since > device.since ? 'file' : 'device';
  }
  return [...turns]
    .sort()
    .map((since) => ({ ...planOn(both[sides.get(since) ?? sideOn(since)].plans, since), since }))
    .filter((plan, index, all) => starts.has(plan.since) || !isSamePlan(plan, all[index - 1]));
}

/** @type {(device: History, file: History, choose: import('../../storage/backup/rules/choices.js').Choose) => History} */
function joinHistories(device, file, choose) {
  const { id } = device.deed;
  let { deed } = device;
  if (wordsKey(deed.title) !== wordsKey(file.deed.title)) {
    const side = choose(
      { id: `title ${id}`, kind: 'deedTitle', device: deed, file: file.deed },
      laterSide(deed, file.deed),
    );
    deed = { ...versionOf(side, deed, file.deed), position: deed.position };
  }

  const entries = new Map([...file.entries, ...device.entries]);
  /** @type {Map<string, Side>} */
  const sides = new Map();
  for (const day of entries.keys()) {
    const [mine, theirs] = [doneOn(device, day), doneOn(file, day)];
    if (mine && theirs && (mine.value !== theirs.value || (mine.target === null) !== (theirs.target === null))) {
      const versions = /** @type {const} */ ([device.entries.get(day), file.entries.get(day)]);
      const side = choose(
        { id: `entry ${id} ${day}`, kind: 'deedEntry', device: mine, file: theirs },
        laterSide(...versions),
      );
      sides.set(day, side);
      entries.set(day, versionOf(side, ...versions));
    } else if (mine) {
      sides.set(day, 'device');
    } else if (theirs) {
      sides.set(day, 'file');
      entries.set(day, file.entries.get(day));
    }
  }
  return { deed, plans: joinPlans({ device, file }, sides), entries };
}

/** @type {((deed: Row) => unknown)[]} What makes two deeds the same, from the surest. */
const LIKENESSES = [({ id }) => id, ({ suggestion }) => suggestion, ({ title }) => wordsKey(title)];

/** @type {(device: Tables, file: Tables) => Map<unknown, Row>} The device's deed for each id of the file's that it has too. */
export function matchDeeds(device, file) {
  const free = new Set(linkByTitle(device.deed));
  const theirs = linkByTitle(file.deed ?? []);
  const matches = new Map();
  for (const keyOf of LIKENESSES) {
    const mine = new Map([...free].map((deed) => [keyOf(deed), deed]));
    for (const deed of theirs) {
      const same = keyOf(deed) !== null && !matches.has(deed.id) && mine.get(keyOf(deed));
      if (same && free.delete(same)) matches.set(deed.id, same);
    }
  }
  return matches;
}

/**
 * The file's deeds as they are to be stored. One that the device has too is joined with it. The others follow the
 * device's own.
 * @type {(device: Tables, file: Tables, choose: import('../../storage/backup/rules/choices.js').Choose) => Tables}
 */
export function joinDeeds(device, file, choose) {
  const [mine, theirs] = [historiesIn(device), historiesIn(file)];
  const matches = matchDeeds(device, file);
  const taken = new Set(device.deed.map(({ suggestion }) => suggestion));
  const firstFree = Math.max(-1, ...[...mine.values()].map(({ deed }) => deed.position)) + 1;

  const joined = [...theirs.values()].map((history) => {
    const { id, position } = history.deed;
    const match = matches.get(id);
    const same = mine.get(match?.id);
    const offered = taken.has(history.deed.suggestion) ? null : history.deed.suggestion;
    if (!same) {
      const deed = { ...history.deed, suggestion: offered, position: firstFree + position };
      return { ...history, id, plans: [...history.plans].reverse(), deed };
    }
    const both = joinHistories(same, history, choose);
    // A link by name alone must outlast the file's name.
    const own = both.deed.title === same.deed.title ? same.deed.suggestion : match?.suggestion;
    return { ...both, id: same.deed.id, deed: { ...both.deed, suggestion: own ?? offered } };
  });
  return {
    deed: joined.map(({ id, deed }) => ({ ...deed, id })),
    deed_plan: joined.flatMap(({ id, plans }) => plans.map((plan) => ({ ...plan, deed_id: id }))),
    deed_entry: joined.flatMap(({ id, entries }) => [...entries.values()].map((entry) => ({ ...entry, deed_id: id }))),
  };
}
