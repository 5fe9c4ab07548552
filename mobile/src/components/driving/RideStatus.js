import { useNavigation } from '@react-navigation/native';
import { useFamily } from '../../context/FamilyContext';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import {
  MARK_LOOKS,
  markWords,
  opensAt,
  ownRiders,
  rideHeadline,
  riderNames,
} from '../../utils/rideWords';
import DriverProgress from '../carpools/DriverProgress';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';

/** A ride for those who wait on it: where their riders stand, and where the driver is. */
export default function RideStatus({ leg, now }) {
  const navigation = useNavigation();
  const { member, isGuardian, status } = useSession();
  const { offline } = useFamily();
  const riders = leg.driverMemberId === member.id ? leg.riders : ownRiders(leg, member);
  const others = leg.riders.filter((rider) => !riders.includes(rider));
  const follows = isGuardian && riders.length > 0;
  const showsMark = (rider) => rider.state && ['live', 'done'].includes(leg.state);

  return (
    <>
      {follows && leg.state === 'live' ? (
        <DriverProgress leg={leg} now={now} offline={offline} tall />
      ) : (
        <Card>
          <Text variant="heading">{rideHeadline(leg, member)}</Text>
          {Boolean(leg.location) && <Text tone="supporting">{leg.location}</Text>}
          {follows && leg.state === 'claimed' && (
            <Text tone="supporting">
              {t('rides.seenFrom', { name: leg.driverName, time: opensAt(leg) })}
            </Text>
          )}
        </Card>
      )}
      {riders.length > 0 && (
        <RowGroup>
          {riders.map((rider) => (
            <Row
              key={rider.memberId}
              icon="person"
              title={rider.name}
              {...(showsMark(rider) && {
                ...MARK_LOOKS[rider.state],
                subtitle: markWords(leg, rider),
              })}
            />
          ))}
        </RowGroup>
      )}
      {others.length > 0 && (
        <Text variant="supporting">{t('rides.otherRiders', { names: riderNames(others) })}</Text>
      )}
      {status === 'member' && (
        <Button
          variant={isGuardian && leg.state === 'open' ? 'main' : 'link'}
          label={t('rides.openCarpool')}
          onPress={() =>
            navigation.navigate('CarpoolDetail', { carpoolId: leg.carpoolId, legId: leg.id })
          }
        />
      )}
    </>
  );
}
