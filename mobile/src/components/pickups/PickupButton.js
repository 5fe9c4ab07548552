import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { usePickupStart } from '../../hooks/usePickupStart';
import { t } from '../../i18n';
import Button from '../ui/Button';
import MeetingPlaceSheet from './MeetingPlaceSheet';

export default function PickupButton({ member }) {
  const navigation = useNavigation();
  const session = useSession();
  const { begin, busy, sheet } = usePickupStart(() => navigation.navigate('OnMyWay'));
  if (session.status !== 'member' || member.id === session.member.id) return null;
  return (
    <>
      <Button label={t('pickup.title')} icon="car" busy={busy} onPress={() => begin(member)} />
      <MeetingPlaceSheet {...sheet} />
    </>
  );
}
