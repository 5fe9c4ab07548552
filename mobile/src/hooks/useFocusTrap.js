/** A phone's modal keeps the focus by itself. The browser twin returns a ref for the panel. */
export function useFocusTrap() {
  return undefined;
}
