import { DAY, HOUR, MINUTE, SECOND } from '@family/common/time';

// These rules say when the processor is read unprompted. It allows a small account about 10,000
// reads a month, and 25 a second.

const POLL_GAP_MS = SECOND;
const BUSY_GAP_MS = 3 * SECOND;
/** With a webhook, the timer only has to catch an event that was lost. */
const WEBHOOK_GAP_MS = MINUTE;
const STUCK_GAP_MS = 5 * MINUTE;
const REFUSED_GAP_MS = { least: 30 * SECOND, most: 15 * MINUTE };

/** The timer makes 20 reads a second at most, which leaves some for guardians and webhooks. */
export const SWEEP = { batchSize: 3, batchGapMs: 150, mostReads: 90 };
/** What one read takes of the timer's time, the pause between two sweeps included. */
const READ_SLOT_MS = 56;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** How long the timer leaves between two reads of a consent. */
function timerGapMs(consent, now, hasWebhook) {
  const { state, refusedAt, completedAt, createdAt, paymentUrl, unreachable } = consent;
  if (refusedAt !== null)
    return clamp(consent.readAt - refusedAt, REFUSED_GAP_MS.least, REFUSED_GAP_MS.most);
  if (now - createdAt > DAY) return STUCK_GAP_MS;
  const leansOnWebhook = hasWebhook && !unreachable;
  if (state === 'failed') {
    // A closed page is read less often as it ages.
    const [least, most] = leansOnWebhook ? [WEBHOOK_GAP_MS, HOUR] : [BUSY_GAP_MS, STUCK_GAP_MS];
    return clamp((now - completedAt) / 4, least, most);
  }
  return leansOnWebhook && state === 'created' && paymentUrl ? WEBHOOK_GAP_MS : BUSY_GAP_MS;
}

// The distance is taken either way, so that a clock that was set back does not hold up a void.
const sinceReadMs = (consent, now) => Math.abs(now - consent.readAt);

/** The return page is a sign that something has just happened, but anyone can open it. */
export function isDueForReturnPage(consent, now) {
  return consent.state !== 'failed' && sinceReadMs(consent, now) >= POLL_GAP_MS;
}

/** An app that is left open polls every second, which is worth a read only with no webhook. */
export function isDueForPoll(consent, now, hasWebhook) {
  const followsTimer = hasWebhook || consent.refusedAt !== null;
  const gapMs = followsTimer ? timerGapMs(consent, now, hasWebhook) : POLL_GAP_MS;
  return sinceReadMs(consent, now) >= gapMs;
}

/**
 * The consents that one sweep reads, in order. Open checks come first, and some are read early
 * when so many fall due together that the last of them would otherwise be late.
 */
export function chooseForSweep(consents, now, hasWebhook) {
  const queue = consents
    .map((consent) => ({
      consent,
      dueInMs: timerGapMs(consent, now, hasWebhook) - sinceReadMs(consent, now),
    }))
    .sort((a, b) => a.dueInMs - b.dueInMs);
  const open = queue.filter(({ consent }) => consent.state !== 'failed');
  const closed = queue.filter(({ consent, dueInMs }) => consent.state === 'failed' && dueInMs <= 0);
  const lastPressing = open.findLastIndex(({ dueInMs }, ahead) => dueInMs <= ahead * READ_SLOT_MS);
  return [...open.slice(0, lastPressing + 1), ...closed]
    .slice(0, SWEEP.mostReads)
    .map(({ consent }) => consent);
}
