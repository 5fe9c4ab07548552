import { useCallback, useState } from 'react';

/** Which of a preview's events are chosen. Feeds carry past weeks too; those start unticked. */
export function useTickedEvents(events) {
  const [openedAt] = useState(Date.now);
  const isOver = (event) => Date.parse(event.end) < openedAt;
  const [ticked, setChosen] = useState(() => {
    const coming = events.filter((event) => !isOver(event));
    return new Set(coming.length > 0 ? coming : events);
  });

  const setTicked = useCallback((event, isTicked) => {
    setChosen((last) => {
      const next = new Set(last);
      if (isTicked) next.add(event);
      else next.delete(event);
      return next;
    });
  }, []);

  function setAllTicked(isTicked) {
    setChosen(new Set(isTicked ? events : []));
  }

  return { ticked, isOver, setTicked, setAllTicked };
}
