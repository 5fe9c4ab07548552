import { listParticipants } from '../../models/carpools.js';
import { listSeats } from '../../models/seats.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { groupBy, idsOf, indexBy } from '../base/groupBy.js';

const CHANGES_NAMED = 3;
const MAX_LOST_LEGS_LISTED = 20;

/**
 * Raises one alert for each person whom any of these changes affects, except the caller. The
 * `changes` come soonest first, each as `{ legs, lostLegs, words, data }`. `legs` are
 * the legs concerned as they were, and `lostLegs` those whose former driver is asked again.
 */
export async function alertAffected(ctx, caller, carpool, changes, reason) {
  if (changes.length === 0) return;
  const heard = await changesByReader(ctx, carpool, changes);
  heard.delete(caller.memberId);
  const lost = groupBy(
    changes.flatMap(({ lostLegs }) => lostLegs),
    'formerDriverMemberId',
  );
  const alerts = [...heard].map(([memberId, theirs]) => {
    const named = [...theirs].slice(0, CHANGES_NAMED);
    const [first] = named;
    const legIds = lost
      .get(memberId)
      ?.slice(0, MAX_LOST_LEGS_LISTED)
      .map(({ id }) => id);
    const sentences = [
      ...named.map((change) => (change.sentence ??= change.words.describe())),
      theirs.size > CHANGES_NAMED && 'Open the carpool to see the other changes.',
      reason && `Reason: ${reason.replace(/(?<![.!?])$/, '.')}`,
      legIds ? 'Can you still drive?' : lostDriverWords(named),
    ];
    return {
      memberId,
      title: theirs.size === 1 ? first.words.title : 'The schedule has changed',
      body: `${carpool.name}: ${sentences.filter(Boolean).join(' ')}`,
      data: {
        type: 'schedule:changed',
        carpoolId: carpool.id,
        ...(theirs.size === 1 && first.data),
        legIds,
      },
    };
  });
  await raiseAlerts(ctx, alerts);
}

// Otherwise a rider's family would take it that the same driver comes at the new time.
function lostDriverWords(changes) {
  const count = changes.flatMap(({ lostLegs }) => lostLegs).length;
  return count > 0 && `${count === 1 ? 'A ride needs' : 'The rides need'} a driver again.`;
}

/** Raises the same alert for everyone whom these legs concern, except the caller. */
export async function alertAllOnLegs(ctx, caller, carpool, legs, alert) {
  const heard = await changesByReader(
    ctx,
    carpool,
    legs.map((leg) => ({ legs: [leg] })),
  );
  heard.delete(caller.memberId);
  await raiseAlerts(
    ctx,
    [...heard.keys()].map((memberId) => ({ ...alert, memberId })),
  );
}

/**
 * A Map from each affected member to their first few changes. Riders who already have enough are
 * left out of later queries, so the rows read do not grow as legs times riders.
 */
async function changesByReader(ctx, carpool, changes) {
  const people = await listParticipants(ctx.db, carpool.id);
  const byId = indexBy(people, 'id');
  // This maps each member's or family's id to the indexes of the changes that concern them.
  const concerns = new Map();
  const hasEnough = (id) => concerns.get(id)?.size > CHANGES_NAMED;
  function note(id, position) {
    if (id && !hasEnough(id)) concerns.set(id, (concerns.get(id) ?? new Set()).add(position));
  }

  for (let from = 0, to = CHANGES_NAMED + 1; from < changes.length; from = to, to *= 2) {
    const batch = changes.slice(from, to);
    const wanted = people
      .filter(({ id, familyId, rides }) => rides && !(hasEnough(id) && hasEnough(familyId)))
      .map(({ id }) => id);
    const seats = groupBy(
      wanted.length > 0
        ? await listSeats(ctx.db, idsOf(batch.flatMap(({ legs }) => legs)), wanted)
        : [],
      'legId',
    );
    batch.forEach(({ legs }, offset) => {
      const position = from + offset;
      note(carpool.organizerFamilyId, position);
      for (const leg of legs) {
        note(leg.driverMemberId ?? leg.formerDriverMemberId, position);
        for (const { riderMemberId } of seats.get(leg.id) ?? []) {
          note(riderMemberId, position);
          note(byId.get(riderMemberId).familyId, position);
        }
      }
    });
  }

  const heard = new Map();
  for (const { id, familyId, role } of people) {
    const sources = { guardian: [id, familyId], teen: [id], child: [] }[role];
    const positions = sources.flatMap((source) => [...(concerns.get(source) ?? [])]);
    positions.sort((a, b) => a - b);
    if (positions.length > 0) heard.set(id, new Set(positions.map((at) => changes[at])));
  }
  return heard;
}
