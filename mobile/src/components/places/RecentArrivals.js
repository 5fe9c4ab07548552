import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { lacksConsent } from '../../utils/lacksConsent';
import PlaceEventList from './PlaceEventList';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function RecentArrivals({ member, below }) {
  const now = useNow();
  if (member.canSee.places) return <PlaceEventList memberId={member.id} now={now} below={below} />;
  return (
    <>
      <RowGroup>
        <Row
          icon="eye-off-outline"
          tone="supporting"
          title={t(lacksConsent(member) ? 'places.needsConsent' : 'places.notShared')}
          subtitle={t('arrivals.notSharedDetail', { name: member.displayName })}
        />
      </RowGroup>
      {below}
    </>
  );
}
