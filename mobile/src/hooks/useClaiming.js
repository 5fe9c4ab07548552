import { useEffect, useState } from 'react';
import { fetchOwnDrives, SAVED_DRIVES } from '../api/carpools';
import { listPendingClaims, queueClaims } from '../api/queue';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { clashesOf, entryIdOf } from '../utils/carpoolEntries';
import { formatSeenWindow, formatWindow, legLabel } from '../utils/carpoolTimes';
import { useAction } from './useAction';
import { useClaims } from './useClaims';
import { useLatest } from './useLatest';
import { useResource } from './useResource';

/** Ticking and claiming a carpool's legs. Claims go through the queue, so they work offline. */
export function useClaiming({ carpool, legs }, refresh) {
  const { confirm } = useFeedback();
  const pending = useClaims(listPendingClaims);
  // Losing a leg always raises an alert, so each new alert reloads the list of drives.
  const drives = useResource(fetchOwnDrives, { events: ['alert:new'], savedCopy: SAVED_DRIVES });
  const [chosen, setChosen] = useState([]);
  const { id: carpoolId, timeZone } = carpool;

  const catchUp = useLatest((claims) => {
    drives.reload();
    refresh(claims.flatMap(({ entryId }) => entryId ?? []));
  });
  // The socket may be down while the queue still gets through.
  const pendingKey = JSON.stringify(pending);
  useEffect(() => {
    const claims = JSON.parse(pendingKey);
    return () => void (claims.length > 0 && catchUp(claims));
  }, [pendingKey, catchUp]);

  // What this screen has loaded is newer than the list of drives, and than an earlier tick.
  const newest = (leg) => legs.find(({ id }) => id === leg.id) ?? leg;
  const isPending = (leg) => pending.some(({ legId }) => legId === leg.id);
  const ticked = chosen.map(newest).filter((leg) => leg.state === 'open' && !isPending(leg));
  const tick = useLatest((leg, isTicked) =>
    setChosen((last) => [...last.filter(({ id }) => id !== leg.id), ...(isTicked ? [leg] : [])]),
  );

  function describe(leg, wanted) {
    const claimed = pending.map(({ legId, carpoolName, body }) => ({
      id: legId,
      carpoolName,
      ...body,
    }));
    const warnings = clashesOf(leg, [...(drives.data ?? []), ...claimed, ...wanted]).map((drive) =>
      t('claims.clash', {
        carpool: drive.carpoolName ?? carpool.name,
        window: formatWindow(drive, timeZone),
      }),
    );
    const title = legLabel(leg, timeZone);
    return {
      id: leg.id,
      title,
      subtitle: t('claims.seen', { seen: formatSeenWindow(leg, timeZone) }),
      warning: warnings.join('\n'),
    };
  }

  /**
   * Claims legs after asking for confirmation. With `timesShown`, the screen has already said when
   * the driver will be seen, so it asks only if the legs clash with another drive.
   */
  const claim = useAction(async (unordered, { timesShown } = {}) => {
    const wanted = [...unordered].sort(
      (a, b) => Date.parse(a.windowStart) - Date.parse(b.windowStart),
    );
    const items = wanted.map((leg) => describe(leg, wanted));
    const clashing = items.filter(({ warning }) => warning);
    const count = wanted.length;
    const question = {
      title: t('claims.title', { count }),
      message: drives.data ? undefined : t('claims.unchecked'),
      items: [...clashing, ...items.filter(({ warning }) => !warning)],
      confirmLabel: t('claims.confirm', { count }),
      cancelLabel: t('legs.questions.no'),
    };
    const isSettled = timesShown && clashing.length === 0;
    if (!isSettled && !(await confirm(question))) return;
    await queueClaims(
      wanted.map((leg) => ({
        legId: leg.id,
        carpoolId,
        carpoolName: carpool.name,
        entryId: entryIdOf(leg),
        label: legLabel(leg, timeZone),
        body: { windowStart: leg.windowStart, windowEnd: leg.windowEnd, direction: leg.direction },
      })),
    );
    wanted.forEach((leg) => tick(leg, false));
  });

  return { ticked, tick, isPending, claim: claim.run };
}
