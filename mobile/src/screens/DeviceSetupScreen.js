import DeviceSetup from '../components/children/DeviceSetup';
import ForChild from '../components/children/ForChild';
import { t } from '../i18n';

export default function DeviceSetupScreen({ route: { params } }) {
  return (
    <ForChild memberId={params.memberId} title={t('deviceSetup.title')}>
      {(child) => <DeviceSetup child={child} isAfterConsent={params.after === 'consent'} />}
    </ForChild>
  );
}
