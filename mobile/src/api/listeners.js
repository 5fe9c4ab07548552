/** A list of callbacks: `add` returns the way to unsubscribe, `notify` waits for them all. */
export function createListeners() {
  const callbacks = new Set();
  return {
    add(callback) {
      callbacks.add(callback);
      return () => {
        callbacks.delete(callback);
      };
    },
    notify: (...values) => Promise.all([...callbacks].map((callback) => callback(...values))),
  };
}
