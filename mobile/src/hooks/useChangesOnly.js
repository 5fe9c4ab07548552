import { useRef } from 'react';

/**
 * Gives `saveChanges(input, save)`, which hands `save` only what differs from the thing as it was
 * `opened`, so that another guardian's edit is not undone. Each of `parts` lists keys that go together.
 */
export function useChangesOnly(opened, parts) {
  const saved = useRef(opened);
  // These go again, because a try that failed may have been saved although its reply was lost.
  const unconfirmedKeys = useRef([]);

  return async function saveChanges(input, save) {
    const isChanged = (key) =>
      input[key] !== saved.current[key] || unconfirmedKeys.current.includes(key);
    const keys = parts.filter((part) => part.some(isChanged)).flat();
    unconfirmedKeys.current = keys;
    const reply = await save(Object.fromEntries(keys.map((key) => [key, input[key]])));
    saved.current = input;
    unconfirmedKeys.current = [];
    return reply;
  };
}
