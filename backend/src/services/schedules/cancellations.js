import { quote } from './text.js';

const PUT_OFF = '(?:postponed|rained[ -]out|rain[ -]?out|ppd)';
const OFF = `\\b(?:cancell?ed|called off|cxl|${PUT_OFF})\\b`;
const MAKE_UP = '\\b(?:make[ -]?up|replacement|replay|rematch|re-?sched(?:uled?)?)\\b';
const EVENT = '(?:practice|training|game|match|class|rehearsal|event|meet|session)';
const NOT_YET_SET = '(?! (?:tb[acd]|date|to|for|on|later)\\b)';
const BREAK = '(?: -|- |[–—:,;(\\[])';
const CLAUSE_ENDS =
  '(?:\\P{L}*$| ?[-–—:,(@]| (?:due|because|for|until|to|by|this|today|tonight|vs?|at)\\b)';
const ANOTHER_EVENT = `${BREAK} ?(?:${EVENT}|scrimmage)\\b`;
const GIVES_A_CAUSE = 'since|because|due to|instead|in place|in lieu|replac\\w+';
const UNSURE = 'if|whether|in case|might|maybe|possibly|probably|likely';
const pattern = (text, flags = '') => new RegExp(text, `iu${flags}`);

const MENTIONS_OFF = pattern(OFF);
const OPENS_WITH_OFF = pattern(`^\\P{L}*${OFF}`);
const NO_EVENT = `\\bno (?:\\p{L}+ )?${EVENT}(?:e?s)?\\b`;
const MENTIONS_NO_EVENT = pattern(`${NO_EVENT}|(?:^|\\bvs?\\.? )bye(?: week)?$|^bye vs?\\b`);
const PLAINLY_NO_EVENT = pattern(
  `^\\P{L}*${NO_EVENT}(?!.*(?:\\b(?:instead|only)\\b|${ANOTHER_EVENT}))${CLAUSE_ENDS}`,
);
// "U12 Soccer: " names the team, and no event.
const TEAM_LABEL = pattern(`^(?:u-?\\d+|\\d+u)\\b(?: (?!${EVENT}|${OFF})\\p{L}+)? ?[-–—:] `);
// In a form's notes, "Cancelled: No" and "Rainout: call 555-0100" are on every event.
const FORM_FIELD = pattern(`^(?:${OFF}[:?] ?(?:no|false)$|rain[ -]?out: .*(?:\\d|call|check))`);
const DOUBTFUL_STATUS = /^(?:delet|remov|forfeit|abandon|suspend|void|rain|weather|off$)/i;
const SHORT_REMARK = 40;
const OPENING_LABEL = pattern(`^\\P{L}*${OFF} ?[-–—:\\])*!]`);
const LABELS_A_MAKE_UP = pattern(`^\\P{L}*${PUT_OFF}\\P{L}+${MAKE_UP}${NOT_YET_SET}`);

// These speak of a cancellation, yet the event itself goes ahead.
const STILL_ON = pattern(
  [
    `(?:n['’]t|\\b(?:not|no longer|if|unless|previously|originally|(?:may|might|could) be)) ${OFF}`,
    `(?:${MAKE_UP}(?: \\S+)? (?:for|of|from)|\\breplaces)(?: \\S+){0,3}? \\(?${OFF}`,
    `${MAKE_UP} (?:rain[ -]?out|${PUT_OFF}(?= \\p{L}))`,
    `${OFF} (?:if|only|from|in case|dates?|line|hotline|policy|info)\\b`,
    `${PUT_OFF}(?: ${EVENT})? ${MAKE_UP}${NOT_YET_SET}`,
    `${OFF}(?: ${EVENT} ${MAKE_UP}${NOT_YET_SET}| ${MAKE_UP}$)`,
    `${OFF}[:?] (?:no|false)$`,
  ].join('|'),
  'g',
);

const [PLAIN, PLAIN_IN_CAPITALS, DOUBTFUL] = ['plain', 'plain in capitals', 'doubtful'];

