import { useEffect, useState } from 'react';
import { logFailure } from '../api/logFailure';
import { onQueueChanged } from '../api/queue';

/** What `list`, one of the queue's lists of claims, holds now. */
export function useClaims(list) {
  const [claims, setClaims] = useState([]);
  useEffect(() => {
    const read = () => list().then(setClaims, logFailure('read the claims'));
    read();
    return onQueueChanged(read);
  }, [list]);
  return claims;
}
