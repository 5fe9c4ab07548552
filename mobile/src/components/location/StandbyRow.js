import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { t } from '../../i18n';
import { setStandby } from '../../tracking/tracker';
import Row from '../ui/Row';

export default function StandbyRow() {
  const status = useTrackingStatus();
  const { confirm } = useFeedback();
  const change = useAction(async (isOn) => {
    const question = {
      title: t('tracking.standby.offTitle'),
      message: t('tracking.standby.offMessage'),
      confirmLabel: t('tracking.standby.offConfirm'),
    };
    if (isOn || (await confirm(question))) await setStandby(isOn);
  });
  return (
    <Row
      icon="moon"
      title={t('tracking.standby.title')}
      subtitle={t('tracking.standby.hint')}
      toggle={{ value: status?.standby ?? true, onChange: change.run }}
    />
  );
}
