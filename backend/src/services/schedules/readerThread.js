import { compareSchedule } from './compareSchedule.js';
import { FileProblem } from './problems.js';
import { readSchedule } from './readSchedule.js';

const SAMPLES = [
  'date,start,end,location,title\n3/2/2027,5:30 PM,7:00 PM,Pool,Practice',
  [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'DTSTART;TZID=America/Chicago:20270302T173000',
    'DTEND;TZID=America/Chicago:20270302T190000',
    'RRULE:FREQ=WEEKLY;COUNT=20',
    'SUMMARY:Practice',
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\n'),
];

/** Loads both formats' libraries and the time zones, which takes longer than reading a season. */
export async function warmUp() {
  const options = { timeZone: 'America/Chicago', now: Date.UTC(2027, 0, 1) };
  for (const text of SAMPLES) await readSchedule(Buffer.from(text), options);
}

export default async function compare({ bytes, storedEvents, options }) {
  try {
    return {
      comparison: compareSchedule(await readSchedule(bytes, options), storedEvents, options),
    };
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    // A thrown error would lose its class and code on the way out of the thread.
    return { problem: { message: error.message, code: error.code } };
  }
}
