import { useCallback } from 'react';
import { useLatest } from './useLatest';

const FOCUSABLE = 'input:enabled, textarea, [tabindex="0"]';

/** A ref that moves the keyboard's focus into a panel, keeps it there, and closes on Escape. */
export function useFocusTrap(onDismiss) {
  const dismiss = useLatest(onDismiss);

  return useCallback(
    (panel) => {
      if (!panel) return;
      if (!panel.contains(document.activeElement)) panel.focus();
      // In the capture phase, because text fields stop their key events from bubbling.
      panel.addEventListener(
        'keydown',
        (event) => {
          if (event.key === 'Escape') dismiss();
          if (event.key === 'Tab') wrapFocus(panel, event);
        },
        { capture: true },
      );
    },
    [dismiss],
  );
}

function wrapFocus(panel, event) {
  const stops = [...panel.querySelectorAll(FOCUSABLE)];
  if (event.shiftKey) stops.reverse();
  if (event.target !== stops.at(-1) && event.target !== panel) return;
  event.preventDefault();
  stops[0]?.focus();
}
