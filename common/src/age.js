const TEEN_AGE = 13;

/** A birth year cannot tell 12 from 13, so in that year a guardian has to say. */
export function needsBirthdayAnswer(birthYear, nowMs) {
  return yearsSince(birthYear, nowMs) === TEEN_AGE;
}

export function isChild({ birthYear, hasTurned13 }, nowMs) {
  if (needsBirthdayAnswer(birthYear, nowMs)) return !hasTurned13;
  return yearsSince(birthYear, nowMs) < TEEN_AGE;
}

export function yearsSince(birthYear, nowMs) {
  return new Date(nowMs).getUTCFullYear() - birthYear;
}
