import { useSyncExternalStore } from 'react';
import { getTrackingStatus, onTrackingStatus } from '../tracking/tracker';

/** What this device's location engine is doing, or null before it has started. */
export function useTrackingStatus() {
  return useSyncExternalStore(onTrackingStatus, getTrackingStatus);
}
