import { distanceM } from '@family/common/geo';
import { fetchAddress } from '../api/region';
import { t } from '../i18n';
import { useResource } from './useResource';

// While a new label loads, the last one stays only if the position has hardly moved.
const STILL_TRUE_WITHIN_M = 300;

/** Says a location in words, such as "near 12 Oak Avenue". It gives null when nothing is known. */
export function useNearAddress(location) {
  const { data, error } = useResource(
    async () => location && { at: location, label: await fetchAddress(location) },
    { variant: location && [location.lat, location.lng, location.accuracyM].join() },
  );
  if (!location || !data?.label) return null;
  const isCurrent = distanceM(data.at, location) <= (error ? 0 : STILL_TRUE_WITHIN_M);
  return isCurrent ? t('address.near', { label: data.label }) : null;
}
