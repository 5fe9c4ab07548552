import { useRef, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useLatest } from './useLatest';

/**
 * Runs `action` once at a time. `run` never rejects: it resolves to whether the action worked.
 * A failure is shown as a toast, unless `inline` says that the caller shows `error` itself.
 */
export function useAction(action, { inline = false } = {}) {
  const { toast } = useFeedback();
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  const run = useLatest(async (...args) => {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await action(...args);
      setState({ busy: false, error: null });
      return true;
    } catch (error) {
      setState({ busy: false, error });
      if (!inline) toast({ title: error.message, tone: 'danger' });
      return false;
    } finally {
      running.current = false;
    }
  });

  return { run, ...state };
}
