import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import {
  driverPill,
  ownRiders,
  rideDay,
  rideName,
  riderNames,
  rideWindow,
} from '../../utils/rideWords';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

/** The week by day, today first: the family's drives and rides, or a teen's own. */
export default function Agenda({ legs, hasMore, now }) {
  const navigation = useNavigation();
  const { member, isGuardian } = useSession();
  const shown = legs.filter((leg) => isGuardian || ownRiders(leg, member).length > 0);
  const days = new Map([[t(shown.length > 0 ? 'rides.today' : 'agenda.thisWeek'), []]]);
  for (const leg of shown) {
    const day = rideDay(leg, now);
    days.set(day, [...(days.get(day) ?? []), leg]);
  }

  function rowOf(leg) {
    const pill = driverPill(leg, member.id);
    const riders =
      leg.driverMemberId === member.id
        ? t('agenda.riderCount', { count: leg.riders.length })
        : riderNames(ownRiders(leg, member));
    const facts = [rideWindow(leg), leg.title && leg.carpoolName, riders];
    return (
      <Row
        key={leg.id}
        stripe={pill.tone}
        title={`${rideName(leg)} · ${leg.title ?? leg.carpoolName}`}
        subtitle={facts.filter(Boolean).join(' · ')}
        pill={pill}
        isPillBelow
        onPress={() => navigation.navigate('Ride', { legId: leg.id })}
      />
    );
  }

  return (
    <>
      {[...days].map(([day, legsOfDay]) => (
        <Fragment key={day}>
          <SectionLabel>{day}</SectionLabel>
          {legsOfDay.length > 0 ? (
            <RowGroup>{legsOfDay.map(rowOf)}</RowGroup>
          ) : (
            <Text tone="supporting">
              {t(shown.length > 0 ? 'agenda.nothingToday' : 'agenda.nothingThisWeek')}
            </Text>
          )}
        </Fragment>
      ))}
      {hasMore && <Text variant="supporting">{t('agenda.more')}</Text>}
    </>
  );
}
