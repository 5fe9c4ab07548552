import { useEffect } from 'react';
import { logFailure } from '../../api/logFailure';
import { dismissClaimOutcome, listClaimOutcomes } from '../../api/queue';
import { useFeedback } from '../../context/FeedbackContext';
import { useClaims } from '../../hooks/useClaims';
import { useLatest } from '../../hooks/useLatest';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';

/** A lost claim waits to be dismissed, since whoever made it believes that they are driving. */
export default function ClaimOutcomes() {
  const [outcome] = useClaims(listClaimOutcomes);
  const { toast } = useFeedback();
  const dismiss = () => dismissClaimOutcome(outcome.id).catch(logFailure('dismiss a claim'));
  const announceWin = useLatest(() => {
    toast({ title: t('legs.claimed'), message: outcome.claim.label });
    dismiss();
  });

  const wonId = outcome && !outcome.error ? outcome.id : null;
  useEffect(() => {
    if (wonId) announceWin();
  }, [wonId, announceWin]);

  return (
    <Dialog
      visible={Boolean(outcome?.error)}
      title={outcome?.error?.message}
      message={t('legs.notYours', { leg: outcome?.claim.label })}
      onDismiss={dismiss}
    >
      <Button label={t('common.close')} onPress={dismiss} />
    </Dialog>
  );
}
