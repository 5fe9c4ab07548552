import { SECOND } from '@family/common/time';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHOWN_MS = 3 * SECOND;
const FAILURE_SHOWN_MS = 6 * SECOND;

const isFailure = (toast) => toast?.tone === 'danger';

/**
 * Gives `toast({ title, message?, tone?, icon?, onPress?, onGone? })`. A new toast takes the place
 * of the last, so they never queue up, but a failure stays for its whole time.
 */
export function createToaster() {
  let shown = null;
  let waiting = null;

  function showWaiting() {
    shown?.onGone?.();
    const next = waiting;
    shown = waiting = null;
    if (next) show(next);
  }

  function show(toast) {
    if (isFailure(shown) && !isFailure(toast)) {
      waiting = toast;
      return;
    }
    if (shown?.onGone !== toast.onGone) shown?.onGone?.();
    shown = toast;
    const visibilityTime = isFailure(toast) ? FAILURE_SHOWN_MS : SHOWN_MS;
    Toast.show({ props: toast, visibilityTime, onHide: showWaiting });
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
  }

  return show;
}
