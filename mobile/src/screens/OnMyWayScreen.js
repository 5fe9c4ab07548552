import EmptyState from '../components/EmptyState';
import FamilyLoaded from '../components/FamilyLoaded';
import Loaded from '../components/Loaded';
import MeetingPlaceSheet from '../components/MeetingPlaceSheet';
import PickupCard from '../components/PickupCard';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import SharingBanners from '../components/SharingBanners';
import Text from '../components/Text';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { usePickups } from '../hooks/usePickups';
import { usePickupStart } from '../hooks/usePickupStart';
import { t } from '../i18n';

export default function OnMyWayScreen({ navigation }) {
  const { member: me, isGuardian } = useSession();
  const { members } = useFamily();
  const pickups = usePickups();
  const { begin, busy, sheet } = usePickupStart(pickups.reload);

  const others = members.filter(({ id }) => id !== me.id);
  const isOnMyWayTo = ({ id }) =>
    pickups.data.some(
      (pickup) =>
        pickup.state === 'active' && pickup.riderMemberId === id && pickup.driverMemberId === me.id,
    );
  // One tap starts a pickup, so the list waits until the cards above can no longer move it.
  const riders = pickups.data ? others.filter((member) => !isOnMyWayTo(member)) : [];
  const addSomeone = { label: t('map.addMember'), onPress: () => navigation.navigate('AddMember') };

  return (
    <Screen title={t('pickup.title')} onRefresh={pickups.reload}>
      <SharingBanners />
      <Loaded resource={pickups}>
        {(list) =>
          list.map((pickup) => (
            <PickupCard key={pickup.id} pickup={pickup} onCancelled={pickups.reload} />
          ))
        }
      </Loaded>
      {pickups.data && (
        <FamilyLoaded>
          {others.length === 0 && (
            <EmptyState
              icon="car"
              title={t('pickup.emptyTitle')}
              message={t('pickup.emptyMessage')}
              action={isGuardian ? addSomeone : undefined}
            />
          )}
        </FamilyLoaded>
      )}
      {riders.length > 0 && (
        <>
          <SectionLabel>{t('pickup.who')}</SectionLabel>
          <RowGroup>
            {riders.map((rider) => (
              <Row
                key={rider.id}
                avatar={rider}
                title={rider.displayName}
                subtitle={whereabouts(rider)}
                disabled={busy}
                onPress={() => begin(rider)}
              />
            ))}
          </RowGroup>
          <Text variant="supporting">{t('pickup.explanation')}</Text>
        </>
      )}
      <MeetingPlaceSheet {...sheet} />
    </Screen>
  );
}

function whereabouts({ location, currentPlace }) {
  if (!location) return t('pickup.choosePlace');
  return currentPlace
    ? t('member.currentPlace', { place: currentPlace.name })
    : t('pickup.toTheirPosition');
}
