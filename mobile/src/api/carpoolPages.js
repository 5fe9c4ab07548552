import { MAX_ENTRIES_PER_PAGE, USUAL_ENTRIES_PER_PAGE } from '@family/common/carpoolInputs';
import { HOUR, toIso } from '@family/common/time';
import { Mutex } from 'async-mutex';
import { entryIdOf, entryTimeOf } from '../utils/carpoolEntries';
import { api } from './client';

const PAST_LEGS_STAY_MS = 12 * HOUR;
const QUERIES = {
  mine: { show: 'mine' },
  needsDriver: { show: 'needsDriver' },
  past: { past: true },
};

/**
 * One view of a carpool's list, loaded a page at a time. `show` is all, mine, needsDriver or past,
 * or it is one, for the entry of `eventId` or `legId` alone. Each function resolves to everything
 * loaded so far: `{ show, carpool, events, legs, next }`.
 */
export function createCarpoolPages(carpoolId, { show, eventId, legId }) {
  const turn = new Mutex();
  const changedIds = new Set();
  let list = null;
  let isOutdated = true;
  let endingAfter;
  let lastPagedLeg;
  let lastIndexOnScreen = 0;

  function get(params) {
    return api.get(`/carpools/${carpoolId}`, {
      params: { ...QUERIES[show], endingAfter, ...params },
    });
  }

  async function withNextPage(loaded, limit) {
    const page = await get({ limit, after: loaded?.next });
    lastPagedLeg = page.legs.at(-1);
    return loaded ? merged(loaded, page, page.legs.map(entryIdOf), show) : page;
  }

  async function loadDownToScreen() {
    endingAfter = toIso(Date.now() - PAST_LEGS_STAY_MS);
    if (show === 'one')
      return get({ ids: eventId ?? entryIdOf((await api.get(`/legs/${legId}`)).leg) });
    let loaded = null;
    for (
      let wanted = lastIndexOnScreen + USUAL_ENTRIES_PER_PAGE;
      wanted > 0;
      wanted -= MAX_ENTRIES_PER_PAGE
    ) {
      loaded = await withNextPage(loaded, Math.min(wanted, MAX_ENTRIES_PER_PAGE));
      if (!loaded.next) break;
    }
    return loaded;
  }

  async function withChanges(ids) {
    const reply = await get({ ids: ids.join() });
    // An entry beyond the last page would hide a gap, so it waits for its own page.
    const isInReach = (leg) => !list.next || compare(leg, lastPagedLeg, show) <= 0;
    const isListed = (leg) => list.legs.some((other) => entryIdOf(other) === entryIdOf(leg));
    const comingIds = reply.legs.filter((leg) => leg.windowEnd > endingAfter).map(entryIdOf);
    const isInView = (leg) =>
      show === 'one' ? isListed(leg) : comingIds.includes(entryIdOf(leg)) === (show !== 'past');
    const legs = reply.legs.filter((leg) => isInReach(leg) && isInView(leg));
    return merged(list, { ...reply, legs, next: list.next }, ids, show);
  }

  /** Fetches whatever has changed, and then takes `step`. Changes that pile up share one request. */
  function catchUp(step = () => list) {
    return turn.runExclusive(async () => {
      const ids = [...changedIds];
      const needsAll = isOutdated || ids.length > MAX_ENTRIES_PER_PAGE;
      changedIds.clear();
      isOutdated = false;
      try {
        if (needsAll) list = await loadDownToScreen();
        else if (ids.length > 0) list = await withChanges(ids);
      } catch (error) {
        isOutdated = true;
        throw error;
      }
      list = await step();
      return { ...list, show };
    });
  }

  return {
    /** Fetches these entries again, or with none named, all of them down to the screen. */
    refresh(entryIds) {
      if (entryIds) entryIds.forEach((id) => changedIds.add(id));
      else isOutdated = true;
      return catchUp();
    },
    /** Adds the page that follows the cursor `after`, unless that has been added already. */
    more: (after) =>
      catchUp(() => (list.next === after ? withNextPage(list, USUAL_ENTRIES_PER_PAGE) : list)),
    moveDriver: ({ legId: id, driverLocation }) =>
      catchUp(() => ({
        ...list,
        legs: list.legs.map((leg) => (leg.id === id ? { ...leg, driverLocation } : leg)),
      })),
    noteLastOnScreen(index) {
      lastIndexOnScreen = index;
    },
  };
}

/** The list with `reply` in place of the entries `replacedIds`. */
function merged(list, reply, replacedIds, show) {
  const replaced = new Set(replacedIds);
  const legs = [...list.legs.filter((leg) => !replaced.has(entryIdOf(leg))), ...reply.legs];
  return {
    ...reply,
    events: [...list.events.filter(({ id }) => !replaced.has(id)), ...reply.events],
    legs: legs.sort((a, b) => compare(a, b, show) || byText(a.windowStart, b.windowStart)),
  };
}

const byText = (a, b) => Number(a > b) - Number(a < b);

/** Orders two legs' entries as the server does. */
function compare(a, b, show) {
  const order = byText(entryTimeOf(a), entryTimeOf(b)) || byText(entryIdOf(a), entryIdOf(b));
  return show === 'past' ? -order : order;
}
