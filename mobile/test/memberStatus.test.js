import { memberPin, memberStatus } from '../src/utils/memberStatus';

const NOW = new Date(2027, 2, 1, 15, 0).getTime();
const minutesAgo = (minutes) => new Date(NOW - minutes * 60_000).toISOString();

function member({ fix = 0, heard = fix, mode = 'rest', permission = 'always', ...rest } = {}) {
  return {
    id: 'maya',
    displayName: 'Maya',
    canSee: { live: true, places: true },
    consentStatus: 'not_required',
    sharingPaused: false,
    location: { lat: 47, lng: 9, accuracyM: 20, batteryPct: 64, recordedAt: minutesAgo(fix) },
    tracking: { mode, permission, lastHeardAt: minutesAgo(heard) },
    ...rest,
  };
}

function show(person, stale = false) {
  const status = memberStatus(person, { now: NOW, stale });
  const pin = memberPin(person, status);
  return [status.label, pin ? (pin.muted ? 'grey' : 'coloured') : 'none'];
}

test.each([
  ['Live', 'coloured', { mode: 'live' }],
  ['Waiting for the phone', 'coloured', { mode: 'live', fix: 5 }],
  ['Resting since 1:00 PM', 'coloured', { fix: 120, heard: 5 }],
  ['Not heard from since 2:00 PM', 'grey', { fix: 120, heard: 60 }],
  ['Not heard from since Feb 28, 3:00 PM', 'grey', { fix: 24 * 60 }],
  ['Location turned off', 'grey', { permission: 'denied' }],
  ['No device linked', 'grey', { mode: 'live', missingDevice: 'notLinked' }],
  ['No device linked', 'none', { location: null, missingDevice: 'notLinked' }],
  ['Signed out', 'grey', { mode: 'live', fix: 5, missingDevice: 'signedOut' }],
  ['No device is sharing', 'grey', { mode: 'live', missingDevice: 'noneSharing' }],
  ['Sharing paused', 'none', { sharingPaused: true }],
  ['Not sharing with you', 'none', { canSee: { live: false, places: false } }],
  ['Waiting for consent', 'none', { consentStatus: 'pending' }],
  ['No position yet', 'none', { location: null, tracking: null }],
])('says “%s”, with a pin that is %s', (label, pin, facts) => {
  expect(show(member(facts))).toEqual([label, pin]);
});

test('nobody is called live from a saved copy, and a hidden member stays hidden', () => {
  expect(show(member({ mode: 'live' }), true)).toEqual(['Last known at 3:00 PM', 'grey']);
  expect(show(member({ sharingPaused: true }), true)).toEqual(['Sharing paused', 'none']);
});

test('a screen reader hears the name, state, age and battery of a pin', () => {
  const maya = member({ fix: 7 });
  expect(memberPin(maya, memberStatus(maya, { now: NOW })).accessibilityLabel).toBe(
    'Maya, 7 min ago, 64% battery, Resting since 2:53 PM',
  );
});

test.each([
  ['At School', {}, false],
  ['Last at School', {}, true],
  ['Last at School', { fix: 3 * 24 * 60 }, false],
  ['Last at School', { missingDevice: 'signedOut' }, false],
])('says “%s” of %j when a stale copy is %s', (label, facts, stale) => {
  const maya = member({ ...facts, currentPlace: { id: 'school', name: 'School' } });
  expect(memberStatus(maya, { now: NOW, stale }).place.label).toBe(label);
});
