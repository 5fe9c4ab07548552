import { useEffect, useMemo, useState } from 'react';
import { RELOAD_AFTER_MS } from '../api/client';
import { createLoader, isWithdrawn } from '../api/loader';
import { logFailure } from '../api/logFailure';
import { onSocketEvent } from '../api/socket';
import { useLatest } from './useLatest';
import { useOnScreen } from './useOnScreen';

const NOTHING = { data: null, error: null, loading: true, isSaved: false };

/**
 * Keeps the result of `load` current while the screen can be seen. It loads on focus, on
 * reconnecting, on each of the socket's `events` and when `variant` changes, and it starts afresh
 * when `key` changes. With `savedCopy: { key, keep? }`, the last result is shown until the server
 * answers, and `isSaved` says so. `loadWith(fetch)` takes the next result from another function,
 * such as one that adds a page.
 */
export function useResource(load, { key, variant, events = [], savedCopy } = {}) {
  const onScreen = useOnScreen();
  const [state, setState] = useState({ ...NOTHING, key });
  const keep = useLatest((data) => (savedCopy.keep ? savedCopy.keep(data) : data));
  const savedKey = savedCopy?.key;

  const loader = useMemo(
    () =>
      createLoader({
        savedCopy: savedKey && { key: savedKey, keep },
        onLoaded: (data, { isSaved }) =>
          setState((last) => {
            const error = isSaved && last.key === key ? last.error : null;
            return { key, data, error, loading: false, isSaved };
          }),
      }),
    [key, savedKey, keep],
  );

  const loadWith = useLatest((fetch) =>
    loader.loadWith(fetch).catch((error) =>
      setState((last) => ({
        ...(isWithdrawn(error) || last.key !== key ? NOTHING : last),
        key,
        error,
        loading: false,
      })),
    ),
  );

  const reload = useLatest(() => loadWith(load));

  const setData = useLatest((next) => {
    setState((last) => ({ ...last, data: typeof next === 'function' ? next(last.data) : next }));
    // A reply that set off before this change would undo it.
    if (loader.dropPending()) reload();
  });

  useEffect(() => {
    loader.restore().catch(logFailure('read a saved copy'));
    return () => {
      loader.dropPending();
    };
  }, [loader]);

  const triggers = ['connect', ...events].join();
  useEffect(() => {
    if (!onScreen) return undefined;
    reload();
    const stops = triggers.split(',').map((name) => onSocketEvent(name, reload));
    return () => stops.forEach((stop) => stop());
  }, [onScreen, loader, variant, triggers, reload]);

  const { data, error, loading, isSaved } = state.key === key ? state : NOTHING;

  // A server that failed sends no event when it has recovered.
  useEffect(() => {
    if (!onScreen || !(error?.offline || error?.status >= 500)) return undefined;
    const timer = setTimeout(reload, RELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [onScreen, error, reload]);

  return { data, error, loading, isSaved, reload, loadWith, setData };
}
