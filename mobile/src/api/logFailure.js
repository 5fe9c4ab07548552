/** A catch handler for work that nobody is waiting on. It logs no message, which may hold a URL. */
export function logFailure(action) {
  return (error) => console.warn(`Could not ${action}: ${error?.code ?? error?.name}`);
}
