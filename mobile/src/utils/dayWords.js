import { distanceM } from '@family/common/geo';
import { MINUTE } from '@family/common/time';
import { t } from '../i18n';
import { formatDistance, formatTime } from './format';

const SAME_MARKER_M = 75;

/** Gives each stay the `number` of its marker. Stays on one spot share a marker. */
export function numberStays(entries) {
  const spots = [];
  return entries.map((entry) => {
    if (entry.kind !== 'stay') return entry;
    const index = spots.findIndex(
      (spot) =>
        spot.placeId === entry.placeId && (spot.placeId || distanceM(spot, entry) <= SAME_MARKER_M),
    );
    return { ...entry, number: index === -1 ? spots.push(entry) : index + 1 };
  });
}

/** The length is counted between the minutes that are shown, so that the two always agree. */
function timesOf({ from, until }) {
  const count = Math.floor(Date.parse(until) / MINUTE) - Math.floor(Date.parse(from) / MINUTE);
  if (count === 0) return [formatTime(from)];
  const [hours, minutes] = [Math.floor(count / 60), count % 60];
  const length = [
    hours && t('childDay.hours', { hours }),
    minutes && t('childDay.minutes', { minutes }),
  ];
  return [`${formatTime(from)} – ${formatTime(until)}`, length.filter(Boolean).join(' ')];
}

function titleOf(entry) {
  const { kind, placeName, near } = entry;
  if (kind === 'gap') return t(entry.points > 0 ? 'childDay.onlyRough' : 'childDay.noPositions');
  if (kind === 'stay') {
    if (placeName) return t('childDay.at', { place: placeName });
    return near ? t('childDay.near', { near }) : t('childDay.unnamed');
  }
  const [start, end] = [entry.start, entry.end].map((spot) => spot.placeName ?? spot.near);
  if (start && end) return t('childDay.tripBetween', { start, end });
  if (start) return t('childDay.tripFrom', { start });
  return end ? t('childDay.tripTo', { end }) : t('childDay.trip');
}

export function entryWords(entry) {
  const facts = timesOf(entry);
  if (entry.kind === 'trip') {
    const roundedM = Math.max(50, Math.round(entry.distanceM / 50) * 50);
    facts.push(t('childDay.about', { distance: formatDistance(roundedM) }));
  }
  return { title: titleOf(entry), subtitle: facts.join(' · ') };
}
