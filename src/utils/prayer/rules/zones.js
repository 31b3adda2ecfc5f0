export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

/** @type {Map<string, { format: Intl.DateTimeFormat, offsets: Map<number, number> }>} */
const zones = new Map();

/**
 * Asks the device's own table of zones. That is slow on Hermes, so answers are kept.
 * @type {(at: number, zone: string) => number}
 */
function askOffset(at, zone) {
  const known = zones.get(zone) ?? {
    // eslint-disable-next-line no-restricted-properties -- Only the system knows the zones, and Hermes passes them on.
    format: new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
    offsets: new Map(),
  };
  zones.set(zone, known);
  let offset = known.offsets.get(at);
  if (offset === undefined) {
    const [month, day, year, hour, minute] = known.format.format(at).split(/\D+/).map(Number);
    // Some engines write midnight as 24.
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - at;
    known.offsets.set(at, offset);
  }
  return offset;
}

/** @type {(at: number, zone: string) => number} How far the zone's clock is ahead of UTC, in milliseconds. */
export function zoneOffset(at, zone) {
  const dayStart = Math.floor(at / DAY) * DAY;
  const offset = askOffset(dayStart, zone);
  return offset === askOffset(dayStart + DAY, zone) ? offset : askOffset(Math.floor(at / MINUTE) * MINUTE, zone);
}

/** @type {(at: number, zone: string) => Date} A date whose UTC fields read as the zone's clock. */
export const wallClock = (at, zone) => new Date(at + zoneOffset(at, zone));

/** @type {(at: number, zone: string) => string} The day in that zone, as 2027-01-05. */
export const cityDay = (at, zone) => wallClock(at, zone).toISOString().slice(0, 10);

/** @type {(zone: string) => boolean} Whether this device can tell the time there. */
export function isKnownZone(zone) {
  try {
    return Number.isFinite(askOffset(0, zone));
  } catch {
    return false;
  }
}

/** @type {(at: number, zone: string) => number} */
export const minutesAheadOfDevice = (at, zone) => zoneOffset(at, zone) / MINUTE + new Date(at).getTimezoneOffset();
