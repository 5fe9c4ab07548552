import { useState } from 'react';
import { fetchPlaceEvents } from '../../api/places';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { alertLook } from '../../utils/alertLooks';
import { formatMoment } from '../../utils/format';
import Button from '../ui/Button';
import Loaded from '../ui/Loaded';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

// A week's list is long, and would push the rest of the profile far down.
const SHOWN_AT_FIRST = 5;

export default function PlaceEventList({ memberId, now, below }) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const week = useResource(() => fetchPlaceEvents(memberId), {
    key: memberId,
    events: ['place:event', 'family:changed'],
  });

  function renderEvents(events) {
    if (events.length === 0) return <Text variant="supporting">{t('arrivals.none')}</Text>;
    const newestFirst = [...events].reverse();
    return (
      <>
        <RowGroup>
          {newestFirst.slice(0, limit).map(({ id, type, placeName, at }) => (
            <Row
              key={id}
              {...alertLook(`place:${type}`)}
              title={t(`arrivals.${type}`, { place: placeName })}
              subtitle={formatMoment(at, now)}
            />
          ))}
        </RowGroup>
        {events.length > limit && (
          <Button
            variant="link"
            label={t('arrivals.showMore', { number: events.length - limit })}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <SectionLabel>{t('arrivals.recent')}</SectionLabel>
      <Loaded resource={week} below={below}>
        {renderEvents}
      </Loaded>
    </>
  );
}
