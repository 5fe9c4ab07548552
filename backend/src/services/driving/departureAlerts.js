import { raiseAlerts } from '../alerts/alerts.js';
import { tellDrivesChanged } from '../base/announcements.js';
import { legsByDriver } from './driverAlerts.js';
import { countRides } from './rideWords.js';

/**
 * Tells the organizer, the drivers of the family's `lostSeats` and the family itself that it has
 * gone from a carpool, in one alert each. `people` are all that the carpool had, and `heirId` is the
 * family that takes over as organizer. A family that is being erased has no `familyName`.
 */
export async function alertOfDeparture(ctx, carpool, departure) {
  const drivers = await legsByDriver(ctx, carpool, departure.lostSeats);
  const alerts = departure.people.flatMap((person) => {
    const alert =
      person.familyId === departure.familyId
        ? toThoseWhoGo(carpool, departure, person)
        : toThoseWhoStay(carpool, departure, person, drivers.get(person.id));
    // Whoever did it keeps a record of it, and needs no sound.
    const quiet = person.id === departure.byMemberId;
    return alert ? { ...alert, memberId: person.id, quiet } : [];
  });
  await raiseAlerts(ctx, alerts);
  // The drivers' phones drop the family's stop from what they have saved.
  await tellDrivesChanged(ctx, [...drivers.keys()]);
}

const typeOf = ({ wasRemoved }) => (wasRemoved ? 'carpool:removed' : 'carpool:left');
const titleFor = (who, carpool, { wasRemoved }) =>
  `${who} ${wasRemoved ? 'was removed from' : 'left'} ${carpool.name}`;

const EFFECTS_OF_GOING = {
  guardian: 'Nobody in it will collect your riders, and your drives are released.',
  teen: 'Nobody in it will collect you.',
};

function toThoseWhoGo(carpool, departure, { role }) {
  if (!departure.familyName || role === 'child') return null;
  return {
    title: titleFor('Your family', carpool, departure),
    body: EFFECTS_OF_GOING[role],
    data: { type: typeOf(departure) },
  };
}

function toThoseWhoStay(carpool, departure, { role, familyId }, theirLegs) {
  const isHeir = familyId === departure.heirId;
  const organizes = role === 'guardian' && (isHeir || familyId === carpool.organizerFamilyId);
  if (!organizes && !theirLegs) return null;
  const effect = theirLegs
    ? `Their riders are off ${countRides(theirLegs)} that you drive.`
    : 'Their riders are off every ride, and their drives are released.';
  return {
    title: titleFor(departure.familyName ?? 'A family', carpool, departure),
    body: isHeir ? `Your family now organizes it. ${effect}` : effect,
    data: { type: typeOf(departure), carpoolId: carpool.id },
  };
}
