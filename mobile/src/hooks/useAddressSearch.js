import { addressSearchInput } from '@family/common/regionInputs';
import { useEffect, useState } from 'react';
import { logFailure } from '../api/logFailure';
import { searchAddresses } from '../api/region';

const TYPING_PAUSE_MS = 300;
const SHORTEST_SEARCH = 2;

/** Searches as `text` is typed. `status` is idle, searching, found, nothing or unavailable. */
export function useAddressSearch(text) {
  const typed = addressSearchInput.safeParse({ q: text }).data?.q ?? '';
  const query = typed.length >= SHORTEST_SEARCH ? typed : '';
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!query) return undefined;
    let wanted = true;
    const timer = setTimeout(async () => {
      const reply = await searchAddresses(query).catch(logFailure('search for an address'));
      if (wanted) setAnswer({ query, available: false, results: [], ...reply });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [query]);

  if (!query) return { status: 'idle', results: [] };
  if (answer?.available === false) return { status: 'unavailable', results: [] };
  if (answer?.query !== query) return { status: 'searching', results: [] };
  return { status: answer.results.length > 0 ? 'found' : 'nothing', results: answer.results };
}
