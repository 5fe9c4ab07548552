const OFF = '(?:cancell?ed|postponed|called off|rained[ -]out|rain[ -]?out|ppd|cxl)';
const OPENS_WITH_OFF = new RegExp(`^\\P{L}*${OFF}\\b`, 'iu');
const MENTIONS_OFF = new RegExp(`\\b${OFF}\\b`, 'i');
const NO_EVENT = /^\P{L}*no (?:practice|training|game|match|class|rehearsal)(?:e?s)?\b/iu;

// These speak of a cancellation, yet the event itself goes ahead.
const STILL_ON = new RegExp(
  [
    `\\b(?:not|if|unless|previously|originally|(?:may|might|could) be) ${OFF}`,
    `\\b(?:(?:make[ -]?up|replacement|replay)(?: \\S+)? (?:for|of|from)|replaces)(?: \\S+){0,3} \\(?${OFF}`,
    `${OFF} (?:if|only|from|in case|date|line|hotline|policy|info)\\b`,
    `${OFF}(?: game| practice| match)? (?:make[ -]?up|replay)$`,
    `${OFF}[:?] (?:no|false)$`,
  ].join('|'),
  'i',
);
const LABELLED_OFF = new RegExp(`^\\P{L}*${OFF} ?[-–—:\\])*!]`, 'iu');

export const CANCELLED = { skip: 'It is cancelled or postponed.' };

/** "Canceled: Practice", "Practice (cancelled)", "No practice"; not "Make-up for cancelled game". */
export function titleSaysCancelled(title) {
  if (NO_EVENT.test(title) || LABELLED_OFF.test(title)) return true;
  return MENTIONS_OFF.test(title) && !STILL_ON.test(title);
}

/** A status is "Cancelled", "Game cancelled" or just "Cancel". */
export function statusSaysCancelled(status) {
  return /^cancel/i.test(status) || titleSaysCancelled(status);
}

/** Notes mention other days' cancellations too, so only their opening words count. */
export function noteSaysCancelled(note) {
  const remark = note.replace(/^(?:this )?(?:game|practice|event|match) (?:is |has been )?/i, '');
  return OPENS_WITH_OFF.test(remark) && !STILL_ON.test(remark);
}
