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
  const { data: pickups, dismiss } = usePickups();

  function actionFor({ id, state }) {
    if (state !== 'active') return { label: t('common.dismiss'), onPress: () => dismiss(id) };
    if (sessionStatus !== 'member') return undefined;
    return { label: t('pickup.details'), onPress: () => navigation.navigate('OnMyWay') };
  }

  return pickups
    ?.filter(({ state, riderMemberId }) => state === 'active' || riderMemberId === member.id)
    .map((pickup) => {
      const { title, status, detail, tone } = pickupWords(pickup, member.id, now);
      return (
        <Banner
          key={pickup.id}
          icon="car"
          tone={tone}
          title={title}
          message={status}
          detail={detail}
          action={actionFor(pickup)}
        />
      );
    });
}
