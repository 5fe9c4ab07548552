import { isRecentForPickup } from '@family/common/pickups';
import DoubleTapShield from '../components/ui/DoubleTapShield';
import EmptyState from '../components/ui/EmptyState';
import FamilyLoaded from '../components/family/FamilyLoaded';
import Loaded from '../components/ui/Loaded';
import MeetingPlaceSheet from '../components/pickups/MeetingPlaceSheet';
import PickupCard from '../components/pickups/PickupCard';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import SharingBanners from '../components/location/SharingBanners';
import Text from '../components/ui/Text';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { useNow } from '../hooks/useNow';
import { usePickups } from '../hooks/usePickups';
import { usePickupStart } from '../hooks/usePickupStart';
import { t } from '../i18n';
import { formatAgo } from '../utils/format';

export default function OnMyWayScreen({ navigation }) {
  const { member: me, isGuardian } = useSession();
  const { members } = useFamily();
  const pickups = usePickups();
  const { begin, busy, sheet } = usePickupStart(pickups.reload);

  const now = useNow();

  const others = members.filter(({ id }) => id !== me.id);
  const addSomeone = { label: t('map.addMember'), onPress: () => navigation.navigate('AddMember') };

  // The riders are drawn together with the pickups above them. If the pickups loaded later they
  // would move the riders under a finger, and one tap starts a pickup.
  function renderPickups(list) {
    const riders = others.filter((member) => !list.some((pickup) => isDriving(pickup, me, member)));
    return (
      <>
        {list.map((pickup) => (
          <PickupCard
            key={pickup.id}
            pickup={pickup}
            onChanged={pickups.reload}
            onDismiss={pickups.dismiss}
          />
        ))}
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
        {riders.length > 0 && (
          <>
            <SectionLabel>{t('pickup.who')}</SectionLabel>
            <RowGroup>
              {riders.map((rider) => (
                <Row
                  key={rider.id}
                  avatar={rider}
                  title={rider.displayName}
                  subtitle={whereabouts(rider, now)}
                  disabled={busy}
                  onPress={() => begin(rider)}
                />
              ))}
            </RowGroup>
            <Text variant="supporting">{t('pickup.explanation')}</Text>
          </>
        )}
        <DoubleTapShield key={list.filter(({ state }) => state === 'active').length} />
      </>
    );
  }

  return (
    <Screen title={t('pickup.title')} onRefresh={pickups.reload}>
      <SharingBanners />
      <Loaded resource={pickups}>{renderPickups}</Loaded>
      <MeetingPlaceSheet {...sheet} />
    </Screen>
  );
}

function isDriving({ state, driverMemberId, riderMemberId }, driver, rider) {
  return state === 'active' && driverMemberId === driver.id && riderMemberId === rider.id;
}

function whereabouts({ location }, now) {
  if (!location) return t('pickup.choosePlace');
  return isRecentForPickup(Date.parse(location.recordedAt), now)
    ? t('pickup.toTheirPosition')
    : t('pickup.lastSeen', { ago: formatAgo(location.recordedAt, now) });
}
