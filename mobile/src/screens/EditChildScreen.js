import ChildProfileForm from '../components/children/ChildProfileForm';
import ForChild from '../components/children/ForChild';
import { t } from '../i18n';

export default function EditChildScreen({ route: { params } }) {
  return (
    <ForChild memberId={params.memberId} title={t('child.editTitle')}>
      {(child) => <ChildProfileForm child={child} />}
    </ForChild>
  );
}
