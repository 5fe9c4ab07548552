import { quote } from './text.js';

const PUT_OFF = '(?:postponed|rained[ -]out|rain[ -]?out|ppd)';
const OFF = `\\b(?:cancell?ed|called off|cxl|${PUT_OFF})\\b`;
const MAKE_UP = '\\b(?:make[ -]?up|replacement|replay|rematch|re-?sched(?:uled?)?)\\b';
const EVENT = '(?:practice|training|game|match|class|rehearsal|event|meet|session)';
const NOT_YET_SET = '(?! (?:tb[acd]|date|to|for|on|later)\\b)';
const pattern = (text, flags = '') => new RegExp(text, `iu${flags}`);

const MENTIONS_OFF = pattern(OFF);
const OPENS_WITH_OFF = pattern(`^\\P{L}*${OFF}`);
const NO_EVENT = pattern(`^\\P{L}*no (?=${EVENT}(?:e?s)?\\b)`);
const OPENING_LABEL = pattern(`^\\P{L}*${OFF} ?[-–—:\\])*!]`);
const LABELS_A_MAKE_UP = pattern(`^\\P{L}*${PUT_OFF}\\P{L}+${MAKE_UP}${NOT_YET_SET}`);

// These speak of a cancellation, yet the event itself goes ahead.
const STILL_ON = pattern(
  [
    `\\b(?:not|if|unless|previously|originally|(?:may|might|could) be) ${OFF}`,
    `(?:${MAKE_UP}(?: \\S+)? (?:for|of|from)|\\breplaces)(?: \\S+){0,3}? \\(?${OFF}`,
    `${MAKE_UP} (?:rain[ -]?out|${PUT_OFF}(?= \\p{L}))`,
    `${OFF} (?:if|only|from|in case|dates?|line|hotline|policy|info)\\b`,
    `${PUT_OFF}(?: ${EVENT})? ${MAKE_UP}${NOT_YET_SET}`,
    `${OFF}(?: ${EVENT} ${MAKE_UP}${NOT_YET_SET}| ${MAKE_UP}$)`,
    `${OFF}[:?] (?:no|false)$`,
  ].join('|'),
  'g',
);

// The first of these that fits says whether a mention is plainly about this event.
const READINGS = [
  // "Make-up vs Owls (rained out)" may be the reason for the make-up.
  [`${MAKE_UP}.*${PUT_OFF}`, false],
  // "Game - cancelled" and "Game (postponed) vs Owls" are labels.
  [`[-–—:,(\\[*/|] ?${OFF}(?:\\P{L}*$| ?[)\\]*])`, true],
  // "Practice since the game is cancelled" and "Practice (game cancelled)" speak of another event.
  [
    `\\b(?:since|because|as|after|due to|instead|in place|in lieu|replac\\w+|was|were|last)\\b.*${OFF}`,
    false,
  ],
  [`\\p{L}{2}\\P{N}*[-–—:,;(\\[].*\\b${EVENT}s? (?:is |are )?${OFF}|${OFF}.*\\binstead\\b`, false],
  [
    `${OFF}(?:\\P{L}*$| ?[-–—:,(]| (?:due|because|for|until|to|by|today|tonight|vs?|at)\\b| @)`,
    true,
  ],
  [`^\\P{L}*cancell?ed (?:\\S+ ){0,3}(?:${EVENT}|vs?)\\b`, true],
].map(([text, isPlain]) => [pattern(text), isPlain]);

export const CANCELLED = { skip: 'It is cancelled or postponed.', cancelled: true };

/** CANCELLED when a title plainly says so, a `doubt` when it may, and otherwise null. */
export function judgeTitle(title) {
  const doubtful = { doubt: `${quote(title)} may mean that it is off.` };
  if (NO_EVENT.test(title)) return /\b(?:instead|only)\b/i.test(title) ? doubtful : CANCELLED;
  if (OPENING_LABEL.test(title)) return LABELS_A_MAKE_UP.test(title) ? doubtful : CANCELLED;

  const rest = title.replace(STILL_ON, '');
  const [word] = MENTIONS_OFF.exec(rest) ?? [];
  if (!word) return null;
  const isShouted = word === word.toUpperCase() && rest !== rest.toUpperCase();
  return isShouted || READINGS.find(([reading]) => reading.test(rest))?.[1] ? CANCELLED : doubtful;
}

/** A status speaks only of its own event: "Cancelled", "Game postponed" or just "Cancel". */
export function judgeStatus(status) {
  return /^cancel/i.test(status) || judgeTitle(status) ? CANCELLED : null;
}

/** Notes mention other days' cancellations too, so only their opening words count. */
export function judgeNote(note) {
  const [opening] = note.slice(0, 200).split(/\n|\. /);
  const remark = opening.replace(
    /^(?:this )?(?:game|practice|event|match) (?:is |has been )?/i,
    '',
  );
  return OPENS_WITH_OFF.test(remark) ? judgeTitle(remark) : null;
}

/** The strongest of an event's judgements. */
export function strongest(judgements) {
  return judgements.includes(CANCELLED) ? CANCELLED : judgements.find(Boolean);
}

/** The title that a cancelled event had before it was labelled so. */
export function titleWithoutLabel(title) {
  const parts = title.replace(NO_EVENT, '').split(MENTIONS_OFF);
  return parts.find((part) => /\p{L}/u.test(part)) ?? '';
}
