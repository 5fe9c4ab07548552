import ConsentFlow from '../components/consent/ConsentFlow';
import ForChild from '../components/children/ForChild';
import { t } from '../i18n';

export default function ConsentScreen({ route: { params } }) {
  return (
    <ForChild memberId={params.memberId} title={t('consent.title')}>
      {(child) => <ConsentFlow child={child} resumedId={params.resumed} />}
    </ForChild>
  );
}
