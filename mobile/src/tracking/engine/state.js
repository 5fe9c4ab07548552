import { LOW_BATTERY_PCT } from '@family/common/phoneHealth';
import { MINUTE, SECOND } from '@family/common/time';

// The engine is pure: these files change a plain state object and read plans off it, given the
// time. Every time in the state is in milliseconds on this phone's own clock.

// A sleeping Android phone notices an ending only at its next fix, up to 15 s later. These leave
// room for that within 90 s of the last word from the server, and 30 s of the last viewer.
const LONGEST_LEASE_MS = 70 * SECOND;
const LINGER_MS = 10 * SECOND;
const FLOWING_FIX_MS = 30 * SECOND;
const CLOCK_SLACK_MS = 5 * SECOND;
const LONGEST_UNSEEN_STRETCH_MS = 1.5 * MINUTE;

export function initialState() {
  return {
    enabled: false,
    isChildDevice: false,
    permission: null,
    hasLowBattery: false,
    seenAt: 0,
    // True for a pause, or false for a resume, that was made here and is still in the queue.
    pendingPause: null,

    // What the server last said.
    sharing: null,
    heardAt: 0,
    clockOffsetMs: 0,
    pointOffsetMs: 0,
    leaseUntil: 0,
    reasons: [],
    windows: [],
    places: [],
    placesVersion: 0,

    // What the fixes say. `visits` mirrors the server's, to know when a second fix is needed.
    lastFix: null,
    heldFix: null,
    speedMps: 0,
    anchor: null,
    visits: {},
    burst: null,
    hadFalseAlarm: false,
    // The OS's last `{ placeId, inside }` that the fixes did not agree with.
    doubtedCrossing: null,
    lookAt: null,
    settleAt: null,
    owesFix: false,

    // `news` counts the things that the server should hear at once. Phones have saved that name.
    news: 0,
    checkedInAt: 0,
    failures: 0,
    retryAt: 0,

    // The kind of network that the phone is on, and the heartbeat learned for each kind.
    network: 'cellular',
    paces: {},

    precise: { day: null, ms: 0, since: null },
  };
}

/** Asks for one fix and a check-in now: on being linked, opened or given permission. */
export function announce(state, now) {
  state.owesFix = true;
  state.lookAt = now;
  hurry(state);
}

/** Asks for a check-in now, whatever failed before. */
export function hurry(state) {
  state.news += 1;
  state.retryAt = 0;
}

export function notePermission(state, permission, now) {
  if (permission === state.permission) return;
  state.permission = permission;
  announce(state, now);
}

/** A battery that has just run low is reported at once, while the phone still can. */
export function noteBattery(state, batteryPct) {
  const isLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
  if (isLow && !state.hasLowBattery) hurry(state);
  state.hasLowBattery = isLow;
}

export function noteOwnPause(state, paused, now) {
  state.pendingPause = paused;
  if (!paused) announce(state, now);
}

/** 'on', 'paused' or 'otherDevice', or null until the server has said. */
export function sharingOf({ sharing, pendingPause }) {
  if (pendingPause) return 'paused';
  return pendingPause === false && sharing === 'paused' ? 'on' : sharing;
}

/** A clock set back would stretch every deadline, so they are all dropped and asked for again. */
export function noteTime(state, now) {
  if (now < state.seenAt - CLOCK_SLACK_MS) {
    Object.assign(state, { heardAt: 0, leaseUntil: 0, reasons: [], windows: [], checkedInAt: 0 });
    Object.assign(state, { lastFix: null, heldFix: null, burst: null, settleAt: null });
    announce(state, now);
  }
  state.seenAt = now;
}

/** Takes a `tracking:mode` message or a check-in's reply, true as of `at`. */
export function noteMode(state, { mode, liveForSec, reasons = [], windows = [] }, at) {
  // A slow reply must not undo a message that overtook it.
  if (at < state.heardAt) return;
  const wasLiveUntil = liveUntil(state, at);
  const onThisClock = (time) => Date.parse(time) + state.clockOffsetMs;
  state.heardAt = at;
  state.reasons = reasons.map(({ kind, name, until }) => ({
    kind,
    name,
    until: until ? onThisClock(until) : 0,
  }));
  state.windows = windows.map(({ legId, name, from, until }) => ({
    legId,
    name,
    from: onThisClock(from),
    until: onThisClock(until),
  }));
  if (mode === 'live') {
    state.leaseUntil = at + Math.min(liveForSec * SECOND, LONGEST_LEASE_MS);
    // GPS takes a while to start, and a quick rough fix serves the viewer until then.
    if (wasLiveUntil <= at) state.lookAt = at;
  } else {
    // When no fixes are coming, nothing would wake an Android phone to end the lingering.
    const lingerMs = at - state.lastFix?.recordedAt < FLOWING_FIX_MS ? LINGER_MS : 0;
    state.leaseUntil = Math.min(wasLiveUntil, at + lingerMs);
  }
}

/** `sentFixAt` is the time of the newest fix that the server had when it replied. */
export function noteReply(state, reply, { sentAt, sentFixAt }) {
  const offsetMs = sentAt - Date.parse(reply.serverTime);
  if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_SLACK_MS) state.clockOffsetMs = offsetMs;
  if (reply.sharing === 'on' && state.sharing !== 'on') {
    state.owesFix = true;
    state.lookAt = sentAt;
  }
  state.sharing = reply.sharing;
  state.placesVersion = reply.placesVersion;
  if (reply.places) {
    state.places = reply.places.map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));
  }
  if (sentFixAt === state.lastFix?.recordedAt) adoptVisits(state, reply.insidePlaceIds);
  noteMode(state, reply, sentAt);
}

/**
 * The legs' windows that are open now and opened after the server's last word. That word already
 * covers any that opened earlier.
 */
export function openWindows(state, now) {
  return state.windows.filter(
    ({ from, until }) => from > state.heardAt && from <= now && now < until,
  );
}

/** A watcher's lease is short. A pickup or a leg runs to its known end, even offline. */
export function liveUntil(state, now) {
  const ends = [...state.reasons, ...openWindows(state, now)].map(({ until }) => until);
  return Math.max(state.leaseUntil, ...ends);
}

/** Keeps today's total of high accuracy. */
export function notePrecision(state, isPrecise, now) {
  const day = new Date(now).toDateString();
  const { since, ms } = state.precise;
  const stretch = since === null ? 0 : Math.min(now - since, LONGEST_UNSEEN_STRETCH_MS);
  state.precise = {
    day,
    ms: state.precise.day === day ? ms + Math.max(stretch, 0) : 0,
    since: isPrecise ? now : null,
  };
}

function adoptVisits(state, insidePlaceIds) {
  const visits = {};
  for (const { id } of state.places) {
    const inside = insidePlaceIds.includes(id);
    if (state.visits[id]?.inside === inside) visits[id] = state.visits[id];
    else if (inside) visits[id] = { inside, toldInside: inside };
  }
  state.visits = visits;
}
