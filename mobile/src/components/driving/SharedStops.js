import { fetchOwnStops } from '../../api/driving';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

/** For the Visibility screen: the stops that the family has given, and who sees them. */
export default function SharedStops() {
  const stops = useResource(fetchOwnStops, { events: ['carpool:changed'] }).data?.stops ?? [];
  if (stops.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('ownStop.shared')}</SectionLabel>
      <RowGroup>
        {stops.map(({ carpoolId, carpoolName, label }) => (
          <Row key={carpoolId} icon="flag" title={carpoolName} subtitle={label} />
        ))}
      </RowGroup>
      <Text variant="supporting">{t('ownStop.shares')}</Text>
    </>
  );
}
