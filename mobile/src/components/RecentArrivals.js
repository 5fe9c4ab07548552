import { t } from '../i18n';
import { useNow } from '../hooks/useNow';
import { formatMoment } from '../utils/format';
import PlaceEventList from './PlaceEventList';
import Row from './Row';
import RowGroup from './RowGroup';
import SectionLabel from './SectionLabel';

export default function RecentArrivals({ member }) {
  const now = useNow();
  return (
    <>
      <SectionLabel>{t('arrivals.current')}</SectionLabel>
      <RowGroup>
        <Row {...whereabouts(member, now)} />
      </RowGroup>
      {member.canSee.places && <PlaceEventList memberId={member.id} now={now} />}
    </>
  );
}

function whereabouts({ canSee, currentPlace, displayName }, now) {
  if (!canSee.places) {
    const subtitle = t('arrivals.notSharedDetail', { name: displayName });
    return { icon: 'eye-off-outline', tone: 'supporting', title: t('places.notShared'), subtitle };
  }
  if (!currentPlace) {
    return { icon: 'location-outline', tone: 'supporting', title: t('arrivals.elsewhere') };
  }
  const { name, since } = currentPlace;
  return {
    icon: 'location',
    title: t('arrivals.at', { place: name }),
    subtitle: since && t('arrivals.since', { moment: formatMoment(since, now) }),
  };
}
