/** The name of a child's export, such as Mia-data-2027-03-01.json. */
export function exportFileName(displayName, date) {
  // Only letters and digits are kept, so a name can mean nothing to a file system or in a header.
  const words = displayName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['child'];
  return `${words.join('-')}-data-${date}.json`;
}
