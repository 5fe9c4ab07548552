import { updateWords } from './approachUpdates.js';

const NO_MORE_UPDATES = 'No more updates will come.';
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
export function endingAlerts({ id, riderMemberId, driverMemberId, riderName }, state, leavingIds) {
  const data = { type: `pickup:${state}`, pickupId: id };
  const title = `Your pickup ${ENDINGS[state]}`;
  // An alert that names a member is erased with them, so a rider who is leaving is not named.
  const namingRider = !leavingIds.includes(riderMemberId) && {
    aboutMemberId: riderMemberId,
    title: state === 'cancelled' ? `${riderName} cancelled the pickup` : title,
    body: `${riderName} gets no more updates from you.`,
  };
  return [
    { memberId: riderMemberId, title, body: `${NO_MORE_UPDATES} Check with your driver.`, data },
    { memberId: driverMemberId, title, body: NO_MORE_UPDATES, data, ...namingRider },
  ].filter(({ memberId }) => !leavingIds.includes(memberId));
}
