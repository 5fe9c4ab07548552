import { updateWords } from './approachUpdates.js';

const ENDINGS = { cancelled: 'was cancelled', expired: 'has timed out' };

/** These belong to the pickup's topic, so they make no sound once it has ended. */
function toRider(pickup, words, data) {
  return {
    memberId: pickup.riderMemberId,
    aboutMemberId: pickup.driverMemberId,
    topicId: pickup.id,
    ...words,
    data: { ...data, pickupId: pickup.id },
  };
}

export function updateAlert(pickup, update, eta) {
  const { title, body } = updateWords(update, pickup.driverName, eta);
  const where = pickup.targetName === null ? '' : ` Meet at ${pickup.targetName}.`;
  return toRider(pickup, { title, body: body + where }, { type: `pickup:${update}`, ...eta });
}

export function newPlaceAlert(pickup, place) {
  const title = `${pickup.driverName} will meet you at ${place.name}`;
  return toRider(
    pickup,
    { title, body: 'The meeting place has changed.' },
    { type: 'pickup:place' },
  );
}

/** The alerts for both sides of a pickup that has just been cancelled or has expired. */
export function endingAlerts(pickup, state, leavingIds) {
  const driver = { id: pickup.driverMemberId, name: pickup.driverName };
  const rider = { id: pickup.riderMemberId, name: pickup.riderName };

  // Each side may be in several pickups, so an alert names the other. An alert that names a member
  // is erased with them, though, so one who is leaving is not named.
  function alertFor(reader, other, body) {
    const words = leavingIds.includes(other.id)
      ? { title: `Your pickup ${ENDINGS[state]}`, body: 'No more updates will come.' }
      : { title: endingTitle(state, other.name), body, aboutMemberId: other.id };
    return {
      memberId: reader.id,
      ...words,
      data: { type: `pickup:${state}`, pickupId: pickup.id },
    };
  }

  return [
    alertFor(rider, driver, `No more updates will come from ${driver.name}. Check with them.`),
    alertFor(driver, rider, `${rider.name} gets no more updates from you.`),
  ].filter(({ memberId }) => !leavingIds.includes(memberId));
}

function endingTitle(state, name) {
  return state === 'cancelled'
    ? `${name} cancelled the pickup`
    : `Your pickup with ${name} ${ENDINGS[state]}`;
}
