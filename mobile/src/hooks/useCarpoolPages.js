import { useMemo } from 'react';
import { createCarpoolPages } from '../api/carpoolPages';
import { savedCarpool } from '../api/carpools';
import { useLatest } from './useLatest';
import { useOnScreen } from './useOnScreen';
import { useResource } from './useResource';
import { useSocketEvent } from './useSocketEvent';

/** A `useResource` result for one view of a carpool's list, with `refresh(entryIds)` and `more()`. */
export function useCarpoolPages(carpoolId, { show, eventId, legId }) {
  const onScreen = useOnScreen();
  const pages = useMemo(
    () => createCarpoolPages(carpoolId, { show, eventId, legId }),
    [carpoolId, show, eventId, legId],
  );
  const resource = useResource(() => pages.refresh(), {
    // The three filters share their data, so that each can show what it has while it loads.
    key: `${carpoolId} ${show === 'past' || show === 'one' ? show : 'coming'}`,
    variant: pages,
    savedCopy: show === 'all' ? savedCarpool(carpoolId) : undefined,
  });
  const { data, loadWith } = resource;
  const refresh = useLatest((entryIds) => loadWith(() => pages.refresh(entryIds)));
  const more = useLatest(() => data?.next && loadWith(() => pages.more(data.next)));

  useSocketEvent('carpool:changed', (change) => {
    if (onScreen && change.carpoolId === carpoolId) refresh(change.entryIds);
  });
  useSocketEvent('leg:live', (progress) => {
    if (onScreen && data?.legs.some(({ id }) => id === progress.legId))
      loadWith(() => pages.moveDriver(progress));
  });

  return { ...resource, refresh, more, noteLastOnScreen: pages.noteLastOnScreen };
}
