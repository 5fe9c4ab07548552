import DayPoints from '../components/children/DayPoints';
import ForChild from '../components/children/ForChild';
import { t } from '../i18n';

export default function ChildPointsScreen({ route: { params } }) {
  return (
    <ForChild memberId={params.memberId} title={t('child.data')}>
      {(child) => <DayPoints child={child} from={params.from} until={params.until} />}
    </ForChild>
  );
}
