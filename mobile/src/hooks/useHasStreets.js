import { useEffect, useState } from 'react';
import { logFailure } from '../api/logFailure';
import { fetchHasStreets } from '../api/region';
import { onSocketEvent } from '../api/socket';

/** Whether the server has streets for the browser's map, or null until it has said. */
export function useHasStreets() {
  const [hasStreets, setHasStreets] = useState(null);
  useEffect(() => {
    const ask = () => fetchHasStreets().then(setHasStreets, logFailure('load the streets'));
    ask();
    return onSocketEvent('connect', ask);
  }, []);
  return hasStreets;
}
