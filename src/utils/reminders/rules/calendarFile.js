// iCalendar, as in RFC 5545.
import { MINUTE } from '../../prayer/rules/zones.js';
import { reminderStrings } from '../strings.js';
import { isPrayer } from './kinds.js';

const LINE_BYTES = 75;

/** @type {(at: number) => string} */
const instant = (at) => new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');

/** @type {(text: string) => string} */
const escaped = (text) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\n/g, '\\n')
    .replace(/[^ -~\u0080-\uffff]+/g, ' ');

/** @type {(line: string) => string} Breaks between letters, never inside one. */
function folded(line) {
  const encoder = new TextEncoder();
  let bytes = 0;
  return line.replace(/[^]/gu, (letter) => {
    const { length } = encoder.encode(letter);
    bytes += length;
    if (bytes <= LINE_BYTES) return letter;
    bytes = 1 + length;
    return `\r\n ${letter}`;
  });
}

/**
 * An event's id is its kind and day, and a later file's has a higher sequence, so importing again replaces it.
 * The last says that it is the last.
 * @param {import('./schedule.js').Occurrence[]} occurrences
 * @param {import('./kinds.js').Settings} settings
 * @param {number} now
 */
export function calendarFile(occurrences, settings, now) {
  const t = reminderStrings(settings.digits);
  const lastAt = Math.max(...occurrences.map(({ at }) => at));
  const events = occurrences.flatMap((occurrence) => {
    const { kind, day, at, startsAt } = occurrence;
    const { title, body } = t.notice(occurrence, settings);
    const ending = at === lastAt ? t.file.last : '';
    return [
      'BEGIN:VEVENT',
      `UID:${kind}-${day}@muslim-quran-companion`,
      `DTSTAMP:${instant(now)}`,
      `SEQUENCE:${Math.floor(now / MINUTE)}`,
      `DTSTART:${instant(startsAt)}`,
      `DTEND:${instant(startsAt + 15 * MINUTE)}`,
      `SUMMARY:${escaped(isPrayer(kind) ? t.event(occurrence) : title)}`,
      `DESCRIPTION:${escaped([body, ending].filter(Boolean).join('\n'))}`,
      'TRANSP:TRANSPARENT',
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${escaped(title)}`,
      `TRIGGER:-PT${(startsAt - at) / MINUTE}M`,
      'END:VALARM',
      'END:VEVENT',
    ];
  });
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Muslim Quran Companion//AR', ...events, 'END:VCALENDAR', '']
    .map(folded)
    .join('\r\n');
}
