import { useRef } from 'react';
import { fetchInboxPage } from '../api/inbox';
import { useResource } from './useResource';

/** A `useResource` result whose data is `{ alerts, next }`, with `more()` to add an older page. */
export function useInbox() {
  const pagesWanted = useRef(1);

  async function addPages(loaded = { alerts: [], pages: 0 }) {
    const { alerts, next } = await fetchInboxPage(loaded.next);
    const inbox = { alerts: [...loaded.alerts, ...alerts], next, pages: loaded.pages + 1 };
    return next && inbox.pages < pagesWanted.current ? addPages(inbox) : inbox;
  }

  // Old alerts can be erased or hidden too, so a change reloads every page that is shown.
  const inbox = useResource(() => addPages(), { events: ['alert:new', 'family:changed'] });

  function more() {
    if (!inbox.data?.next) return;
    pagesWanted.current = inbox.data.pages + 1;
    inbox.loadWith(() => addPages(inbox.data));
  }

  return { ...inbox, more };
}