// The first of these that fits says how surely a mention is about this event. A skipped row cannot
// be brought back, while a doubtful one only starts unticked, so they lean toward doubt.
const READINGS = [
  // "Make-up vs Owls (rained out)" may be the reason for the make-up.
  [`${MAKE_UP}.*${PUT_OFF}`, PLAIN_IN_CAPITALS],
  // "Game - cancelled" and "Game (postponed) vs Owls" are labels.
  [`(?:${BREAK}|[-*/|]) ?${OFF}(?:[^\\p{L}?]*$| ?[)\\]*])`, PLAIN],
  // "Practice since the game is cancelled" speaks of another event, and others are not sure.
  [`\\b(?:${GIVES_A_CAUSE}|${UNSURE})\\b.*${OFF}`, DOUBTFUL],
  [`${OFF}.*(?:\\?|\\b(?:instead|(?:still|back) on)\\b)`, DOUBTFUL],
  [`.\\b(?:as|after|was|were|last)\\b.*${OFF}`, PLAIN_IN_CAPITALS],
  // In "Game (bus cancelled)" and "Game cancelled - practice at 5", only a part is off.
  [`\\p{L}{2}.*[(\\[][^)\\]]*[\\p{L}\\p{N}] ${OFF}`, DOUBTFUL],
  [`\\p{L}{2}.*${BREAK}(?!.*\\bvs?\\b).*\\p{L} ${OFF}`, PLAIN_IN_CAPITALS],
  [`${OFF}.*${ANOTHER_EVENT}`, DOUBTFUL],
  [`${OFF}${CLAUSE_ENDS}`, PLAIN],
  [`^\\P{L}*cancell?ed (?:\\S+ ){0,3}(?:(?:${EVENT}|vs?)\\b|@)`, PLAIN],
  [OFF, PLAIN_IN_CAPITALS],
].map(([text, reading]) => [pattern(text), reading]);

export const CANCELLED = { skip: 'It is cancelled or postponed.', cancelled: true };

const doubtAbout = (text) => ({ doubt: `${quote(text)} may mean that it is off.` });

/** CANCELLED when a title plainly says so, a `doubt` when it may, and otherwise null. */
export function judgeTitle(title) {
  const reading = readTitle(title.replace(TEAM_LABEL, ''));
  return reading && (reading === PLAIN ? CANCELLED : doubtAbout(title));
}

function readTitle(title) {
  if (OPENING_LABEL.test(title)) return LABELS_A_MAKE_UP.test(title) ? DOUBTFUL : PLAIN;
  if (PLAINLY_NO_EVENT.test(title)) return PLAIN;

  const rest = title.replace(STILL_ON, '');
  const [word] = MENTIONS_OFF.exec(rest) ?? [];
  if (!word) return MENTIONS_NO_EVENT.test(title) ? DOUBTFUL : null;
  const [, reading] = READINGS.find(([shape]) => shape.test(rest));
  if (reading !== PLAIN_IN_CAPITALS) return reading;
  return word === word.toUpperCase() && rest !== rest.toUpperCase() ? PLAIN : DOUBTFUL;
}

/** A status speaks only of its own event: "Cancelled", "Game postponed" or just "Cancel". */
export function judgeStatus(status) {
  if (/^cancel/i.test(status) || judgeTitle(status)) return CANCELLED;
  return DOUBTFUL_STATUS.test(status) ? doubtAbout(status) : null;
}

/** Notes mention other days' cancellations too, so only their opening words count. */
export function judgeNote(note) {
  const [opening] = note.slice(0, 200).split(/\n|\. /);
  if (!MENTIONS_OFF.test(opening) && !MENTIONS_NO_EVENT.test(opening)) return null;
  const remark = opening.replace(
    /^(?:this )?(?:game|practice|event|match) (?:is |has been )?/i,
    '',
  );
  if (FORM_FIELD.test(remark)) return null;
  if (OPENS_WITH_OFF.test(remark)) return judgeTitle(remark);
  const mayBeOff = remark.length <= SHORT_REMARK && judgeTitle(remark) === CANCELLED;
  return mayBeOff ? doubtAbout(opening) : null;
}

/** The strongest of an event's judgements. */
export function strongest(judgements) {
  return judgements.includes(CANCELLED) ? CANCELLED : judgements.find(Boolean);
}

/** The title that a cancelled event had before it was labelled so. */
export function titleWithoutLabel(title) {
  const parts = title.replace(/^\P{L}*no /iu, '').split(MENTIONS_OFF);
  return parts.find((part) => /\p{L}/u.test(part)) ?? '';
}
