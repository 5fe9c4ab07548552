import { useEffect } from 'react';
import { dismissRefusedRequest, listPendingRequests, listRefusedRequests } from '../../api/queue';
import { isTap } from '../../api/rides';
import { useAction } from '../../hooks/useAction';
import { useClaims } from '../../hooks/useClaims';
import { t } from '../../i18n';
import Banner from '../ui/Banner';

/** Says which of a driver's taps wait for signal or were refused, and when the stops are a copy. */
export default function UnsentTaps({ legId, isCopy, onRefused }) {
  const isOfLeg = (request) => isTap(request) && request.legId === legId;
  const count = useClaims(listPendingRequests).filter(isOfLeg).length;
  const refused = useClaims(listRefusedRequests).filter(({ request }) => isOfLeg(request));
  const dismissal = useAction(dismissRefusedRequest);

  // The screen showed the tap at once, so it has to be put right.
  useEffect(() => {
    if (refused.length > 0) onRefused();
  }, [refused.length, onRefused]);

  const notes = [isCopy && t('drive.savedCopy'), count > 0 && t('drive.unsent', { count })];
  return (
    <>
      {notes.some(Boolean) && (
        <Banner tone="info" icon="cloud-offline" message={notes.filter(Boolean).join(' ')} />
      )}
      {refused.map(({ id, request: { isDone, name }, error }) => (
        <Banner
          key={id}
          tone="danger"
          title={t(isDone ? 'drive.doneRefused' : 'drive.markRefused', { name })}
          message={error.message}
          action={{ label: t('drive.dismiss'), onPress: () => dismissal.run(id) }}
        />
      ))}
    </>
  );
}
