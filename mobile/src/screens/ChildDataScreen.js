import ChildData from '../components/children/ChildData';
import ForChild from '../components/children/ForChild';
import { t } from '../i18n';

export default function ChildDataScreen({ route: { params } }) {
  return (
    <ForChild memberId={params.memberId} title={t('child.data')}>
      {(child) => <ChildData child={child} />}
    </ForChild>
  );
}
