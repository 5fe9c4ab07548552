import { t } from '../i18n';
import { isStillRiding } from './rideWords';

/**
 * The places that a driver visits, in order: the stops, and the event last on the way there or
 * first on the way home. Each is `{ id, kind, label, point?, note?, phone?, riders, isSettled }`,
 * and its kind is pickup or dropOff.
 */
export function visitsOfDrive(leg, { stops, destination }) {
  const ridersOf = ({ riders: [{ familyId }] }) =>
    leg.riders.filter((rider) => rider.familyId === familyId);
  const atStops = stops.map((stop) => ({
    ...stop,
    id: stop.riders[0].familyId,
    point: stop,
    riders: ridersOf(stop),
  }));
  const withNoStop = {
    id: 'noStop',
    label: t('drive.noStop'),
    note: t('drive.noStopNote'),
    riders: leg.riders.filter(({ familyId }) => !atStops.some(({ id }) => id === familyId)),
  };
  const atEvent = {
    id: 'event',
    label: destination?.name || leg.location || t('drive.theEvent'),
    point: destination,
    note: destination ? null : t('drive.noDestination'),
    riders: leg.riders,
  };
  const [pickups, dropOffs] =
    leg.direction === 'to'
      ? [[...atStops, withNoStop], [atEvent]]
      : [[atEvent], [...atStops, withNoStop]];

  return [
    ...pickups.map((visit) => ({ ...visit, kind: 'pickup' })),
    ...dropOffs.map((visit) => ({
      ...visit,
      kind: 'dropOff',
      riders: visit.riders.filter(({ state }) => state !== 'absent'),
    })),
  ]
    .filter(({ riders }) => riders.length > 0)
    .map((visit) => ({ ...visit, isSettled: !visit.riders.some((rider) => isDue(visit, rider)) }));
}

/** Whether the driver has still to mark this rider at this visit. */
export const isDue = ({ kind }, rider) =>
  kind === 'pickup' ? rider.state === 'waiting' : isStillRiding(rider);

export const stateBefore = (state) => (state === 'dropped' ? 'aboard' : 'waiting');
