import { useEffect, useRef } from 'react';
import { logFailure } from '../../api/logFailure';
import { dismissClaimOutcome, listClaimOutcomes } from '../../api/queue';
import { useFeedback } from '../../context/FeedbackContext';
import { useClaims } from '../../hooks/useClaims';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';

/** A lost claim waits to be dismissed, since whoever made it believes that they are driving. */
export default function ClaimOutcomes() {
  const outcomes = useClaims(listClaimOutcomes);
  const { toast } = useFeedback();
  const announced = useRef(new Set());

  useEffect(() => {
    const won = outcomes.filter(({ id, error }) => !error && !announced.current.has(id));
    if (won.length === 0) return;
    won.forEach(({ id }) => announced.current.add(id));
    const message = won.length === 1 ? won[0].claim.label : undefined;
    toast({ title: t('claims.won', { count: won.length }), message });
    dismiss(won);
  }, [outcomes, toast]);

  // Claims that were lost for the same reason share one dialog.
  const reason = outcomes.find(({ error }) => error)?.error.message;
  const lost = outcomes.filter(({ error }) => error && error.message === reason);
  return (
    <Dialog
      visible={lost.length > 0}
      title={reason}
      message={t('claims.lost', { count: lost.length })}
      items={lost.map(({ id, claim }) => ({ id, title: claim.label }))}
      onDismiss={() => dismiss(lost)}
    >
      <Button label={t('common.close')} onPress={() => dismiss(lost)} />
    </Dialog>
  );
}

function dismiss(outcomes) {
  Promise.all(outcomes.map(({ id }) => dismissClaimOutcome(id))).catch(
    logFailure('dismiss a claim'),
  );
}
