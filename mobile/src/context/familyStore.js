import { SECOND } from '@family/common/time';
import { onConnectivityChange } from '../api/connectivity';
import { RELOAD_AFTER_MS } from '../api/client';
import { onBeforeWipe } from '../api/credentials';
import { fetchMembersAndPlaces } from '../api/family';
import { createListeners } from '../api/listeners';
import { createLoader } from '../api/loader';
import { logFailure } from '../api/logFailure';
import { isSocketConnected, onSocketEvent } from '../api/socket';

const FAMILY_KEY = 'family';
const CLOSED_BY_APP = 'io client disconnect';
const SAVE_EVERY_MS = 5 * SECOND;

const MEMBER_EVENTS = {
  'location:update': withLocation,
  'member:status': (member, { tracking, batteryPct = member.location?.batteryPct }) => ({
    ...member,
    tracking,
    location: member.location && { ...member.location, batteryPct },
  }),
};

/** The family as one member sees it: fetched, kept current by the socket, and saved. */
export function createFamilyStore({ memberId, deviceId }) {
  const viewer = `${memberId} on ${deviceId}`;
  const listeners = createListeners();
  // Each fetch under way collects the events that its reply may be too old to include.
  const fetches = new Set();
  let state = { members: [], places: [], loaded: false, error: null, offline: false, stale: true };
  let link = { network: true, socket: true, fetched: false };
  let isOpen = false;
  let saveTimer = null;
  let retryTimer;

  function publish(change, linkChange) {
    link = { ...link, ...linkChange };
    const next = { ...state, ...change };
    const offline = !link.network || !link.socket || Boolean(next.error?.offline);
    state = { ...next, offline, stale: offline || !link.fetched || !isSocketConnected() };
    listeners.notify();
  }

  const loader = createLoader({
    savedCopy: { key: FAMILY_KEY },
    async fetch() {
      const missed = [];
      fetches.add(missed);
      try {
        const { members, places } = await fetchMembersAndPlaces();
        return { viewer, members: missed.reduce(applyEvent, members), places };
      } finally {
        fetches.delete(missed);
      }
    },
    onLoaded({ viewer: loadedFor, members, places }, { isSaved }) {
      if (loadedFor !== viewer) return;
      if (isSaved) return publish({ members, places, loaded: true });
      clearTimeout(retryTimer);
      publish({ members, places, loaded: true, error: null }, { fetched: true });
    },
  });

  function save() {
    saveTimer = null;
    loader.save({ viewer, members: state.members, places: state.places });
  }

  /** Never rejects: a failure becomes `error`, and is retried. */
  async function refreshFamily() {
    if (!isOpen) return;
    await loader.load().catch((error) => {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(refreshFamily, RELOAD_AFTER_MS);
      publish({ error }, { fetched: false });
    });
  }

  function hear(name, payload) {
    const event = { name, payload };
    fetches.forEach((missed) => missed.push(event));
    publish({ members: applyEvent(state.members, event) });
    if (isOpen && state.loaded) saveTimer ??= setTimeout(save, SAVE_EVERY_MS);
  }

  function noteNetwork(network) {
    const returned = network && !link.network;
    publish({}, { network, fetched: link.fetched && network });
    if (returned) refreshFamily();
  }

  function stopSaving() {
    isOpen = false;
    loader.dropPending();
    clearTimeout(saveTimer);
    clearTimeout(retryTimer);
  }

  function open() {
    isOpen = true;
    // The app closes its own socket to rest or to change network, and that is not being offline.
    const socketLost = (reason) =>
      publish({}, { socket: reason === CLOSED_BY_APP && link.socket, fetched: false });
    const stops = [
      stopSaving,
      onBeforeWipe(stopSaving),
      onConnectivityChange(noteNetwork),
      onSocketEvent('connect', () => publish({}, { socket: true })),
      ...['disconnect', 'connect_error'].map((name) => onSocketEvent(name, socketLost)),
      ...['connect', 'family:changed', 'place:event'].map((name) =>
        onSocketEvent(name, refreshFamily),
      ),
      ...Object.keys(MEMBER_EVENTS).map((name) =>
        onSocketEvent(name, (payload) => hear(name, payload)),
      ),
    ];
    loader.restore().catch(logFailure('read the saved map'));
    return () => stops.forEach((stop) => stop());
  }

  return { subscribe: listeners.add, read: () => state, open, refreshFamily };
}

function applyEvent(members, { name, payload }) {
  return members.map((member) =>
    member.id === payload.memberId && member.canSee.live
      ? MEMBER_EVENTS[name](member, payload)
      : member,
  );
}

function withLocation(member, { memberId, ...location }) {
  const isOlder = Date.parse(location.recordedAt) <= Date.parse(member.location?.recordedAt);
  if (isOlder || member.sharingPaused) return member;
  const tracking = { ...member.tracking, lastHeardAt: new Date().toISOString() };
  return { ...member, location, tracking };
}
