import ChildDay from '../components/children/ChildDay';
import ForChild from '../components/children/ForChild';
import { t } from '../i18n';

export default function ChildDayScreen({ route: { params } }) {
  return (
    <ForChild memberId={params.memberId} title={t('child.data')}>
      {(child) => <ChildDay child={child} from={params.from} until={params.until} />}
    </ForChild>
  );
}
