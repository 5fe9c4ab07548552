import { useEffect, useRef } from 'react';
import { useLatest } from '../../hooks/useLatest';
import { boundsAround } from './geometry';

/**
 * Fits the view to `targets`, and keeps them in view until the user takes the map over. A new
 * `fitKey` takes it back. Returns the function that reports the user's move.
 */
export function useAutoFit({ ready, targets, fitKey, follow, layout, fit }) {
  const userMoved = useRef(false);
  const bounds = boundsAround(targets);
  const followed = follow ? JSON.stringify([bounds, layout]) : Boolean(bounds);

  const refit = useLatest(() => {
    if (ready && bounds && !userMoved.current) fit(bounds);
  });
  useEffect(() => {
    userMoved.current = false;
  }, [fitKey]);
  useEffect(refit, [ready, fitKey, followed, refit]);

  return useLatest(() => {
    userMoved.current = true;
  });
}
