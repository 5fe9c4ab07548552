import { fetchChildConsent, withdrawConsent } from '../../api/consents';
import { useFamily } from '../../context/FamilyContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Row from '../ui/Row';

export default function WithdrawConsentRow({ child }) {
  const { refreshFamily } = useFamily();
  const { confirm, toast } = useFeedback();

  const withdraw = useAction(async () => {
    const agreed = await confirm({
      title: t('consent.withdrawTitle'),
      message: t('consent.withdrawMessage', { name: child.displayName }),
      confirmLabel: t('consent.withdraw'),
      danger: true,
    });
    if (!agreed) return;
    const { consent } = await fetchChildConsent(child.id);
    await withdrawConsent(consent.id);
    toast({ title: t('consent.withdrawn') });
    await refreshFamily();
  });

  return (
    <Row
      icon="hand-left"
      tone="danger"
      title={t('consent.withdraw')}
      busy={withdraw.busy}
      onPress={withdraw.run}
    />
  );
}
