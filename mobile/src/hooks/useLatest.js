import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and always calls the newest `callback`. */
export function useLatest(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
