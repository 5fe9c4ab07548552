// An imported event that is changed by hand remembers what its source last said. Importing again
// can then tell a change in the source from the organizer's own.

/** What a schedule can say about an event. */
export function versionOf({ title, location, start, end, arriveBy = null }, cancelled) {
  return { title, location, start, end, arriveBy, cancelled };
}

export function currentVersion(event) {
  return versionOf(event, event.cancelledAt !== null);
}

export function isImported(event) {
  return event.seriesId === null;
}

export function lastImportedVersion(event) {
  return event.sourceVersion ? JSON.parse(event.sourceVersion) : currentVersion(event);
}

/** The event, remembering `version` as its source's for as long as the two differ. */
export function rememberingSource(event, version) {
  const text = JSON.stringify(version);
  const differs = isImported(event) && text !== JSON.stringify(currentVersion(event));
  return { ...event, sourceVersion: differs ? text : null };
}
