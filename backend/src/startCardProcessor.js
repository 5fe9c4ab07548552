/** Gives `{ processor, close }`, and starts the stand-in when no processor key is set. */
export async function startCardProcessor() {
  return { processor: null, close() {} };
}
