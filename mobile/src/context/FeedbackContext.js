import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Gives `toast({ title, message?, tone?, icon?, onPress? })`, and
 * `confirm({ title, message?, items?, confirmLabel, cancelLabel?, danger? })`, which resolves to
 * the answer.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
