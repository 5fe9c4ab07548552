import { useEffect, useRef, useState } from 'react';
import { RELOAD_AFTER_MS } from '../api/client';
import { onSocketEvent } from '../api/socket';
import { useLatest } from './useLatest';
import { useOnScreen } from './useOnScreen';

const NOTHING = { data: null, error: null, loading: true };

/**
 * Keeps the result of `load` current while the screen can be seen: it loads on focus, on
 * reconnecting, on each of the socket's `events`, when `variant` changes, and afresh when `key` does.
 */
export function useResource(load, { key, variant, events = [] } = {}) {
  const onScreen = useOnScreen();
  const newestRequest = useRef(0);
  const [state, setState] = useState({ ...NOTHING, key });

  const reload = useLatest(async () => {
    const request = ++newestRequest.current;
    try {
      const data = await load();
      if (request === newestRequest.current) setState({ key, data, error: null, loading: false });
    } catch (error) {
      if (request !== newestRequest.current) return;
      // What was loaded outlives a bad connection, but not the server taking it away.
      const withdrawn = error.status === 403 || error.status === 404;
      setState((last) => ({
        key,
        data: withdrawn || last.key !== key ? null : last.data,
        error,
        loading: false,
      }));
    }
  });

  const setData = useLatest((next) =>
    setState((last) => ({ ...last, data: typeof next === 'function' ? next(last.data) : next })),
  );

  const triggers = ['connect', ...events].join();
  useEffect(() => {
    if (!onScreen) return undefined;
    reload();
    const stops = triggers.split(',').map((name) => onSocketEvent(name, reload));
    return () => stops.forEach((stop) => stop());
  }, [onScreen, key, variant, triggers, reload]);

  const { data, error, loading } = state.key === key ? state : NOTHING;

  // A server that failed sends no event when it has recovered.
  useEffect(() => {
    if (!onScreen || !(error?.offline || error?.status >= 500)) return undefined;
    const timer = setTimeout(reload, RELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [onScreen, error, reload]);

  return { data, error, loading, reload, setData };
}
