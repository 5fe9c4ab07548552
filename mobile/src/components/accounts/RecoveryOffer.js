import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import Banner from '../ui/Banner';

/** Offers a recovery code on the screens that follow sign-up, without standing in their way. */
export default function RecoveryOffer() {
  const navigation = useNavigation();
  const { status, account } = useSession();
  if (status !== 'noFamily' || account.hasRecoveryCode) return null;
  return (
    <Banner
      tone="info"
      icon="help-buoy"
      message={t('recoveryCode.offer')}
      action={{ label: t('recoveryCode.get'), onPress: () => navigation.navigate('RecoveryCode') }}
    />
  );
}
