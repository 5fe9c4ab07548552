import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../hooks/useNow';
import { usePickups } from '../../hooks/usePickups';
import { t } from '../../i18n';
import { pickupWords } from '../../utils/pickupWords';
import Banner from '../ui/Banner';

export default function PickupBanner() {
  const navigation = useNavigation();
  const { member, status: sessionStatus } = useSession();
  const now = useNow();
  const pickups = usePickups().data ?? [];
  const open = { label: t('pickup.details'), onPress: () => navigation.navigate('OnMyWay') };

  // An ended pickup gives way to a newer one with the same driver and rider.
  const isNewest = (pickup) =>
    pickup ===
    pickups.find(
      (other) =>
        other.driverMemberId === pickup.driverMemberId &&
        other.riderMemberId === pickup.riderMemberId,
    );
  return pickups
    .filter(
      (pickup) =>
        isNewest(pickup) && (pickup.state === 'active' || pickup.riderMemberId === member.id),
    )
    .map((pickup) => {
      const { title, status, tone } = pickupWords(pickup, member.id, now);
      const action = pickup.state === 'active' && sessionStatus === 'member' ? open : undefined;
      return (
        <Banner
          key={pickup.id}
          icon="car"
          tone={tone}
          title={title}
          message={status}
          action={action}
        />
      );
    });
}
