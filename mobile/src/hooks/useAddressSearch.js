import { addressSearchInput } from '@family/common/regionInputs';
import { useEffect, useState } from 'react';
import { logFailure } from '../api/logFailure';
import { searchAddresses } from '../api/region';

const TYPING_PAUSE_MS = 300;
const SHORTEST_SEARCH = 2;

/**
 * Searches as `text` is typed. `status` is idle, searching, found, nothing, unavailable (the server
 * cannot search) or failed (it did not answer). `searchAgain` repeats the search.
 */
export function useAddressSearch(text) {
  const typed = addressSearchInput.safeParse({ q: text }).data?.q ?? '';
  const query = typed.length >= SHORTEST_SEARCH ? typed : '';
  const [answer, setAnswer] = useState(null);
  if (answer && answer.query !== query) setAnswer(null);
  const isWaiting = query !== '' && answer?.query !== query;

  useEffect(() => {
    if (!isWaiting) return undefined;
    let wanted = true;
    const timer = setTimeout(async () => {
      const reply = await searchAddresses(query).catch(logFailure('search for an address'));
      if (wanted) setAnswer({ query, status: statusOf(reply), results: reply?.results ?? [] });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [query, isWaiting]);

  const { status, results = [] } = answer ?? { status: query ? 'searching' : 'idle' };
  return { status, results, searchAgain: () => setAnswer(null) };
}

function statusOf(reply) {
  if (!reply) return 'failed';
  if (!reply.available) return 'unavailable';
  return reply.results.length > 0 ? 'found' : 'nothing';
}
