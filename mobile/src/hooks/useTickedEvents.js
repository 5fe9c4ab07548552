import { useCallback, useMemo, useState } from 'react';

const applying = (items) => new Map(items.map((item) => [item, 'apply']));

/**
 * What is chosen among a preview's changes and new events. Anything doubtful starts unticked, and
 * so do the past weeks that a feed carries.
 */
export function useTickedEvents({ events, changes, skipped }) {
  const [openedAt] = useState(Date.now);
  const items = useMemo(() => [...changes, ...events], [changes, events]);
  const isOver = (item) => Date.parse(item.end) < openedAt;
  const [choices, setChoices] = useState(() => {
    const isPastSeason = skipped.length === 0 && items.every(isOver);
    return applying(items.filter((item) => !item.doubt && (isPastSeason || !isOver(item))));
  });

  const choose = useCallback((item, choice) => {
    setChoices((last) => {
      const next = new Map(last);
      if (choice) next.set(item, choice);
      else next.delete(item);
      return next;
    });
  }, []);

  const chosen = (list, choice) => list.filter((item) => choices.get(item) === choice);
  const asNewEvent = ({ after, inFile }) => ({
    key: after.key,
    ...(inFile ?? after),
    isAnother: true,
  });
  return {
    items,
    choices,
    isOver,
    choose,
    chooseAll: (isTicked) => setChoices(applying(isTicked ? items : [])),
    ticked: {
      events: [...chosen(events, 'apply'), ...chosen(changes, 'addInstead').map(asNewEvent)],
      changes: chosen(changes, 'apply'),
    },
  };
}
